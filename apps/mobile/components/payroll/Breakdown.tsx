import type { Payslip } from '@ttpm/domain/payroll/schemas';
import { Fact } from '@/components/ui/Card';
import { Column, Hairline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { hoursInWords, partsOf, useWording } from './explain';

export function Breakdown({ line }: { line: Payslip }) {
  const wording = useWording();
  const { t, money } = wording;
  const hours = hoursInWords(line, wording);
  return (
    <Column gap="sm">
      {partsOf(line, wording).map(({ key, label, amount, reasons, isEdited }) => (
        <Column key={key} gap="none">
          <Fact label={label} value={amount} tone={isEdited ? 'warning' : undefined} />
          {reasons.map((reason) => (
            <Text key={reason} variant="caption" tone="secondary">
              {reason}
            </Text>
          ))}
        </Column>
      ))}
      <Hairline />
      <Fact label={t('net')} value={money.show(line.net, line.currency)} tone="gold" />
      {line.note !== '' && <Text>{t('noteOnLine', { note: line.note })}</Text>}
      {hours !== '' && (
        <Text variant="caption" tone="secondary">
          {hours}
        </Text>
      )}
    </Column>
  );
}
