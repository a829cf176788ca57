import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type Ref } from 'react';

/**
 * A browser gives a page that another covers no size. FlashList would measure its rows as having no
 * height, and draw every one of them, so it rests until its page is back.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const isFocused = useIsFocused();
  // A resting FlashList still draws the places that it last had, and fails on a shorter list. So it
  // gets new rows only after its own effects have woken it.
  const [isAwake, setAwake] = useState(isFocused);
  useEffect(() => setAwake(isFocused), [isFocused]);
  const [data, setData] = useState(props.data);
  if (isFocused && isAwake && data !== props.data) setData(props.data);
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <FlashList {...props} data={data} />
    </Activity>
  );
}
