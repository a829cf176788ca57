import { create } from 'zustand';

/** How many tasks the user has finished since the app opened. Each one plays the flourish. */
export const useFinishedCount = create<number>(() => 0);

export const celebrate = () => useFinishedCount.setState((count) => count + 1, true);
