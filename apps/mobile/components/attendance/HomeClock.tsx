import { Card } from '@/components/ui/Card';
import { tones } from '@/constants/attendance';
import { dayPage } from '@/hooks/attendance/paths';
import { useClock } from '@/hooks/attendance/useClock';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { ClockButtons } from './ClockButtons';
import { ClockStatus } from './ClockStatus';

export function HomeClock() {
  const pages = usePages();
  const { data: clock } = useClock();
  if (!clock) return null;
  return (
    <Card edge={tones[clock.day.state]}>
      <ClockStatus clock={clock} />
      <ClockButtons
        onlyNext
        clock={clock}
        onForgot={({ date }) => pages.open(dayPage(undefined, date))}
      />
    </Card>
  );
}
