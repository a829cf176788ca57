import type { FactChange, WriteContext } from '../http/context';

export async function shareOutRoutinesAgain(
  _context: WriteContext,
  _change: FactChange,
): Promise<void> {}
