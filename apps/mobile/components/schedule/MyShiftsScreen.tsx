import { addDays, weekdayOf } from '@ttpm/domain/calendar';
import type { ComingDay } from '@ttpm/domain/schedule/comingDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveMark } from '@/components/sync/LiveMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { brand, radius, space, tint, type Tone } from '@/constants/theme';
import { nearDays, useLaterDays, useNearDays } from '@/hooks/schedule/useOwnShifts';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWeekdayNames } from '@/hooks/ui/useWeekdayNames';

const laterDays = 28;

function Totals({ days }: { days: ComingDay[] }) {
  const { t } = useTranslation('schedule');
  const minutes = days.reduce((sum, { plan }) => sum + (plan?.scheduledMinutes ?? 0), 0);
  const daysOff = days.filter(({ shift, state }) => !shift && state !== 'no_shift');
  const figures = [
    { label: t('shifts.title'), value: days.filter(({ shift }) => shift).length },
    { label: t('rota.hours'), value: useShiftWords().length(minutes) },
    { label: t('mine.daysOff'), value: daysOff.length },
  ];
  return (
    <Row style={styles.strip}>
      {figures.map(({ label, value }) => (
        <Column key={label} grow gap="none">
          <Text center variant="title" color={brand.white}>
            {value}
          </Text>
          <Text center variant="caption" color={brand.caption}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const idleTones: Partial<Record<ComingDay['state'], Tone>> = { leave: 'leave', holiday: 'gold' };

function Day({ day, today, now }: { day: ComingDay; today: string; now: string }) {
  const { t } = useTranslation('schedule');
  const [format, words, colors] = [useFormat(), useShiftWords(), useColors()];
  const shortNames = useWeekdayNames();
  const { date, state, shift, plan, holiday } = day;
  if (!shift || !plan) {
    return (
      <Row spread style={styles.idle}>
        <Text tone="secondary">{format.day(date)}</Text>
        <Text tone={idleTones[state] ?? 'secondary'}>{holiday ?? t(`states.${state}`)}</Text>
      </Row>
    );
  }
  const isNow = plan.startsAt <= now && now < plan.endsAt;
  const tone = isNow || date === today ? 'gold' : undefined;
  const facts = [format.date(date), shift.name, words.length(plan.scheduledMinutes)];
  return (
    <Card edge={tone} style={styles.card}>
      <Column gap="none" style={[styles.date, { backgroundColor: tint(colors[tone ?? 'link']) }]}>
        <Text center variant="label" tone={tone ?? 'link'} maxFontSizeMultiplier={1.2}>
          {shortNames[weekdayOf(date)]}
        </Text>
        <Text center variant="heading" maxFontSizeMultiplier={1.2}>
          {Number(date.slice(8))}
        </Text>
      </Column>
      <Column grow gap="none">
        <Text variant="cardTitle">{words.hours(shift)}</Text>
        <Text variant="caption" tone="secondary">
          {[...facts, words.lunch(shift), holiday].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {tone && <Badge tone={tone} label={t(isNow ? 'mine.now' : 'mine.today')} />}
    </Card>
  );
}

function Days({ days, ...moment }: { days: ComingDay[]; today: string; now: string }) {
  const { t } = useTranslation('schedule');
  if (!days.some(({ shift }) => shift)) return <Empty icon="calendar" message={t('mine.empty')} />;
  return (
    <Column gap="sm">
      {days.map((day) => (
        <Day key={day.date} day={day} {...moment} />
      ))}
    </Column>
  );
}

function LaterDays({ from, ...moment }: { from: string; today: string; now: string }) {
  const to = addDays(from, laterDays - 1);
  return (
    <>
      <SectionLabel>{useShiftWords().dates(from, to)}</SectionLabel>
      <QueryView query={useLaterDays({ from, to })}>
        {(days) => <Days days={days} {...moment} />}
      </QueryView>
    </>
  );
}

export function MyShiftsScreen() {
  const { t } = useTranslation('schedule');
  const { today, now, ...near } = useNearDays();
  const [laterParts, setLaterParts] = useState(0);
  return (
    <Screen title={t('mine.title')} subtitle={t('mine.subtitle')} action={<LiveMark />}>
      <QueryView query={near}>
        {(days) => (
          <>
            <Totals days={days} />
            <Days days={days} today={today} now={now} />
            {Array.from({ length: laterParts }, (_, part) => (
              <LaterDays
                key={part}
                from={addDays(today, nearDays + part * laterDays)}
                today={today}
                now={now}
              />
            ))}
            <Button
              kind="outlined"
              label={t('mine.later')}
              onPress={() => setLaterParts(laterParts + 1)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: brand.navy, borderRadius: radius.card, padding: space.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  date: { width: 52, paddingVertical: space.xs, borderRadius: radius.control },
  idle: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
