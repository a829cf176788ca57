import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { describeError } from '@/services/language/i18n';
import type { Command, Edit } from '@/services/queue/command';
import { queueEdit, submitEdit } from '@/services/queue/queue';
import { useQueue } from '@/stores/queue';
import { showToast } from '@/stores/toast';

/** The two ways into the queue. */
export function useEdits() {
  const { id } = useWorkspace();
  return useMemo(
    () => ({
      /** For a tap: resolves, once the edit is in storage, with whether it could be stored. */
      queue: (edit: Edit) =>
        queueEdit(id, edit).then(
          () => true,
          (error) => {
            showToast(describeError(error));
            return false;
          },
        ),
      /** For a form: also waits briefly for the server, and throws its refusal. */
      submit: <Reply>(edit: Edit) => submitEdit<Reply>(id, edit),
    }),
    [id],
  );
}

/** This workspace's unsent edits to a collection, oldest first. */
export function usePendingEdits(collection: string): Command[] {
  const { id } = useWorkspace();
  return useQueue(
    useShallow(({ commands }) =>
      commands.filter((command) => command.workspaceId === id && command.collection === collection),
    ),
  );
}
