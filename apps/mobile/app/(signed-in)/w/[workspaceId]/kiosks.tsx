import { KiosksScreen } from '@/components/kiosks/KiosksScreen';
import { Guard } from '@/components/ui/Screen';

export default function Kiosks() {
  return (
    <Guard needs="manageAttendance">
      <KiosksScreen />
    </Guard>
  );
}
