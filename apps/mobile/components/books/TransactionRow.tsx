import type { Transaction } from '@ttpm/domain/books/schemas';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { kindTones } from './tones';

interface Props {
  transaction: Transaction;
  category: string | undefined;
  onOpen: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow(props: Props) {
  const { transaction, category, onOpen } = props;
  const { id, type, date, amount, currency, amountBase, note, invoiceNumber } = transaction;
  const { t } = useTranslation('books');
  const [format, money] = [useFormat(), useMoney()];
  return (
    <Card edge={kindTones[type]} onPress={() => onOpen(transaction)}>
      <Row spread wrap>
        <Text variant="cardTitle">{category}</Text>
        <Text variant="cardTitle" tone={kindTones[type]}>
          {money.show(amount, currency)}
        </Text>
      </Row>
      {note !== '' && <Text numberOfLines={2}>{note}</Text>}
      <Row spread wrap>
        <Text variant="caption" tone="secondary">
          {`${t(`values.type.${type}`)} · ${format.day(date)}`}
        </Text>
        {currency !== baseCurrency && (
          <Text variant="caption" tone="secondary">
            {money.show(amountBase, baseCurrency)}
          </Text>
        )}
      </Row>
      {invoiceNumber ? (
        <Row>
          <Badge icon="file-text" tone="link" label={invoiceNumber} />
        </Row>
      ) : null}
      <SyncMark recordId={id} />
    </Card>
  );
});
