import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { List } from 'react-native-paper';
import { radius, size, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Hairline, Row } from './Layout';
import { Text } from './Text';
import { pressProps, type TouchableProps } from './Touchable';

export interface ItemProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onPress'
> {
  title: string;
  caption?: string;
  captionTone?: Tone;
  /** Before the text: an avatar or an icon. */
  start?: ReactNode;
  /** After the text: a badge or a figure. It is part of the tap target, so it holds no button. */
  end?: ReactNode;
  onLongPress?: () => void;
}

/** A title over a caption, between two slots. `Line`, `ListRow` and `Checkbox` are made of it. */
export function Item(props: ItemProps & { oneLineEach?: boolean; style?: StyleProp<ViewStyle> }) {
  const { title, caption, captionTone, start, end, oneLineEach, style, ...press } = props;
  const numberOfLines = oneLineEach ? 1 : undefined;
  const texts = (
    <>
      <Text variant="strong" numberOfLines={numberOfLines}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" tone={captionTone ?? 'secondary'} numberOfLines={numberOfLines}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  // Paper announces an item that can't be pressed as disabled.
  if (!press.onPress) {
    return (
      <View style={[styles.line, style]}>
        {start}
        <View style={styles.texts}>{texts}</View>
        {end}
      </View>
    );
  }
  return (
    <List.Item
      {...press}
      {...pressProps(press)}
      left={() => start}
      title={() => texts}
      right={() => end}
      style={[styles.unpadded, press.disabled && styles.faded]}
      containerStyle={[styles.line, style]}
      contentStyle={styles.texts}
    />
  );
}

/**
 * A dense row for lists of other people's things. Put it in `Rows`, or in a `dense` `RecordList`.
 * `action` is a button or a `Menu` at the end, outside the row's own tap target.
 */
export function ListRow({ action, ...item }: ItemProps & { action?: ReactNode }) {
  if (!action) return <Item {...item} oneLineEach style={styles.dense} />;
  return (
    <Row gap="none" style={styles.withAction}>
      <View style={styles.texts}>
        <Item {...item} oneLineEach style={[styles.dense, styles.beforeAction]} />
      </View>
      {action}
    </Row>
  );
}

/** The frame of a card whose rows reach its edges. */
export function useRowsCard() {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
}

/** A few `ListRow`s in one card, with hairlines between them. For many, use `RecordList`. */
export function Rows({ children }: { children: ReactNode }) {
  const card = useRowsCard();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={card}>
      {rows.map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `paddingRight` and `paddingLeft` undo Paper's own, which would not mirror.
  unpadded: { paddingVertical: 0, paddingRight: 0, outlineOffset: -2 },
  texts: { flex: 1, minWidth: 0, paddingLeft: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    marginVertical: 0,
  },
  faded: { opacity: 0.45 },
  dense: { minHeight: size.row, paddingHorizontal: space.md, paddingVertical: space.xs },
  withAction: { paddingEnd: space.sm },
  beforeAction: { paddingEnd: space.sm },
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
