import { PayrollScreen } from '@/components/payroll/PayrollScreen';
import { Guard } from '@/components/ui/Screen';

export default function Payroll() {
  return (
    <Guard needs="managePay">
      <PayrollScreen />
    </Guard>
  );
}
