import { useLocalSearchParams } from 'expo-router';
import { RoutineScreen } from '@/components/routines/RoutineScreen';
import { Guard } from '@/components/ui/Screen';

export default function Routine() {
  const { routineId } = useLocalSearchParams<{ routineId: string }>();
  return (
    <Guard needs="manageProjects">
      <RoutineScreen key={routineId} id={routineId} />
    </Guard>
  );
}
