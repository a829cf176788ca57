import { isInLeave } from '@ttpm/domain/schedule/changes';
import { usual } from '@ttpm/domain/schedule/layers';
import type { Shift } from '@ttpm/domain/schedule/schemas';
import type { RotaRow } from '@ttpm/domain/schedule/week';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useRotaEdits } from '@/hooks/schedule/useRotaEdits';
import { stretches, useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { tapFeedback } from '@/services/device/haptics';
import { LeaveQuestion } from './LeaveQuestion';
import { fillOf } from './shiftColors';

interface Props {
  rows: RotaRow[];
  chosen: ReadonlyMap<string, string[]>;
  shifts: Shift[];
  colorOf: (shiftId: string) => string;
  onDone: () => void;
}

interface Choice {
  shiftId: string | null;
  name: string;
  caption?: string;
  color?: string;
}

function ChoiceButton({ name, caption, color, onPress }: Choice & { onPress: () => void }) {
  const colors = useColors();
  const text = { center: true, numberOfLines: 1 };
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[
        styles.choice,
        { backgroundColor: color && fillOf(color), borderColor: color ?? colors.secondary },
      ]}
    >
      <Text {...text} variant="strong">
        {name}
      </Text>
      {caption && (
        <Text {...text} variant="caption">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

/** Shown while cells are chosen. One tap gives all of them a shift or a day off. */
export function GiveBar({ rows, chosen, shifts, colorOf, onDone }: Props) {
  const { t } = useTranslation('schedule');
  const [colors, format, words] = [useColors(), useFormat(), useShiftWords()];
  const { setDays } = useRotaEdits();
  const [asking, setAsking] = useState<Choice>();

  const people = rows.flatMap((row) => {
    const cells = row.cells.filter(({ date }) => chosen.get(row.id)?.includes(date));
    const inLeave = cells.filter(({ date }) => isInLeave(row.person.leave, date)).length;
    return cells.length > 0 ? { ...row.person, cells, inLeave } : [];
  });
  const cells = people.flatMap((person) => person.cells);
  const onLeave = people.filter(({ inLeave }) => inLeave > 0);
  const [first] = cells;
  const summary =
    first && cells.length === 1
      ? `${people[0]?.name} · ${format.day(first.date)}`
      : t('rota.chosen', { count: cells.length });
  const shortRest = cells.length === 1 ? (first?.shortRest ?? null) : null;

  async function give({ shiftId, name }: Choice, keepLeave: boolean) {
    tapFeedback();
    const days = people.map(({ id: employeeId, cells: own }) =>
      own.map(({ date }) => ({ employeeId, date, shiftId })),
    );
    if (await setDays(days, t('queued.days', { name, days: summary }), keepLeave)) onDone();
  }

  const choices: Choice[] = [
    { shiftId: null, name: t('states.day_off') },
    { shiftId: usual, name: t('rota.usual') },
    ...shifts.map((shift) => ({
      shiftId: shift.id,
      name: shift.name,
      caption: stretches(shift).join(' · '),
      color: colorOf(shift.id),
    })),
  ];
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: useSafeAreaInsets().bottom + space.md,
  };
  return (
    <View role="group" aria-label={t('rota.give')} style={[styles.bar, look]}>
      <Row>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={1} aria-live="polite">
            {summary}
          </Text>
          {shortRest !== null && (
            <Text variant="caption" tone="warning">
              {t('rota.restOf', { hours: words.length(shortRest) })}
            </Text>
          )}
        </Column>
        <IconButton icon="x" label={t('rota.chooseNone')} onPress={onDone} />
      </Row>
      <ScrollView style={styles.choices}>
        <Row wrap style={styles.wrapped}>
          {choices.map((choice) => (
            <ChoiceButton
              key={String(choice.shiftId)}
              {...choice}
              onPress={() => (onLeave.length > 0 ? setAsking(choice) : void give(choice, true))}
            />
          ))}
        </Row>
      </ScrollView>
      {asking && (
        <LeaveQuestion
          names={onLeave.map(({ name }) => name)}
          onChange={() => give(asking, false)}
          onSkip={
            people.some((person) => person.inLeave < person.cells.length)
              ? () => give(asking, true)
              : undefined
          }
          onClose={() => setAsking(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: space.md },
  // Enough of the first line that doesn't fit stays in view to show that they scroll.
  choices: { flexGrow: 0, maxHeight: 222 },
  wrapped: { gap: 6, alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    maxWidth: 260,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
