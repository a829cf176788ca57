import { RoutinesScreen } from '@/components/routines/RoutinesScreen';
import { Guard } from '@/components/ui/Screen';

export default function Routines() {
  return (
    <Guard needs="manageProjects">
      <RoutinesScreen />
    </Guard>
  );
}
