import type { InvoiceForm } from '@ttpm/domain/books/formSchemas';
import { totalOf } from '@ttpm/domain/books/invoices';
import { maxInvoiceLines, quantity } from '@ttpm/domain/books/schemas';
import { readAmount } from '@ttpm/domain/money/reading';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { AmountField } from '@/components/money/AmountField';
import { Button, IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { useMoney } from '@/hooks/money/useMoney';
import { useOncePerTap } from '@/hooks/ui/useOncePerTap';

type Values = z.input<InvoiceForm>;

export const blankLine = { description: '', qty: '1', unitPrice: '' };

/** Counts the lines that can be read so far. Apart from the fields, so that typing redraws only it. */
function RunningTotal({ currency }: { currency: string }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  const lines = useWatch<Values, 'lines'>({ name: 'lines' }).map(({ qty, unitPrice }) => ({
    qty: quantity.safeParse(qty).data ?? 0,
    unitPrice: readAmount(unitPrice, currency).value ?? '0',
  }));
  const total = money.show(totalOf(lines, currency), currency);
  return <Fact label={t('invoices.total')} tone="gold" value={total} />;
}

export function LineFields() {
  const { t } = useTranslation('books');
  const { control } = useFormContext<Values>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const currency = useWatch({ control, name: 'currency' });
  const once = useOncePerTap();
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Column key={id} gap="sm" role="group" aria-label={t('invoices.line', { number })}>
            <Hairline />
            <Row spread style={{ minHeight: size.target }}>
              <SectionLabel>{t('invoices.line', { number })}</SectionLabel>
              {fields.length > 1 && (
                <IconButton
                  icon="trash-2"
                  label={t('invoices.removeLine', { number })}
                  onPress={() => once(() => remove(index))}
                />
              )}
            </Row>
            <TextField
              control={control}
              name={`lines.${index}.description`}
              label={t('fields.description')}
            />
            <Row wrap>
              <TextField
                grow
                control={control}
                name={`lines.${index}.qty`}
                label={t('fields.qty')}
                inputMode="decimal"
              />
              <AmountField
                grow
                control={control}
                name={`lines.${index}.unitPrice`}
                label={t('fields.unitPrice')}
                currency={currency}
              />
            </Row>
          </Column>
        );
      })}
      {fields.length < maxInvoiceLines && (
        <Button
          kind="outlined"
          icon="plus"
          label={t('invoices.addLine')}
          onPress={() => once(() => append(blankLine))}
        />
      )}
      <RunningTotal currency={currency} />
    </>
  );
}
