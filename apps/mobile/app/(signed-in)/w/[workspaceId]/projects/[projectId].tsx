import { useLocalSearchParams } from 'expo-router';
import { ProjectScreen } from '@/components/projects/ProjectScreen';
import { Guard } from '@/components/ui/Screen';

export default function Project() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <Guard needs="manageProjects">
      <ProjectScreen key={projectId} id={projectId} />
    </Guard>
  );
}
