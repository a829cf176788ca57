import { BellScreen } from '@/components/bell/BellScreen';
import { Guard } from '@/components/ui/Screen';

export default function Bell() {
  return (
    <Guard needs="ownRecords">
      <BellScreen />
    </Guard>
  );
}
