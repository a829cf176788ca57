import { MyShiftsScreen } from '@/components/schedule/MyShiftsScreen';
import { Guard } from '@/components/ui/Screen';

export default function MyShifts() {
  return (
    <Guard needs="ownRecords">
      <MyShiftsScreen />
    </Guard>
  );
}
