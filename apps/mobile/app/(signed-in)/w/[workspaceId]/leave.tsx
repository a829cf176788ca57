import { LeaveScreen } from '@/components/leave/LeaveScreen';
import { Guard } from '@/components/ui/Screen';

export default function Leave() {
  return (
    <Guard needs="ownRecords">
      <LeaveScreen />
    </Guard>
  );
}
