import type { FactChange, WriteContext } from '../http/context';

export const measureDaysAgain: (
  context: WriteContext,
  change: FactChange,
) => Promise<void> = async () => undefined;
