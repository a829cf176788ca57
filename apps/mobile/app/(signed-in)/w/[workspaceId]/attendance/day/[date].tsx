import { useLocalSearchParams } from 'expo-router';
import { DayScreen } from '@/components/attendance/DayScreen';
import { Guard } from '@/components/ui/Screen';

export default function OwnDay() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return (
    <Guard needs="ownRecords">
      <DayScreen date={date} />
    </Guard>
  );
}
