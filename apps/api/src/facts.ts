// Taps, schedules, leave and salaries are facts with dates, and often arrive late. Whatever stores
// one calls `followFacts`, and each figure that follows from it is worked out again.
import { measureDaysAgain } from './attendance/follow';
import type { FactChange, WriteContext } from './http/context';
import { countLeaveAgain } from './leave/follow';
import { settlePayAgain } from './payroll/follow';
import { shareOutRoutinesAgain } from './routines/follow';

/** Leave comes first, since a day's figures and its pay both depend on whether it is leave. */
export async function followFacts(context: WriteContext, change: FactChange): Promise<void> {
  await countLeaveAgain(context, change);
  await measureDaysAgain(context, change);
  await settlePayAgain(context, change);
  await shareOutRoutinesAgain(context, change);
}
