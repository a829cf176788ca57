import { ImportScreen } from '@/components/people/import/ImportScreen';
import { Guard } from '@/components/ui/Screen';

export default function Import() {
  return (
    <Guard needs="invite">
      <ImportScreen />
    </Guard>
  );
}
