// Queue format 1 stored each edit as a method and an address, with the whole record that it changed.
import { editKinds, type EditName } from '@ttpm/domain/edits';
import { matchRoute } from '@ttpm/domain/routes';
import type { Problem } from '../api/ApiError';
import { kindOf, type Command, type Fields } from './command';
import { pick, startingFrom } from './fields';

export interface FormatOneCommand extends Pick<
  Command,
  'id' | 'workspaceId' | 'label' | 'order' | 'createdAt'
> {
  format: 1;
  method: string;
  path: string;
  body?: Fields;
  recordId?: string;
  seen?: Fields & { version?: number };
  changes?: Fields;
  problem?: Problem;
}

const shownFields = [
  'assigneeName',
  'projectName',
  'invoiceNumber',
  'authorId',
  'authorName',
  'taskTitle',
  'employeeId',
  'days',
  'currency',
];

export function fromFormatOne(old: FormatOneCommand): Command | undefined {
  const { id, workspaceId, label, order, createdAt, method, path, seen, changes, problem } = old;
  for (const kind of Object.keys(editKinds) as EditName[]) {
    const { route, does, fields } = kindOf({ kind });
    const ids = matchRoute(route, method, path);
    if (!ids) continue;

    const { version: sentVersion, ...body } = old.body ?? {};
    const command: Command = {
      ...{ format: 2, id, kind, workspaceId, label, order, createdAt },
      input: { ...body, ...ids },
      recordId: old.recordId ?? workspaceId,
      shown: pick(
        does === 'create' || does === 'report' ? { ...seen } : { ...changes },
        shownFields,
      ),
      // A conflict is sent again, which brings the server's latest copy.
      problem: problem?.current ? undefined : problem,
    };
    const version = does === 'delete' && fields ? seen?.version : sentVersion;
    if (typeof version !== 'number') return command;
    const started = startingFrom(command, { ...seen, version });
    // A rebased edit may hold a value that its newer copy already has. It is sent as it was made.
    return { ...started, input: { ...command.input, ...started.input } };
  }
  return undefined;
}
