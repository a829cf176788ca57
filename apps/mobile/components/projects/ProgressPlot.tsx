import { daysBetween } from '@ttpm/domain/calendar';
import type { ProjectDay } from '@ttpm/domain/projects/schemas';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

export const plotHeight = 160;
/** Half a caption's line height, which centres the axis labels on their grid lines. */
const inset = 9;

interface Props {
  days: ProjectDay[];
  /** The last of the days. */
  today: ProjectDay;
  from: string;
  to: string;
  top: number;
  deadline: string | null;
  pace?: { finishOn: string; tone: Tone };
}

export function ProgressPlot({ days, today, from, to, top, deadline, pace }: Props) {
  const colors = useColors();
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(0);
  const x = (date: string) => {
    const along = daysBetween(from, date) / Math.max(1, daysBetween(from, to));
    return inset / 2 + (isRtl ? 1 - along : along) * (width - inset);
  };
  const y = (count: number) => inset + (1 - count / top) * (plotHeight - 2 * inset);
  const point = (date: string, count: number) => `${x(date)},${y(count)}`;
  const points = (line: 'done' | 'total') =>
    days.map((day) => point(day.date, day[line])).join(' ');
  const stroke = { fill: 'none', strokeWidth: 2, strokeLinejoin: 'round' } as const;

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={plotHeight} style={StyleSheet.absoluteFill}>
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
            points={`${point(from, 0)} ${points('done')} ${point(today.date, 0)}`}
            fill={tint(colors.good)}
          />
          <Polyline
            {...stroke}
            points={`${points('total')} ${point(to, today.total)}`}
            stroke={colors.link}
            strokeDasharray={[5, 4]}
          />
          {deadline && (
            <Line
              {...stroke}
              x1={x(deadline)}
              x2={x(deadline)}
              y1={0}
              y2={y(0)}
              stroke={colors.text}
            />
          )}
          <Polyline {...stroke} points={points('done')} stroke={colors.good} />
          {pace && (
            <>
              <Polyline
                {...stroke}
                points={`${point(today.date, today.done)} ${point(pace.finishOn, today.total)}`}
                stroke={colors[pace.tone]}
                strokeDasharray={[0.1, 5]}
                strokeLinecap="round"
                strokeWidth={3}
              />
              <Circle cx={x(pace.finishOn)} cy={y(today.total)} r={4} fill={colors[pace.tone]} />
            </>
          )}
          <Circle cx={x(today.date)} cy={y(today.done)} r={4} fill={colors.good} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: plotHeight } });
