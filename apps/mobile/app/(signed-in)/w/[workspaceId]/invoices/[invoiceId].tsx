import { useLocalSearchParams } from 'expo-router';
import { InvoiceScreen } from '@/components/books/InvoiceScreen';
import { Guard } from '@/components/ui/Screen';

export default function Invoice() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  return (
    <Guard needs="manageBooks">
      <InvoiceScreen id={invoiceId} />
    </Guard>
  );
}
