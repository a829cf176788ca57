import type { ImportedPerson } from '@ttpm/domain/people/staffImport';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useMoney } from '@/hooks/money/useMoney';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';

/** Shows every field in full, since this is where a misreading is caught. */
export function PreviewRow({ person, onSkip }: { person: ImportedPerson; onSkip: () => void }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const money = useMoney();
  const { row, name, email, phone, hireDate, baseSalary, leaveBalances, listedAs } = person;
  const facts = [
    person.jobTitle,
    baseSalary ? money.show(baseSalary, person.salaryCurrency) : t('import.noSalary'),
    hireDate && format.date(hireDate),
    phone && leftToRight(phone),
    email && leftToRight(email),
    leaveBalances.vacation > 0 && `${t('import.holds.vacationDays')}: ${leaveBalances.vacation}`,
    leaveBalances.sick > 0 && `${t('import.holds.sickDays')}: ${leaveBalances.sick}`,
  ];
  return (
    <Row style={{ padding: space.sm, paddingStart: space.md }}>
      <Column gap="none" grow>
        <Text variant="strong">{name || t('import.row', { row })}</Text>
        <Row wrap gap="none" style={{ columnGap: space.md }}>
          {listedAs ? (
            <Badge
              label={
                listedAs === name ? t('import.listed') : t('import.listedAs', { name: listedAs })
              }
            />
          ) : (
            facts.filter(Boolean).map((fact, at) => (
              <Text key={at} variant="caption" tone="secondary">
                {fact}
              </Text>
            ))
          )}
        </Row>
      </Column>
      {!listedAs && (
        <IconButton icon="x" label={t('import.leavePersonOut', { name })} onPress={onSkip} />
      )}
    </Row>
  );
}
