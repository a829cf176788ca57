import { HolidaysScreen } from '@/components/schedule/HolidaysScreen';
import { Guard } from '@/components/ui/Screen';

export default function Holidays() {
  return (
    <Guard needs="manageAttendance">
      <HolidaysScreen />
    </Guard>
  );
}
