import { ClockScreen } from '@/components/attendance/ClockScreen';
import { Guard } from '@/components/ui/Screen';

export default function Attendance() {
  return (
    <Guard needs="ownRecords">
      <ClockScreen />
    </Guard>
  );
}
