import { MyTasksScreen } from '@/components/tasks/MyTasksScreen';
import { Guard } from '@/components/ui/Screen';

export default function MyTasks() {
  return (
    <Guard needs="ownRecords">
      <MyTasksScreen />
    </Guard>
  );
}
