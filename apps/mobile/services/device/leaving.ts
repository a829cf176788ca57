/** Returns how to stop. On a phone, Back already goes to the sheet on top, so there is nothing to do. */
export const askBeforeLeaving: (hasUnsaved: () => boolean, ask: () => void) => () => void =
  () => () =>
    undefined;
