import { TimesheetScreen } from '@/components/attendance/TimesheetScreen';
import { Guard } from '@/components/ui/Screen';

export default function Timesheet() {
  return (
    <Guard needs="manageAttendance">
      <TimesheetScreen />
    </Guard>
  );
}
