// Our own: Paper's Card takes no role or label when pressed, and has no start edge.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/destinations';
import { radius, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Item } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { shareOfRow } from './textScale';

interface Props {
  children: ReactNode;
  /** Colours the start edge, for a card that shows a status. */
  edge?: Tone;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, edge, onPress, label, style }: Props) {
  const colors = useColors();
  const look = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    edge && { borderStartWidth: 4, borderStartColor: colors[edge] },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

interface LineProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Before the text, in place of an icon: an avatar, say. */
  start?: ReactNode;
  end?: ReactNode;
  onPress?: () => void;
}

/** One line of a card or a sheet. With `onPress` it ends in a chevron. */
export function Line({ icon, start, end, ...item }: LineProps) {
  return (
    <Item
      {...item}
      start={icon ? <Icon name={icon} /> : start}
      end={
        <>
          {end}
          {item.onPress && <Icon name="chevron-right" />}
        </>
      }
    />
  );
}

/** A labelled figure. Put two or three in a `Row`. */
export function Figure({
  label,
  value,
  tone,
  name,
  ...card
}: Omit<Props, 'children'> & { label: string; value: ReactNode; tone?: Tone; name?: string }) {
  return (
    <Card {...card} label={name} style={[styles.figure, card.style]}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
    </Card>
  );
}

/** A name at the start and its value at the end. */
export function Fact({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <Row spread wrap>
      <Text tone="secondary">{label}</Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.lg, gap: space.sm },
  figure: { ...shareOfRow(64), alignSelf: 'stretch', padding: space.md, gap: 0 },
});
