import type { FactChange, WriteContext } from '../http/context';

export const countLeaveAgain: (
  context: WriteContext,
  change: FactChange,
) => Promise<void> = async () => undefined;
