import type { PlannedBreak, ShiftHours } from '@ttpm/domain/schedule/schemas';

export const hoursColumns = [
  'start',
  'end',
  'graceMinutes',
  'workingDays',
  'plannedBreak',
] as const;

export function hoursRow({ start, end, graceMinutes, workingDays, plannedBreak }: ShiftHours) {
  return {
    start,
    end,
    graceMinutes,
    workingDays: JSON.stringify(workingDays),
    plannedBreak: plannedBreak && JSON.stringify(plannedBreak),
  };
}

export function hoursOfRow(row: ReturnType<typeof hoursRow>): ShiftHours {
  const { start, end, graceMinutes, workingDays, plannedBreak } = row;
  return {
    start,
    end,
    graceMinutes,
    workingDays: JSON.parse(workingDays) as number[],
    plannedBreak: plannedBreak === null ? null : (JSON.parse(plannedBreak) as PlannedBreak),
  };
}
