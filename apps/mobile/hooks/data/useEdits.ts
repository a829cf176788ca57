import type { EditName } from '@ttpm/domain/edits';
import { use, useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace, WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { deviceTimeZone } from '@/services/device/about';
import { describeError } from '@/services/language/i18n';
import type { Command, Edit } from '@/services/queue/command';
import { withUnsent, type EffectsOn } from '@/services/queue/effects';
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
      submit: (edit: Edit) => submitEdit(id, edit),
    }),
    [id],
  );
}

/** The unsent edits of some kinds, oldest first: the open workspace's, unless another is named. */
export function usePendingEdits(
  kinds: { [Name in EditName]?: unknown },
  workspaceId?: string,
): Command[] {
  const open = use(WorkspaceContext);
  const wanted = workspaceId ?? open?.id;
  return useQueue(
    useShallow(({ commands }) =>
      commands.filter((command) => command.kind in kinds && command.workspaceId === wanted),
    ),
  );
}

const useTimeZone = () => use(WorkspaceContext)?.timeZone ?? deviceTimeZone();

/** Gives a function that lays the unsent edits over a value, by their effects on it. */
export function useWithUnsent<Value>(effects: EffectsOn<Value>, workspaceId?: string) {
  const commands = usePendingEdits(effects, workspaceId);
  const timeZone = useTimeZone();
  return useCallback(
    (value: Value) => withUnsent(value, commands, effects, timeZone),
    [commands, effects, timeZone],
  );
}
