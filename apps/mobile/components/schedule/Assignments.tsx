import { holdingOn } from '@ttpm/domain/schedule/layers';
import type { RosterEntry } from '@ttpm/domain/schedule/rotaSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { useRotaEdits } from '@/hooks/schedule/useRotaEdits';
import { useShifts } from '@/hooks/schedule/useSchedule';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useFormat } from '@/hooks/ui/useFormat';

interface Assignment {
  shiftId: string | null;
  startsOn: string;
  endsOn?: string;
}

export function useAssignmentWords() {
  const { t } = useTranslation('schedule');
  const [format, words] = [useFormat(), useShiftWords()];
  const shifts = useShifts().data;
  const today = format.today();
  const shiftName = (shiftId: string | null) =>
    shiftId
      ? (shifts?.find(({ id }) => id === shiftId)?.name ?? t('assign.deleted'))
      : t('assign.none');
  const dates = ({ startsOn, endsOn }: Assignment) =>
    endsOn ? words.dates(startsOn, endsOn) : t('words.from', { date: format.date(startsOn) });
  const inFull = (assignment: Assignment) =>
    t('assign.withDates', { name: shiftName(assignment.shiftId), dates: dates(assignment) });
  return {
    shiftName,
    dates,
    inFull,
    /** Their standing shift, then what else is running or to come. */
    summary: ({ standing, dated, planned }: RosterEntry) =>
      [
        shiftName(holdingOn(standing, today)?.shiftId ?? null),
        ...[...dated.filter(({ endsOn }) => endsOn >= today), ...planned].map(inFull),
      ].join(' · '),
  };
}

/** A person's recent and coming assignments, each of which can be taken away. */
export function AssignmentList({ person }: { person: RosterEntry }) {
  const { t } = useTranslation('schedule');
  const { shiftName, dates, inFull } = useAssignmentWords();
  const { removeAssignment } = useRotaEdits();
  const [removing, setRemoving] = useState<Assignment>();
  const assignments: Assignment[] = [...person.standing, ...person.dated];
  if (assignments.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('assign.current')}</SectionLabel>
      <Rows>
        {assignments.map((assignment) => (
          <ListRow
            key={`${assignment.startsOn} ${assignment.endsOn}`}
            title={shiftName(assignment.shiftId)}
            caption={dates(assignment)}
            action={
              <IconButton
                icon="trash-2"
                label={t('assign.removeNamed', { name: inFull(assignment) })}
                onPress={() => setRemoving(assignment)}
              />
            }
          />
        ))}
      </Rows>
      {removing && (
        <ConfirmSheet
          danger
          title={t('assign.removeNamed', { name: inFull(removing) })}
          message={t(person.leave.length > 0 ? 'assign.removeOverLeave' : 'assign.removeMessage')}
          confirmLabel={t('assign.remove')}
          onConfirm={() =>
            removeAssignment(
              { employeeId: person.id, startsOn: removing.startsOn, endsOn: removing.endsOn },
              t('assign.removeNamed', { name: `${person.name} · ${inFull(removing)}` }),
            )
          }
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
