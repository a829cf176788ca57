import { ShiftsScreen } from '@/components/schedule/ShiftsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Shifts() {
  return (
    <Guard needs="manageAttendance">
      <ShiftsScreen />
    </Guard>
  );
}
