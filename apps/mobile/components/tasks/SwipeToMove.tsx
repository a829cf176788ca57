import type { Task } from '@ttpm/domain/tasks/schemas';
import { movesFrom, type Status } from '@ttpm/domain/tasks/task';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SidewaysDrag } from '@/components/ui/SidewaysDrag';
import { Text } from '@/components/ui/Text';
import { radius, space, tint } from '@/constants/theme';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { useColors } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { moveButtonStyles } from './status';

const minSwipeDistance = 56;

interface Props {
  task: Task;
  /** Where a swipe takes the task, when that is not simply its next step. */
  to?: Status;
  children: ReactNode;
}

/** A swipe in the reading direction advances a task. The opposite swipe reopens a done one. */
export function SwipeToMove({ task, to = movesFrom[task.status][0], children }: Props) {
  const { t } = useTranslation('tasks');
  const colors = useColors();
  const { move } = useTaskEdits();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isRevealed, setRevealed] = useState(false);
  const isBack = to === 'todo';
  const direction = useIsRtl() === isBack ? 1 : -1;

  const onDrag = useCallback(
    (distance: number) => {
      setRevealed(true);
      translateX.setValue(direction * Math.max(0, direction * distance));
    },
    [direction, translateX],
  );
  const onRelease = useCallback(
    (distance: number) => {
      const home = Animated.timing(translateX, {
        toValue: 0,
        duration: 140,
        useNativeDriver: false,
      });
      home.start(() => setRevealed(false));
      if (direction * distance >= minSwipeDistance) void move(task, to);
    },
    [direction, translateX, move, task, to],
  );

  const { icon, tone } = moveButtonStyles[to];
  const background = { backgroundColor: tint(colors[tone]) };
  return (
    <View style={isRevealed && styles.clipped}>
      {isRevealed && (
        <Row aria-hidden style={[styles.behind, background, isBack && styles.atEnd]}>
          <Icon name={icon} tone={tone} />
          <Text variant="strong" tone={tone} numberOfLines={1}>
            {t(`moves.${to}`)}
          </Text>
        </Row>
      )}
      <SidewaysDrag onDrag={onDrag} onRelease={onRelease}>
        <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>
      </SidewaysDrag>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden', borderRadius: radius.card },
  behind: { position: 'absolute', inset: 0, paddingHorizontal: space.md },
  atEnd: { justifyContent: 'flex-end' },
});
