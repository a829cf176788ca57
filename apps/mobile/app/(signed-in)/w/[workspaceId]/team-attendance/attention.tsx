import { AttentionScreen } from '@/components/attendance/AttentionScreen';
import { Guard } from '@/components/ui/Screen';

export default function NeedsAttention() {
  return (
    <Guard needs="manageAttendance">
      <AttentionScreen />
    </Guard>
  );
}
