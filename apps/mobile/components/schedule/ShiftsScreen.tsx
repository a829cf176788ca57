import { mayActOn } from '@ttpm/domain/permissions';
import type { RosterEntry, Shift } from '@ttpm/domain/schedule/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { Empty, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useRoster, useShifts } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { AssignSheet, type AssignmentDraft } from './AssignSheet';
import { ShiftSheet } from './ShiftSheet';

function useDayNames() {
  const format = useFormat();
  return (weekdays: number[]) => weekdays.map((day) => format.weekday(day)).join(' · ');
}

function ShiftCard({
  shift,
  people,
  onPress,
}: {
  shift: Shift;
  people: number;
  onPress: () => void;
}) {
  const { t } = useTranslation('schedule');
  const grace = t('shifts.grace', { minutes: shift.graceMinutes });
  return (
    <Card edge="link" onPress={onPress}>
      <Row spread wrap>
        <Text variant="cardTitle">{shift.name}</Text>
        <Text variant="strong">{useTimeWords().shiftHours(shift)}</Text>
      </Row>
      <Text tone="secondary">{useDayNames()(shift.workingDays)}</Text>
      <Text variant="caption" tone="secondary">
        {`${t('people.count', { count: people })} · ${grace}`}
      </Text>
      <SyncMark recordId={shift.id} />
    </Card>
  );
}

function Weekend() {
  const { t } = useTranslation('schedule');
  const pages = usePages();
  const mayEdit = useCan('editSettings');
  const days = useDayNames()(useWorkspace().weekend) || t('weekend.none');
  return (
    <Card>
      <Line
        icon="calendar"
        title={t('weekend.title', { days })}
        caption={t(mayEdit ? 'weekend.change' : 'weekend.askOwner')}
        onPress={mayEdit ? () => pages.open('settings') : undefined}
      />
    </Card>
  );
}

export function ShiftsScreen() {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const words = useTimeWords();
  const workspace = useWorkspace();
  const shifts = useShifts();
  const roster = useRoster();
  const [editing, setEditing] = useState<{ shift?: Shift }>();
  const [draft, setDraft] = useState<AssignmentDraft>();

  const loadedShifts = shifts.data ?? [];
  const people = roster.data ?? [];
  const nameOf = (shiftId: string | null) =>
    loadedShifts.find(({ id }) => id === shiftId)?.name ?? t('assign.none');
  const describe = ({ shiftId, planned }: RosterEntry) =>
    [
      nameOf(shiftId),
      ...planned.map((change) =>
        t('assign.planned', { name: nameOf(change.shiftId), date: format.date(change.startsOn) }),
      ),
    ].join(' · ');
  const add = { label: t('shifts.add'), onPress: () => setEditing({}) };

  return (
    <>
      <RecordList
        title={t('shifts.title')}
        backTo="team-attendance"
        action={<Button icon="plus" {...add} />}
        list={roster}
        empty={{ icon: 'users', message: t('assign.empty') }}
        renderItem={(person) => (
          <Card>
            <Line
              title={person.name}
              caption={describe(person)}
              start={<Avatar employeeId={person.id} name={person.name} />}
              onPress={
                mayActOn(workspace, person.id)
                  ? () => setDraft({ employeeIds: [person.id], shiftId: person.shiftId })
                  : undefined
              }
            />
          </Card>
        )}
      >
        <QueryView query={shifts}>
          {(all) =>
            all.length === 0 ? (
              <Empty icon="clock" message={t('shifts.empty')} />
            ) : (
              all.map((shift) => (
                <ShiftCard
                  key={shift.id}
                  shift={shift}
                  people={people.filter(({ shiftId }) => shiftId === shift.id).length}
                  onPress={() => setEditing({ shift })}
                />
              ))
            )
          }
        </QueryView>
        <Weekend />
        <Row spread wrap>
          <SectionLabel>{t('people.label')}</SectionLabel>
          <Button
            kind="tinted"
            label={t('assign.title')}
            disabled={loadedShifts.length === 0}
            onPress={() => setDraft({ employeeIds: [], shiftId: loadedShifts[0]?.id ?? null })}
          />
        </Row>
      </RecordList>
      {editing && <ShiftSheet {...editing} onClose={() => setEditing(undefined)} />}
      {draft && (
        <AssignSheet
          draft={draft}
          people={people
            .filter(({ id }) => mayActOn(workspace, id))
            .map((person) => ({ value: person.id, label: person.name, caption: describe(person) }))}
          shifts={[
            ...loadedShifts.map((shift) => ({
              value: shift.id,
              label: shift.name,
              caption: words.shiftHours(shift),
            })),
            { value: null, label: t('assign.none') },
          ]}
          onClose={() => setDraft(undefined)}
        />
      )}
    </>
  );
}
