import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { Text } from '@/components/ui/Text';
import { useOwnPayslips } from '@/hooks/payroll/usePayroll';
import { useFormat } from '@/hooks/ui/useFormat';
import { Breakdown } from './Breakdown';
import { SharePayslip } from './SharePayslip';

export function PayslipsScreen() {
  const { t } = useTranslation(['payroll', 'common']);
  const format = useFormat();
  return (
    <RecordList
      title={t('common:destinations.payslips')}
      list={useOwnPayslips()}
      empty={{ icon: 'credit-card', message: t('noPayslips') }}
      renderItem={(line) => (
        <Card>
          <Text variant="cardTitle">{format.month(line.month)}</Text>
          <Breakdown line={line} />
          <SharePayslip line={line} />
        </Card>
      )}
    />
  );
}
