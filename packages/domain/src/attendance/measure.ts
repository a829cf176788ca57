import { partsOf } from './plan';
import type { AttendanceRecord, Plan, Times } from './schemas';
import { lastAway, lengthsUntil, minutesBetween, sameTimes, stretchesOf, timesOf } from './times';

/** Less overtime than this in a day is shown, but nobody is asked to approve it. */
export const minOvertimeToApprove = 15;

/** Only work that meets a part of the shift counts. Lateness past the grace counts in full. */
function punctualityOf(times: Times, plan: Plan) {
  // A check-out during lunch leaves an empty stretch, though work ended when the lunch began.
  const stretches = stretchesOf(times).filter(({ start, end }) => start !== end);
  let [lateMinutes, leftEarlyMinutes] = [0, 0];
  for (const part of partsOf(plan)) {
    const inside = stretches.filter(
      ({ start, end }) => start < part.end && (!end || end > part.start),
    );
    const [arrived, left] = [inside[0]?.start, inside.at(-1)?.end];
    const late = arrived ? minutesBetween(part.start, arrived) : 0;
    if (late > plan.graceMinutes) lateMinutes += late;
    if (left && times.checkOut) leftEarlyMinutes += Math.max(0, minutesBetween(left, part.end));
  }
  return { lateMinutes, leftEarlyMinutes };
}

function figuresOf(times: Times, plan: Plan) {
  const { checkIn, checkOut } = times;
  // An open day counts only what ended in a check-out.
  const countsUntil = checkOut ?? lastAway(times)?.start ?? checkIn ?? '';
  const { worked, unpaid } = lengthsUntil(times, plan.paidBreakMinutes, countsUntil);
  const isMeasured = checkOut !== null && (plan.shiftStart !== null || plan.isAllOvertime);
  const extra = isMeasured ? worked - plan.scheduledMinutes : 0;
  return {
    minutes: checkOut ? worked : null,
    earlierMinutes: checkOut ? 0 : worked,
    breakMinutes: unpaid,
    overtimeMinutes: Math.max(0, extra),
    shortMinutes: Math.max(0, -extra),
    ...punctualityOf(times, plan),
  };
}

/** Works out a record's figures from times and a plan. A decision on overtime lapses with either. */
export function measure(record: AttendanceRecord, times: Times, plan: Plan): AttendanceRecord {
  const figures = figuresOf(times, plan);
  const measured = { ...record, ...plan, ...timesOf(times), ...figures };
  if (sameTimes(record, times) && figures.overtimeMinutes === record.overtimeMinutes) {
    return measured;
  }
  const overtimeStatus = figures.overtimeMinutes >= minOvertimeToApprove ? 'waiting' : null;
  return { ...measured, overtimeStatus, overtimeDecidedAt: null };
}

/** The work that counts so far, whether or not the day is closed. */
export const countedMinutes = (record: Pick<AttendanceRecord, 'minutes' | 'earlierMinutes'>) =>
  record.minutes ?? record.earlierMinutes;

/** The day's breaks with the planned one put in, if nobody tapped it and it fits. */
export function withPlannedBreak(record: AttendanceRecord): Times['breaks'] | undefined {
  const { plannedBreak: planned, shiftStart, shiftEnd, checkIn, checkOut, breaks } = record;
  if (!planned || !shiftStart || !shiftEnd || !checkIn || !checkOut) return undefined;
  const fits = checkIn < planned.start && planned.end < checkOut;
  // The gap between the shift and a meeting before or after it is no break in the shift.
  const wasTaken = breaks.some(
    ({ kind, start, end }) =>
      kind !== 'short' &&
      start < shiftEnd &&
      (start > shiftStart || (end ?? start) > planned.start),
  );
  if (!fits || wasTaken) return undefined;
  return [
    ...breaks.filter(({ end }) => end !== null && end <= planned.start),
    planned,
    ...breaks.filter(({ start }) => start >= planned.end),
  ];
}
