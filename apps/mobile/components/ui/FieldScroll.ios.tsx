import { useRef, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/constants/theme';

/** When the keyboard makes it shorter, scrolls just far enough to show the focused field. */
export function FieldScroll(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolledBy = useRef(0);

  function showField(roomHeight: number) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.xl - roomHeight);
        if (y > scrolledBy.current) scroller.current?.scrollTo({ y });
      },
      // The field is in another scroller.
      () => undefined,
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onScroll={({ nativeEvent }) => (scrolledBy.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => showField(nativeEvent.layout.height)}
    />
  );
}
