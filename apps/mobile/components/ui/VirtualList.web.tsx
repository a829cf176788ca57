import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type Ref } from 'react';

/**
 * A browser gives a page that another covers no size. FlashList would measure its rows as having no
 * height, and draw every one of them, so it rests until its page is back.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList {...props} />
    </Activity>
  );
}
