import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

/** The rest of the app stays upright, but a kiosk hangs whichever way suits the wall. */
export async function allowTurning(isAllowed: boolean): Promise<void> {
  await (isAllowed ? unlockAsync() : lockAsync(OrientationLock.PORTRAIT_UP));
}
