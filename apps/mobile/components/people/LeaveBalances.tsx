import type { Employee } from '@ttpm/domain/people/schemas';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';

export function LeaveBalances({ leaveBalances }: Pick<Employee, 'leaveBalances'>) {
  const { t } = useTranslation('people');
  return (
    <Row wrap gap="md">
      <Figure label={t('vacationDays')} value={leaveBalances.vacation} />
      <Figure label={t('sickDays')} value={leaveBalances.sick} />
    </Row>
  );
}
