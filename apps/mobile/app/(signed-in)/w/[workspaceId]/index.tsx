import { OrganizationHome } from '@/components/home/OrganizationHome';

export default function Home() {
  return <OrganizationHome />;
}
