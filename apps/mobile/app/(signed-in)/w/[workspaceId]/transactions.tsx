import { TransactionsScreen } from '@/components/books/TransactionsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Transactions() {
  return (
    <Guard needs="manageBooks">
      <TransactionsScreen />
    </Guard>
  );
}
