import type { Swap } from '@ttpm/domain/schedule/layers';
import {
  maxPeopleAtOnce,
  type AssignmentKey,
  type NewAssignment,
  type NewSwap,
  type RotaDay,
  type RotaRepeat,
} from '@ttpm/domain/schedule/rotaSchemas';
import { useTranslation } from 'react-i18next';
import { useEdits } from '@/hooks/data/useEdits';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';
import { useShiftWords } from './useShiftWords';

/** The queue keeps the edits of one record in order, so all of the rota's count as one record's. */
const recordId = 'roster';

/** One edit names only so many people, so a larger team takes several. */
function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxPeopleAtOnce) }, (_, batch) =>
    items.slice(batch * maxPeopleAtOnce, (batch + 1) * maxPeopleAtOnce),
  );
}

export function useRotaEdits() {
  const { t } = useTranslation('schedule');
  const words = useShiftWords();
  const { id: orgId } = useWorkspace();
  const { submit, queue } = useEdits();
  return {
    /** Takes each person's days. Resolves with whether all of them could be stored. */
    async setDays(daysByPerson: RotaDay[][], label: string, keepLeave: boolean) {
      for (const batch of inBatches(daysByPerson)) {
        const input = { orgId, days: batch.flat(), keepLeave };
        if (!(await queue({ kind: 'setRotaDays', input, label, recordId }))) return false;
      }
      return true;
    },
    async repeat(repeat: Omit<RotaRepeat, 'orgId'>) {
      const label = t('queued.repeat', { dates: words.dates(repeat.startsOn, repeat.endsOn) });
      for (const patterns of inBatches(repeat.patterns)) {
        await submit({
          kind: 'repeatRota',
          input: { ...repeat, patterns, orgId },
          label,
          recordId,
        });
      }
    },
    assign: (assignment: Omit<NewAssignment, 'orgId'>) =>
      submit({
        kind: 'assignShift',
        input: { ...assignment, orgId },
        label: t('assign.title'),
        recordId,
      }),
    removeAssignment: (key: Omit<AssignmentKey, 'orgId'>, label: string) =>
      submit({ kind: 'removeAssignment', input: { ...key, orgId }, label, recordId }),
    saveSwap(seen: Swap | undefined, values: Omit<NewSwap, 'id' | 'orgId'>) {
      const { startsOn, endsOn } = values;
      const label = t('queued.swap', { dates: words.dates(startsOn, endsOn) });
      return seen
        ? submit({ kind: 'changeSwap', input: { id: seen.id, startsOn, endsOn }, seen, label })
        : submit({ kind: 'createSwap', input: { ...values, orgId, id: newId() }, label });
    },
    deleteSwap: (seen: Swap, name: string) =>
      submit({
        kind: 'deleteSwap',
        input: { id: seen.id },
        seen,
        label: t('queued.delete', { name }),
      }),
  };
}
