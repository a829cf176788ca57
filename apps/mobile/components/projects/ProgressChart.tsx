import { addDays } from '@ttpm/domain/calendar';
import type { Project, ProjectDay } from '@ttpm/domain/projects/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useForecastWords } from './forecastWords';
import { plotHeight, ProgressPlot } from './ProgressPlot';

/** A date further ahead would squeeze the days that have happened into a sliver. */
const maxDaysAhead = 120;

interface KeyProps {
  label: string;
  tone: Tone;
  line: 'solid' | 'dashed' | 'dotted' | 'upright';
}

/** The sample is drawn, since the Arabic font has no glyphs for lines. */
function LegendKey({ label, tone, line }: KeyProps) {
  const backgroundColor = useColors()[tone];
  const pieces = { solid: 1, upright: 1, dashed: 2, dotted: 3 }[line];
  return (
    <Row gap="xs">
      <View style={line === 'upright' ? styles.upright : styles.sample}>
        {Array.from({ length: pieces }, (_, place) => (
          <View key={place} style={{ flex: 1, backgroundColor }} />
        ))}
      </View>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

function Figures({ days }: { days: ProjectDay[] }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const [isShown, setShown] = useState(false);
  const changed = days.filter((day, index) => {
    const before = days[index - 1];
    return day.done !== before?.done || day.total !== before.total;
  });
  return (
    <>
      <Button
        kind="plain"
        label={t(isShown ? 'chart.hideFigures' : 'chart.showFigures')}
        onPress={() => setShown(!isShown)}
      />
      {isShown &&
        changed
          .reverse()
          .map(({ date, done, total }) => (
            <Fact key={date} label={format.day(date)} value={t('doneOf', { done, total })} />
          ))}
    </>
  );
}

/** Finished tasks against all tasks, day by day, and where the recent pace leads. */
export function ProgressChart({ project, days }: { project: Project; days: ProjectDay[] }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const { forecast, tone } = useForecastWords()(project);
  const [first, today] = [days[0], days.at(-1)];
  if (!first || !today) return null;

  const isRunning = !project.archived && project.done < project.total;
  const finishOn = isRunning && 'finishOn' in forecast ? forecast.finishOn : undefined;
  const horizon = addDays(today.date, maxDaysAhead);
  const wantedDates = [today.date, finishOn, isRunning ? project.deadline : null];
  const furthest = wantedDates.reduce<string>((a, b) => (b && b > a ? b : a), today.date);
  const to = furthest < horizon ? furthest : horizon;
  const { deadline } = project;
  const shownDeadline = deadline && first.date <= deadline && deadline <= to ? deadline : null;
  // An even maximum keeps the middle axis label a whole number.
  const top = 2 * Math.ceil(Math.max(1, ...days.map(({ total }) => total)) / 2);
  const summary = [first, today]
    .map(({ date, done, total }) => `${format.date(date)}: ${t('doneOf', { done, total })}`)
    .join('; ');

  return (
    <Column gap="sm">
      <Row wrap style={styles.legend}>
        <LegendKey line="solid" tone="good" label={t('chart.done')} />
        <LegendKey line="dashed" tone="link" label={t('chart.total')} />
        {finishOn && (
          <LegendKey
            line="dotted"
            tone={tone}
            label={t('forecast.atThisPace', { date: format.date(finishOn) })}
          />
        )}
        {shownDeadline && (
          <LegendKey
            line="upright"
            tone="text"
            label={t('chart.deadline', { date: format.date(shownDeadline) })}
          />
        )}
      </Row>
      <Row
        role="img"
        accessible
        aria-label={`${t('chart.title')}. ${summary}`}
        style={styles.chart}
      >
        <View style={styles.scale}>
          {[top, top / 2, 0].map((count) => (
            <Text key={count} variant="caption" tone="secondary">
              {count}
            </Text>
          ))}
        </View>
        <Column gap="none" grow>
          <ProgressPlot
            days={days}
            today={today}
            from={first.date}
            to={to}
            top={top}
            deadline={shownDeadline}
            pace={finishOn ? { finishOn, tone } : undefined}
          />
          <Row spread gap="lg">
            {[first.date, to].map((date, place) => (
              <Text key={place} variant="caption" tone="secondary">
                {format.date(date)}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      {(finishOn || forecast.outlook === 'too_little_history') && (
        <Text variant="caption" tone="secondary">
          {finishOn
            ? t('forecast.basis', { finished: project.finishedLately })
            : t('forecast.needsHistory')}
        </Text>
      )}
      <Figures days={days} />
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs, columnGap: space.lg },
  sample: { flexDirection: 'row', gap: 3, width: 16, height: 3 },
  upright: { width: 2, height: 14 },
  chart: { alignItems: 'flex-start', gap: space.sm },
  scale: { height: plotHeight, justifyContent: 'space-between', alignItems: 'flex-end' },
});
