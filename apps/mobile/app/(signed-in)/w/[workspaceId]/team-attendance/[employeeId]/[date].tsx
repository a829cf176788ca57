import { useLocalSearchParams } from 'expo-router';
import { DayScreen } from '@/components/attendance/DayScreen';
import { Guard } from '@/components/ui/Screen';

export default function PersonDay() {
  const { employeeId, date } = useLocalSearchParams<{ employeeId: string; date: string }>();
  return (
    <Guard needs="manageAttendance">
      <DayScreen employeeId={employeeId} date={date} />
    </Guard>
  );
}
