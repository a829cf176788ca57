import { minutesBetween } from '@ttpm/domain/attendance/record';
import type { GridRow } from '@ttpm/domain/attendance/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { dayKey, dayPage } from '@/hooks/attendance/paths';
import { useServerNow } from '@/hooks/attendance/useClock';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { DayBadges } from './DayBadges';

interface Props {
  row: GridRow;
  /** Left out where the user may not correct this day. */
  onCorrect?: (row: GridRow) => void;
}

function ElapsedTime({ since }: { since: string }) {
  const minutes = Math.max(0, minutesBetween(since, useServerNow()));
  return ` · ${useTimeWords().duration(minutes)}`;
}

export const GridCard = memo(function GridCard({ row, onCorrect }: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const words = useTimeWords();
  const pages = usePages();
  const { employeeId, name, jobTitle, date, record, shift, timeOff, stillWorking } = row;
  const since = stillWorking?.checkIn;
  const runningSince = since ?? (row.state === 'working' && record?.checkIn);
  const expected = shift && !timeOff ? `${shift.name} · ${words.shiftHours(shift)}` : jobTitle;
  const times = since
    ? t('grid.since', { time: format.dateTime(since) })
    : record?.checkIn && words.span(date, record);
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Touchable
          role="link"
          onPress={() => pages.open(dayPage(employeeId, stillWorking?.date ?? date))}
          style={styles.main}
        >
          <Row gap="md">
            <Avatar employeeId={employeeId} name={name} />
            <Column grow gap="xs">
              <Column gap="none">
                <Text variant="cardTitle">{name}</Text>
                {times || expected ? (
                  <Text tone={times ? 'text' : 'secondary'}>
                    {times || expected}
                    {runningSince && <ElapsedTime since={runningSince} />}
                  </Text>
                ) : null}
              </Column>
              <DayBadges
                withState
                day={
                  stillWorking
                    ? { ...row, state: 'working', record: stillWorking, timeOff: null }
                    : row
                }
              />
            </Column>
          </Row>
        </Touchable>
        {onCorrect && (
          <IconButton
            icon="edit-2"
            label={t('correct.title', { name })}
            onPress={() => onCorrect(row)}
          />
        )}
      </Row>
      <SyncMark recordId={dayKey(employeeId, date)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md, paddingEnd: space.xs },
  main: { flex: 1 },
});
