import { weekdayOf } from '@ttpm/domain/calendar';
import { mayActOn } from '@ttpm/domain/permissions';
import { headsOn, type RotaRow } from '@ttpm/domain/schedule/week';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { usePageScroll } from '@/components/ui/Screen';
import { keepScrollOffset } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import { size, space } from '@/constants/theme';
import type { DayOf } from '@/hooks/schedule/useChosenDays';
import { datesOfWeek } from '@/hooks/schedule/useRota';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useWeekdayNames } from '@/hooks/ui/useWeekdayNames';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { RotaCellView } from './RotaCellView';

interface Props {
  weekStart: string;
  today: string;
  rows: RotaRow[];
  holidays: Record<string, string>;
  chosen: ReadonlyMap<string, string[]>;
  colorOf: (shiftId: string) => string;
  onToggle: (days: DayOf[]) => void;
}

const daysOf = ({ id: employeeId, cells }: RotaRow): DayOf[] =>
  cells.filter(({ state }) => state !== 'not_employed').map(({ date }) => ({ employeeId, date }));

interface RowProps extends Pick<Props, 'colorOf' | 'onToggle'> {
  row: RotaRow;
  dayNames: string[];
  chosenDates?: string[];
}

const PersonRow = memo(function PersonRow(props: RowProps) {
  const { row, dayNames, chosenDates, colorOf, onToggle } = props;
  const { t } = useTranslation('schedule');
  const isWide = useIsWide();
  const mayChange = mayActOn(useWorkspace(), row.id);
  const { name, jobTitle } = row.person;
  const hours = <Text variant="label">{useShiftWords().length(row.minutes)}</Text>;
  const title = (
    <Text variant={isWide ? 'strong' : 'label'} numberOfLines={1}>
      {name}
    </Text>
  );
  const caption = (
    <Text variant="caption" tone="secondary" numberOfLines={1} grow={!isWide}>
      {mayChange ? jobTitle : t('rota.ownRow')}
    </Text>
  );
  return (
    <View style={[styles.row, { borderColor: useColors().border }]}>
      {!isWide && (
        <Row style={styles.nameLine}>
          {title}
          {caption}
          {hours}
        </Row>
      )}
      <Row style={styles.cells}>
        <Touchable
          disabled={!mayChange}
          onPress={() => onToggle(daysOf(row))}
          style={[styles.person, isWide ? styles.wideEdge : styles.edge]}
        >
          <Avatar employeeId={row.id} name={name} label={t('rota.chooseRow', { name })} size={32} />
          {isWide && (
            <Column grow gap="none">
              {title}
              {caption}
            </Column>
          )}
        </Touchable>
        {row.cells.map((cell, day) => (
          <RotaCellView
            key={day}
            cell={cell}
            name={`${name}, ${dayNames[day]}`}
            color={cell.shift ? colorOf(cell.shift.id) : undefined}
            isWide={isWide}
            isChosen={chosenDates?.includes(cell.date) ?? false}
            onPress={
              mayChange && cell.state !== 'not_employed'
                ? () => onToggle([{ employeeId: row.id, date: cell.date }])
                : undefined
            }
          />
        ))}
        {isWide && <View style={styles.hours}>{hours}</View>}
      </Row>
    </View>
  );
});

/** The dates over their head counts. Tapping one chooses that day for everybody shown. */
function DayHeads({ weekStart, today, rows, holidays, onToggle }: Props) {
  const { t } = useTranslation('schedule');
  const [colors, isWide] = [useColors(), useIsWide()];
  const workspace = useWorkspace();
  const shortNames = useWeekdayNames();
  const days = useMemo(
    () => datesOfWeek(weekStart).map((date) => ({ date, heads: headsOn(rows, date) })),
    [weekStart, rows],
  );
  const choose = (date: string) =>
    onToggle(
      rows
        .filter(({ id }) => mayActOn(workspace, id))
        .flatMap(daysOf)
        .filter((day) => day.date === date),
    );
  const small = { center: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
  return (
    <Row style={[styles.row, styles.cells, styles.heads, { borderColor: colors.border }]}>
      <Row style={[styles.corner, isWide ? styles.wideEdge : styles.edge]}>
        <Icon name="users" size={14} />
        {isWide && (
          <Text variant="label" tone="secondary">
            {t('rota.heads')}
          </Text>
        )}
      </Row>
      {days.map(({ date, heads }) => {
        const tone = date === today ? 'gold' : 'text';
        const holiday = holidays[date];
        const shortName = shortNames[weekdayOf(date)];
        const dayOfMonth = Number(date.slice(8));
        const said = [t('people.count', { count: heads }), holiday];
        return (
          <Touchable
            key={date}
            aria-current={date === today ? 'date' : undefined}
            onPress={() => choose(date)}
            style={[styles.day, date === today && { borderColor: colors.gold }]}
          >
            {!isWide && (
              <Text {...small} variant="caption" tone={tone}>
                {shortName}
              </Text>
            )}
            <Text {...small} variant="strong" tone={tone}>
              {isWide ? `${shortName} ${dayOfMonth}` : dayOfMonth}
            </Text>
            <View role="img" aria-label={said.filter(Boolean).join(' · ')}>
              <Text {...small} variant="caption" tone="secondary">
                {heads}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {isWide && (
        <View style={styles.hours}>
          <Text variant="label" tone="secondary">
            {t('rota.hours')}
          </Text>
        </View>
      )}
    </Row>
  );
}

const keyOf = ({ id }: RotaRow) => id;

/** Fills its parent: the people scroll under the dates. */
export function RotaGrid(props: Props) {
  const { weekStart, rows, chosen, colorOf, onToggle } = props;
  const format = useFormat();
  const { contentContainerStyle, ...scroll } = usePageScroll();
  const dayNames = useMemo(() => datesOfWeek(weekStart).map(format.day), [weekStart, format]);
  return (
    <Column grow gap="none">
      <DayHeads {...props} />
      <VirtualList
        {...scroll}
        contentContainerStyle={{ paddingBottom: contentContainerStyle.paddingBottom }}
        data={rows}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={keepScrollOffset}
        renderItem={({ item }) => (
          <PersonRow
            row={item}
            dayNames={dayNames}
            chosenDates={chosen.get(item.id)}
            colorOf={colorOf}
            onToggle={onToggle}
          />
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.xs, paddingVertical: 2, borderBottomWidth: 1 },
  nameLine: { paddingHorizontal: space.sm, paddingBottom: 2 },
  cells: { gap: 2 },
  heads: { alignItems: 'flex-end' },
  edge: { width: size.target, justifyContent: 'center' },
  wideEdge: { width: 200, paddingHorizontal: space.md },
  corner: { height: 22 },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  hours: { width: 64, alignItems: 'flex-end', paddingEnd: space.sm },
});
