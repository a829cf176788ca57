import { OrganizationHome } from '@/components/home/OrganizationHome';
import { PersonalHome } from '@/components/tasks/PersonalHome';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

export default function Home() {
  return useWorkspace().kind === 'personal' ? <PersonalHome /> : <OrganizationHome />;
}
