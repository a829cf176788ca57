import { InvoicesScreen } from '@/components/books/InvoicesScreen';
import { Guard } from '@/components/ui/Screen';

export default function Invoices() {
  return (
    <Guard needs="manageBooks">
      <InvoicesScreen />
    </Guard>
  );
}
