import { WorkloadScreen } from '@/components/tasks/WorkloadScreen';
import { Guard } from '@/components/ui/Screen';

export default function Workload() {
  return (
    <Guard needs="manageProjects">
      <WorkloadScreen />
    </Guard>
  );
}
