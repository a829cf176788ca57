import type { Holiday, NewAssignment, RosterEntry, Shift } from '@ttpm/domain/schedule/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

const shifts: Collection<Shift> = {
  path: '/shifts',
  scope: 'orgId',
  areas: ['schedule'],
  follows: ['schedule'],
  compare: (a, b) => compareText(a.start, b.start) || a.name.localeCompare(b.name),
  compares: ['name', 'start', 'end', 'graceMinutes', 'workingDays'],
};

const holidays: Collection<Holiday, { from: string; to: string }> = {
  path: '/holidays',
  scope: 'orgId',
  areas: ['schedule'],
  follows: ['schedule'],
  matches: ({ date }, { from, to }) => from <= date && date <= to,
  compare: (a, b) => compareText(a.date, b.date),
  compares: ['name', 'date'],
};

const roster: Collection<RosterEntry> = {
  path: '/roster',
  scope: 'orgId',
  areas: ['schedule'],
  follows: ['schedule', 'people'],
  compare: (a, b) => a.name.localeCompare(b.name),
};

export const useShifts = () => useRecords(shifts, {});

export const useHolidays = (year: number) =>
  useRecords(holidays, { from: `${year}-01-01`, to: `${year}-12-31` });

type Assignment = Required<Omit<NewAssignment, 'orgId'>>;

/** Who works which shift, with unsent assignments laid over. */
export function useRoster() {
  const today = useFormat().today();
  const list = useRecords(roster, {});
  const unsent = usePendingEdits(roster.path).flatMap(({ body, problem }) =>
    problem ? [] : [body as Assignment],
  );
  const assign = (entry: RosterEntry, { employeeIds, shiftId, startsOn }: Assignment) => {
    if (!employeeIds.includes(entry.id)) return entry;
    if (startsOn <= today) return { ...entry, shiftId, planned: [] };
    const kept = entry.planned.filter((change) => change.startsOn < startsOn);
    return { ...entry, planned: [...kept, { startsOn, shiftId }] };
  };
  return { ...list, data: list.data?.map((entry) => unsent.reduce(assign, entry)) };
}

type Fields<Item> = Omit<Item, 'id' | 'orgId' | 'version'>;

export function useScheduleEdits() {
  const { t } = useTranslation('schedule');
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();

  function saveShift(seen: Shift | undefined, values: Fields<Shift>) {
    const [edits, label, shift] = [
      editsTo(shifts),
      t('queued.shift', values),
      { ...values, orgId },
    ];
    return submit(seen ? edits.update(label, seen, values) : edits.create(label, shift, shift));
  }

  function saveHoliday(seen: Holiday | undefined, values: Fields<Holiday>) {
    const [edits, label, holiday] = [
      editsTo(holidays),
      t('queued.holiday', values),
      { ...values, orgId },
    ];
    return submit(seen ? edits.update(label, seen, values) : edits.create(label, holiday, holiday));
  }

  return {
    saveShift,
    saveHoliday,
    deleteShift: (seen: Shift) => submit(editsTo(shifts).remove(t('queued.delete', seen), seen)),
    deleteHoliday: (seen: Holiday) =>
      submit(editsTo(holidays).remove(t('queued.delete', seen), seen)),
    assign: (assignment: Assignment) =>
      submit({
        method: 'POST',
        path: roster.path,
        body: { ...assignment, orgId },
        label: t('assign.title'),
        areas: roster.areas,
        collection: roster.path,
        refersTo: [assignment.shiftId],
      }),
  };
}
