import type { Option } from '@/components/ui/Choices';
import { useShifts } from '@/hooks/schedule/useSchedule';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';

export function useShiftOptions(): Option<string>[] {
  const words = useShiftWords();
  return (useShifts().data ?? []).map((shift) => ({
    value: shift.id,
    label: shift.name,
    caption: words.hours(shift),
  }));
}
