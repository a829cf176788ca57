import type { FactChange, WriteContext } from '../http/context';

export const settlePayAgain: (
  context: WriteContext,
  change: FactChange,
) => Promise<void> = async () => undefined;
