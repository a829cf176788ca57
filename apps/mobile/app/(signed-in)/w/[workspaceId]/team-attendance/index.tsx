import { GridScreen } from '@/components/attendance/GridScreen';
import { Guard } from '@/components/ui/Screen';

export default function TeamAttendance() {
  return (
    <Guard needs="manageAttendance">
      <GridScreen />
    </Guard>
  );
}
