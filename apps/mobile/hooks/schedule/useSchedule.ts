import { compareNames } from '@ttpm/domain/names';
import {
  holidayEffects,
  rosterEffects,
  shiftEffects,
  swapEffects,
} from '@ttpm/domain/schedule/edits';
import type { Holiday, NewShift, Shift, ShiftEdit } from '@ttpm/domain/schedule/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const shifts: Collection<'GET /shifts'> = {
  records: 'GET /shifts',
  scope: 'orgId',
  follows: ['schedule'],
  order: (a, b) => compareText(a.start, b.start) || compareNames(a, b),
  effects: shiftEffects,
};

const holidays: Collection<'GET /holidays'> = {
  records: 'GET /holidays',
  scope: 'orgId',
  follows: ['schedule'],
  matches: ({ date }, { from = date, to = date }) => from <= date && date <= to,
  order: (a, b) => compareText(a.date, b.date),
  effects: holidayEffects,
};

const roster: Collection<'GET /roster'> = {
  records: 'GET /roster',
  scope: 'orgId',
  follows: ['schedule', 'people', 'leave'],
  order: compareNames,
  effects: rosterEffects,
};

const swaps: Collection<'GET /shift-swaps'> = {
  records: 'GET /shift-swaps',
  scope: 'orgId',
  follows: ['schedule'],
  order: (a, b) => compareText(a.startsOn, b.startsOn),
  effects: swapEffects,
};

export const useSwaps = () => useRecords(swaps, {});

export const useShifts = (enabled = true) => useRecords(shifts, {}, { enabled });

export const useHolidays = (year: number) =>
  useRecords(holidays, { from: `${year}-01-01`, to: `${year}-12-31` });

/** Who works which shift. */
export const useRoster = () => useRecords(roster, {});

type Fields<Item> = Omit<Item, 'id' | 'orgId' | 'version'>;

export function useScheduleEdits() {
  const { t } = useTranslation('schedule');
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();
  return {
    addShift: (values: Omit<NewShift, 'id' | 'orgId'>) =>
      submit({
        kind: 'createShift',
        input: { ...values, orgId, id: newId() },
        label: t('queued.shift', values),
      }),
    changeShift: (seen: Shift, edit: Omit<ShiftEdit, 'version'>) =>
      submit({
        kind: 'changeShift',
        input: { ...edit, id: seen.id },
        seen,
        label: t('queued.shift', { name: edit.name ?? seen.name }),
      }),
    saveHoliday(seen: Holiday | undefined, values: Fields<Holiday>) {
      const label = t('queued.holiday', values);
      return seen
        ? submit({
            kind: 'changeHoliday',
            input: { ...values, id: seen.id },
            seen,
            shown: seen,
            label,
          })
        : submit({ kind: 'createHoliday', input: { ...values, orgId, id: newId() }, label });
    },
    deleteShift: (seen: Shift) =>
      submit({
        kind: 'deleteShift',
        input: { id: seen.id },
        seen,
        label: t('queued.delete', seen),
      }),
    deleteHoliday: (seen: Holiday) =>
      submit({
        kind: 'deleteHoliday',
        input: { id: seen.id },
        seen,
        shown: seen,
        label: t('queued.delete', seen),
      }),
  };
}
