import type { Payslip } from '@ttpm/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '@/components/files/PdfButton';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { payslipPrintout } from './printouts';

export function SharePayslip({ line }: { line: Payslip }) {
  const { t } = useTranslation('payroll');
  const { name } = useWorkspace();
  return (
    <PdfButton
      label={t('print.sharePayslip')}
      print={(language) => payslipPrintout(line, name, language)}
    />
  );
}
