/** A browser always turns with its device. */
export const allowTurning: (isAllowed: boolean) => Promise<void> = async () => undefined;
