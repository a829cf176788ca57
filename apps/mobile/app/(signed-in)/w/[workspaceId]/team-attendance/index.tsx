import { useLocalSearchParams } from 'expo-router';
import { GridScreen } from '@/components/attendance/GridScreen';
import { Guard } from '@/components/ui/Screen';

export default function TeamAttendance() {
  const { show } = useLocalSearchParams<{ show?: string }>();
  return (
    <Guard needs="manageAttendance">
      <GridScreen key={show} show={show} />
    </Guard>
  );
}
