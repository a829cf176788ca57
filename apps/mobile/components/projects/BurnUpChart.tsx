import type { ProjectDay } from '@ttpm/domain/projects/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

const height = 160;
/** Half a caption's line height, which centres the axis labels on their grid lines. */
const inset = 9;

function Plot({ days, top }: { days: ProjectDay[]; top: number }) {
  const colors = useColors();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);
  const x = (index: number) => {
    const along = index / Math.max(1, days.length - 1);
    return inset / 2 + (isRtl ? 1 - along : along) * (width - inset);
  };
  const y = (count: number) => inset + (1 - count / top) * (height - 2 * inset);
  const points = (line: 'done' | 'total') =>
    days.map((day, index) => `${x(index)},${y(day[line])}`).join(' ');
  const last = days.length - 1;
  const stroke = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {[0, top / 2, top].map((count) => (
            <Line
              key={count}
              x1={0}
              x2={width}
              y1={y(count)}
              y2={y(count)}
              stroke={colors.border}
            />
          ))}
          <Polygon
            points={`${x(0)},${y(0)} ${points('done')} ${x(last)},${y(0)}`}
            fill={tint(colors.good)}
          />
          <Polyline
            {...stroke}
            points={points('total')}
            stroke={colors.link}
            strokeDasharray={[5, 4]}
          />
          <Polyline {...stroke} points={points('done')} stroke={colors.good} />
          <Circle cx={x(last)} cy={y(days[last]?.done ?? 0)} r={4} fill={colors.good} />
        </Svg>
      )}
    </View>
  );
}

/** Finished tasks against all tasks, day by day. The gap between the lines is the work left. */
export function BurnUpChart({ days }: { days: ProjectDay[] }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const [showsFigures, setShowsFigures] = useState(false);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;
  // An even maximum keeps the middle axis label a whole number.
  const top = 2 * Math.ceil(Math.max(1, ...days.map(({ total }) => total)) / 2);
  const counts = ({ done, total }: ProjectDay) => t('doneOf', { done, total });
  const summary = [first, last].map((day) => `${format.date(day.date)}: ${counts(day)}`).join('; ');
  const changed = days.filter((day, index) => {
    const before = days[index - 1];
    return day.done !== before?.done || day.total !== before.total;
  });

  return (
    <Column gap="sm">
      <Row gap="lg">
        <Text variant="label" tone="good">{`━ ${t('chart.done')}`}</Text>
        <Text variant="label" tone="link">{`╍ ${t('chart.total')}`}</Text>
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
          <Plot days={days} top={top} />
          <Row spread>
            {[first, last].map(({ date }, place) => (
              <Text key={place} variant="caption" tone="secondary">
                {format.date(date)}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <Button
        kind="plain"
        label={t(showsFigures ? 'chart.hideFigures' : 'chart.showFigures')}
        onPress={() => setShowsFigures(!showsFigures)}
      />
      {showsFigures &&
        changed
          .reverse()
          .map((day) => <Fact key={day.date} label={format.day(day.date)} value={counts(day)} />)}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', gap: space.sm },
  scale: { height, justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { height },
});
