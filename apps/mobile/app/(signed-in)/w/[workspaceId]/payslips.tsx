import { PayslipsScreen } from '@/components/payroll/PayslipsScreen';
import { Guard } from '@/components/ui/Screen';

export default function Payslips() {
  return (
    <Guard needs="ownRecords">
      <PayslipsScreen />
    </Guard>
  );
}
