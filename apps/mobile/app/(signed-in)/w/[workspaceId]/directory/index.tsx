import { DirectoryScreen } from '@/components/people/DirectoryScreen';
import { Guard } from '@/components/ui/Screen';

export default function Directory() {
  return (
    <Guard needs="managePay">
      <DirectoryScreen />
    </Guard>
  );
}
