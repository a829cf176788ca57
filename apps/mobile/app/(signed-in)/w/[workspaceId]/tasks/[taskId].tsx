import { useLocalSearchParams } from 'expo-router';
import { TaskScreen } from '@/components/tasks/TaskScreen';
import { Guard } from '@/components/ui/Screen';

export default function Task() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <Guard needs="ownTasks">
      <TaskScreen key={taskId} id={taskId} />
    </Guard>
  );
}
