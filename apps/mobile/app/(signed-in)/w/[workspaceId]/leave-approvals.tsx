import { ApprovalsScreen } from '@/components/leave/ApprovalsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Approvals() {
  return (
    <Guard needs="decideLeave">
      <ApprovalsScreen />
    </Guard>
  );
}
