import { Card } from '@/components/ui/Card';
import { tones } from '@/constants/attendance';
import { useClock } from '@/hooks/attendance/useClock';
import { ClockButtons } from './ClockButtons';
import { ClockStatus } from './ClockStatus';

export function HomeClock() {
  const { data: clock } = useClock();
  if (!clock) return null;
  return (
    <Card edge={tones[clock.day.state]}>
      <ClockStatus clock={clock} />
      <ClockButtons onlyNext clock={clock} />
    </Card>
  );
}
