import { fileTooLarge, maxImportBytes } from '@ttpm/domain/people/importLimits';
import type { ImportProblem, ImportResult, StaffImport } from '@ttpm/domain/people/staffImport';
import { dateIn } from '@ttpm/domain/zones';
import type { ReadContext, WriteContext } from '../../http/context';
import { addPeople } from '../addPeople';
import { markListed } from './alreadyListed';
import { questionAt } from './problems';
import { readInThread } from './readInThread';
import type { List } from './readList';

const problemsShown = 100;

/** Each question once, then the other problems from the top of the list. */
function inOrder(problems: ImportProblem[]) {
  const questions = new Map<string, ImportProblem>();
  for (const problem of problems) {
    if (problem.question && !questions.has(problem.code)) questions.set(problem.code, problem);
  }
  const faults = problems.filter(({ question }) => !question).sort((a, b) => a.row - b.row);
  return {
    problems: [...questions.values(), ...faults.slice(0, problemsShown)],
    problemCount: questions.size + faults.length,
  };
}

async function storeList(context: WriteContext, list: List, input: StaffImport) {
  const { people, columns, problems } = list;
  const namesake = await markListed(context, people, input.answers);
  if (namesake) {
    const column = columns.find(({ field }) => field === 'name')?.heading ?? '';
    const place = { row: namesake.row, column, value: namesake.name };
    problems.push(questionAt(place, 'namesakes', ['samePeople', 'newPeople']));
  }
  const isStored = !input.dryRun && problems.length === 0;
  const added = isStored ? people.filter(({ listedAs }) => !listedAs) : [];
  if (added.length > 0) await addPeople(context, added);
  return { people, columns, ...inOrder(problems), added: added.length };
}

/** Reads the file, and returns the write that stores all of its new people or none. */
export async function prepareImport({ actor, now }: ReadContext, input: StaffImport) {
  if (Buffer.byteLength(input.base64, 'base64') > maxImportBytes) throw fileTooLarge();
  const today = dateIn(now, actor.timeZone);
  const list = await readInThread({ ...input, today, localCurrency: actor.localCurrency });
  return (context: WriteContext): Promise<ImportResult> => storeList(context, list, input);
}
