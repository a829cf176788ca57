import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useUnbookedWages, type WagesMonth } from '@/hooks/books/useWages';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { WagesSheet } from './WagesSheet';

/** The months that HR has sent. A wide screen has one button, for the latest of them. */
export function WagesToBook() {
  const { t } = useTranslation('books');
  const [format, money, isWide] = [useFormat(), useMoney(), useIsWide()];
  const months = useUnbookedWages();
  const [opened, setOpened] = useState<WagesMonth>();
  const latest = months.at(-1);
  const titleOf = ({ month }: WagesMonth) => t('wages.title', { month: format.month(month) });
  const renderButton = (wages: WagesMonth, label: string) => (
    <Button
      kind="gold"
      label={label}
      name={`${label}: ${titleOf(wages)}`}
      onPress={() => setOpened(wages)}
    />
  );
  return (
    <>
      {isWide ? (
        latest && renderButton(latest, t('wages.bookWages'))
      ) : (
        <Rows>
          {months.map((wages) => (
            <ListRow
              key={wages.month}
              title={titleOf(wages)}
              caption={wages.totals.map((one) => money.show(one.amount, one.currency)).join(' · ')}
              action={renderButton(wages, t('wages.book'))}
            />
          ))}
        </Rows>
      )}
      {opened && <WagesSheet {...opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
