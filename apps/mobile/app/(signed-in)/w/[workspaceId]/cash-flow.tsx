import { CashFlowScreen } from '@/components/books/CashFlowScreen';
import { Guard } from '@/components/ui/Screen';

export default function CashFlow() {
  return (
    <Guard needs="manageBooks">
      <CashFlowScreen />
    </Guard>
  );
}
