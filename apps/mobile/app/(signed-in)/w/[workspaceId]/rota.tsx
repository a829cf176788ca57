import { RotaScreen } from '@/components/schedule/RotaScreen';
import { Guard } from '@/components/ui/Screen';

export default function Rota() {
  return (
    <Guard needs="manageAttendance">
      <RotaScreen />
    </Guard>
  );
}
