import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { brand, size, space } from '@/constants/theme';

interface Props {
  children: ReactNode;
  /** The row that is brought into view at first, and again whenever `currentKey` changes. */
  current: RefObject<View | null>;
  currentKey: string;
}

const fadeHeight = size.target;

/** The drawer's list. It fades out at its foot, over an arrow, while there is more below. */
export function FadingScroll({ children, current, currentKey }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [{ height, contentHeight, offset }, setSizes] = useState({
    height: 0,
    contentHeight: 0,
    offset: 0,
  });
  const note = (sizes: object) => setSizes((before) => ({ ...before, ...sizes }));

  useEffect(() => {
    if (!content.current || height === 0) return;
    current.current?.measureLayout(content.current, (_left, top, _width, rowHeight) => {
      const isInView = top >= offset && top + rowHeight <= offset + height - fadeHeight;
      if (!isInView) scroll.current?.scrollTo({ y: top - height / 2, animated: false });
    });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Scrolling by hand must not bring the row back.
  }, [currentKey, height]);

  return (
    <View style={styles.scroll}>
      <ScrollView
        ref={scroll}
        role="menu"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => note({ height: nativeEvent.layout.height })}
        onContentSizeChange={(_width, next) => note({ contentHeight: next })}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.y })}
      >
        <View ref={content} collapsable={false}>
          {children}
        </View>
      </ScrollView>
      {contentHeight - height - offset > space.sm && (
        <LinearGradient colors={[`${brand.navy}00`, brand.navy]} style={styles.fade}>
          <Icon name="chevron-down" color={brand.caption} />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: fadeHeight,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
