import { mayActOn } from '@ttpm/domain/permissions';
import type { Swap } from '@ttpm/domain/schedule/layers';
import type { RosterEntry } from '@ttpm/domain/schedule/rotaSchemas';
import type { Shift } from '@ttpm/domain/schedule/schemas';
import { paidMinutes } from '@ttpm/domain/schedule/shiftTimes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { Empty, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRoster, useShifts, useSwaps } from '@/hooks/schedule/useSchedule';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useAssignmentWords } from './Assignments';
import { AssignSheet } from './AssignSheet';
import { shiftColors } from './shiftColors';
import { ShiftSheet } from './ShiftSheet';
import { SwapSheet, useSwapName } from './SwapSheet';

interface CardProps {
  shift: Shift;
  color: string;
  people: number;
  onPress: () => void;
}

function ShiftCard({ shift, color, people, onPress }: CardProps) {
  const { t } = useTranslation('schedule');
  const [format, words] = [useFormat(), useShiftWords()];
  const facts = [
    t('people.count', { count: people }),
    t('shifts.grace', { minutes: shift.graceMinutes }),
    words.length(paidMinutes(shift)),
    words.lunch(shift),
  ];
  return (
    <Card
      edge="link"
      onPress={onPress}
      style={{ borderStartColor: color, padding: space.md, gap: 0 }}
    >
      <Row spread wrap>
        <Text variant="cardTitle">{shift.name}</Text>
        <Text variant="strong">{words.hours(shift)}</Text>
      </Row>
      <Text variant="caption" tone="secondary">
        {words.weekdays(shift.workingDays)}
      </Text>
      <Text variant="caption" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {shift.planned.map((hours) => (
        <Text key={hours.startsOn} variant="caption" tone="gold">
          {t('shifts.planned', { hours: words.hours(hours), date: format.date(hours.startsOn) })}
        </Text>
      ))}
      <SyncMark recordId={shift.id} />
    </Card>
  );
}

function Swaps() {
  const { t } = useTranslation('schedule');
  const [words, nameOf] = [useShiftWords(), useSwapName()];
  const swaps = useSwaps().data ?? [];
  const [editing, setEditing] = useState<{ swap?: Swap }>();
  return (
    <>
      {swaps.map((swap) => (
        <Card key={swap.id}>
          <Line
            icon="shuffle"
            title={nameOf(swap)}
            caption={words.dates(swap.startsOn, swap.endsOn)}
            onPress={() => setEditing({ swap })}
          />
          <SyncMark recordId={swap.id} />
        </Card>
      ))}
      <Button
        kind="outlined"
        icon="shuffle"
        label={t('swap.title')}
        onPress={() => setEditing({})}
      />
      {editing && <SwapSheet {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function Weekend() {
  const { t } = useTranslation('schedule');
  const pages = usePages();
  const mayEdit = useCan('editSettings');
  const days = useShiftWords().weekdays(useWorkspace().weekend) || t('weekend.none');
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
  const workspace = useWorkspace();
  const [shifts, roster] = [useShifts(), useRoster()];
  const { summary } = useAssignmentWords();
  const [editing, setEditing] = useState<{ shift?: Shift }>();
  const [assigning, setAssigning] = useState<{ person?: RosterEntry }>();
  const colorOf = shiftColors(shifts.data);

  return (
    <>
      <RecordList
        dense
        title={t('shifts.title')}
        backTo="rota"
        action={<Button icon="plus" label={t('shifts.add')} onPress={() => setEditing({})} />}
        list={roster}
        empty={{ icon: 'users', message: t('assign.empty') }}
        renderItem={(person) => (
          <ListRow
            title={person.name}
            caption={summary(person)}
            start={<Avatar employeeId={person.id} name={person.name} />}
            onPress={mayActOn(workspace, person.id) ? () => setAssigning({ person }) : undefined}
          />
        )}
      >
        <QueryView query={shifts}>
          {(all) =>
            all.length === 0 ? (
              <Empty icon="clock" message={t('shifts.empty')} />
            ) : (
              <>
                {all.map((shift) => (
                  <ShiftCard
                    key={shift.id}
                    shift={shift}
                    color={colorOf(shift.id)}
                    people={roster.data?.filter(({ shiftId }) => shiftId === shift.id).length ?? 0}
                    onPress={() => setEditing({ shift })}
                  />
                ))}
                <Swaps />
              </>
            )
          }
        </QueryView>
        <Weekend />
        <Row spread wrap>
          <SectionLabel>{t('people.label')}</SectionLabel>
          <Button
            kind="tinted"
            label={t('assign.title')}
            disabled={!shifts.data?.length}
            onPress={() => setAssigning({})}
          />
        </Row>
      </RecordList>
      {editing && <ShiftSheet {...editing} onClose={() => setEditing(undefined)} />}
      {assigning && <AssignSheet {...assigning} onClose={() => setAssigning(undefined)} />}
    </>
  );
}
