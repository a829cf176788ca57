import { ProjectsScreen } from '@/components/projects/ProjectsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Projects() {
  return (
    <Guard needs="manageProjects">
      <ProjectsScreen />
    </Guard>
  );
}
