// Taps, schedules, leave and salaries are facts with dates, and often arrive late. Whatever stores
// one calls `followFacts`, and each figure that follows from it is worked out again.
import { measureDaysAgain, moveDaysToTheirShifts } from './attendance/follow';
import type { FactChange, WriteContext } from './http/context';
import { countLeaveAgain } from './leave/follow';
import { settlePayAgain } from './payroll/follow';
import { shareOutRoutinesAgain } from './routines/follow';

/**
 * Days find their dates first, and leave is counted from them, since a day's figures and its pay
 * depend on both. Each of those two steps widens the change to whatever dates it altered.
 */
export async function followFacts(context: WriteContext, change: FactChange): Promise<void> {
  const withMovedDays = await moveDaysToTheirShifts(context, change);
  const withLeave = await countLeaveAgain(context, withMovedDays);
  await measureDaysAgain(context, withLeave);
  await settlePayAgain(context, withLeave);
  await shareOutRoutinesAgain(context, withLeave);
}
