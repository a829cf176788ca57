import { compareNames } from '@ttpm/domain/names';
import { routineEffects } from '@ttpm/domain/routines/edits';
import type { Routine, RoutineFields } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const routines = {
  records: 'GET /routines',
  one: 'GET /routines/:id',
  scope: 'orgId',
  follows: ['routines'],
  order: (a, b) => compareNames({ name: a.title }, { name: b.title }),
  effects: routineEffects,
} satisfies Collection<'GET /routines'>;

/** Every routine, paused and ended ones included. */
export const useRoutines = () => useRecords(routines, {}, { pageSize: 2000 });

export const useRoutine = (id: string) => useRecord(routines, id);

export function useRoutineEdits() {
  const { t } = useTranslation('routines');
  const { id: orgId } = useWorkspace();
  const { queue, submit } = useEdits();
  return {
    create: (fields: RoutineFields) =>
      submit({
        kind: 'createRoutine',
        input: { ...fields, id: newId(), orgId },
        label: t('edits.create', { title: fields.title }),
      }),
    change: (seen: Routine, fields: RoutineFields) =>
      submit({
        kind: 'changeRoutine',
        input: { ...fields, id: seen.id },
        seen,
        label: t('edits.change', { title: seen.title }),
      }),
    setState: (seen: Routine, state: Routine['state']) =>
      queue({
        kind: 'changeRoutine',
        input: { id: seen.id, state },
        seen,
        label: t(`edits.${state}`, { title: seen.title }),
      }),
  };
}
