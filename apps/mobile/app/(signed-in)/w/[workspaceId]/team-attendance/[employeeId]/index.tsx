import { useLocalSearchParams } from 'expo-router';
import { PersonScreen } from '@/components/attendance/PersonScreen';
import { Guard } from '@/components/ui/Screen';

export default function PersonMonth() {
  const { employeeId, month } = useLocalSearchParams<{ employeeId: string; month?: string }>();
  return (
    <Guard needs="manageAttendance">
      <PersonScreen employeeId={employeeId} month={month} />
    </Guard>
  );
}
