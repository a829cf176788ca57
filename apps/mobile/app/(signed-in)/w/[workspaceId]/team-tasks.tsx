import { TeamTasksScreen } from '@/components/tasks/TeamTasksScreen';
import { Guard } from '@/components/ui/Screen';

export default function TeamTasks() {
  return (
    <Guard needs="manageProjects">
      <TeamTasksScreen />
    </Guard>
  );
}
