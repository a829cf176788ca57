import { Platform, type GestureResponderEvent } from 'react-native';

const repeatWithinMs = 500;
/** How far apart two touches of one double tap may land, in points. */
const maxDrift = 24;

let last: { button: unknown; at: number; x: number; y: number } | undefined;

const recentTap = () =>
  last && Math.abs(Date.now() - last.at) < repeatWithinMs ? last : undefined;

/** Whether this touch lands where a `Button` was tapped a moment ago. */
export function isOnLastTap(event?: GestureResponderEvent): boolean {
  const tap = recentTap();
  if (!tap || !event) return false;
  return Math.hypot(event.nativeEvent.pageX - tap.x, event.nativeEvent.pageY - tap.y) <= maxDrift;
}

/** A browser counts the clicks of a double click or a double tap itself. */
const isDoubleTap = (event?: GestureResponderEvent) =>
  Platform.OS === 'web'
    ? event && 'detail' in event.nativeEvent && Number(event.nativeEvent.detail) > 1
    : isOnLastTap(event);

/**
 * Records a tap on a button, unless it repeats the last one: either on the same button, or on one
 * that took its place, as Done replaces Start. Returns whether the tap should be acted on.
 */
export function acceptTap(button: unknown, event?: GestureResponderEvent): boolean {
  const tap = recentTap();
  if (tap && (tap.button === button || isDoubleTap(event))) return false;
  const { pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
  last = { button, at: Date.now(), x: pageX, y: pageY };
  return true;
}

/** Call it when the user does something else, after which the next tap is no repeat. */
export function forgetTap(): void {
  last = undefined;
}
