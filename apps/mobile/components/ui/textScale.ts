import { PixelRatio } from 'react-native';

/** A width that grows with the phone's text size, so that a row wraps before its words break. */
export const withText = (points: number) => points * Math.max(1, PixelRatio.getFontScale());

/** An equal share of a `Row`. In a wrapping row, it moves to a new line rather than shrink below `points`. */
export const shareOfRow = (points: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: withText(points),
});
