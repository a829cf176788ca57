import { useMutation } from '@tanstack/react-query';
import type { ImportProblem, ImportResult, StaffImport } from '@ttpm/domain/people/staffImport';
import { useState } from 'react';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { api } from '@/services/api/api';
import type { ListFile } from '@/services/device/listFile';

export type ImportChoices = Pick<StaffImport, 'columns' | 'skipRows' | 'answers'>;

export interface ImportPreview extends ImportResult {
  /** Every question so far. One that is answered stays, so that the answer can be changed. */
  questions: ImportProblem[];
}

function withQuestions(result: ImportResult, earlier: ImportProblem[] = []): ImportPreview {
  const isNew = ({ question, code }: ImportProblem) =>
    question && !earlier.some((asked) => asked.code === code);
  return { ...result, questions: [...earlier, ...result.problems.filter(isNew)] };
}

/** A list on its way in. It lives in memory only, since it holds salaries that are not yet ours. */
export function useImport() {
  const { id: orgId } = useWorkspace();
  const [preview, setPreview] = useState<ImportPreview>();
  const reading = useMutation({
    mutationFn: (list: ListFile & ImportChoices) =>
      api.call('POST /employees/import', { ...list, orgId, dryRun: true }),
  });
  const storing = useOnlineAction((call, list: ListFile & ImportChoices) =>
    call('POST /employees/import', { ...list, orgId }),
  );
  const list = reading.variables;

  const show = (result: ImportResult) =>
    setPreview((before) => withQuestions(result, before?.questions));
  // Given here, the callback runs for the latest request alone.
  const read = (next: ListFile & ImportChoices) => reading.mutate(next, { onSuccess: show });

  return {
    list,
    preview,
    read,
    isReading: reading.isPending,
    isCurrent: reading.isSuccess,
    readError: reading.error,
    isStoring: storing.isRunning,
    storeError: storing.error,
    choose: (choices: ImportChoices) => list && read({ ...list, ...choices }),
    /** A colleague's change meanwhile can raise a new problem, which then shows in the preview. */
    store: () => list && storing.run(list).then(show, () => undefined),
    startOver() {
      reading.reset();
      setPreview(undefined);
    },
  };
}

export type Importing = ReturnType<typeof useImport>;
