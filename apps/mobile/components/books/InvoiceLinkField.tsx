import type { TransactionForm } from '@ttpm/domain/books/formSchemas';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Picked } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { PickerSheet } from '@/components/ui/Pickers';
import type { LoadedList } from '@/hooks/data/useRecords';

interface Props {
  invoices: LoadedList<Invoice>;
  /** Names a linked invoice that is older than those loaded. */
  linkedNumber: string | null | undefined;
}

export function InvoiceLinkField({ invoices, linkedNumber }: Props) {
  const { t } = useTranslation('books');
  const { control } = useFormContext<z.input<TransactionForm>>();
  const { field } = useController({ control, name: 'invoiceId' });
  const label = t('fields.invoiceId');
  const options = (invoices.data ?? []).map(({ id, number, clientName }) => ({
    value: id,
    label: `${number || t('invoices.unnumbered')} · ${clientName}`,
  }));
  const chosen = options.find(({ value }) => value === field.value)?.label ?? linkedNumber;
  const older = invoices.hasMore && (
    <Button
      kind="plain"
      label={t('transactions.olderInvoices')}
      onPress={() => invoices.loadMore?.()}
    />
  );
  return (
    <Picked
      label={label}
      hint={t('transactions.linkHint')}
      icon="chevron-down"
      shown={(field.value && chosen) || undefined}
      onClear={() => field.onChange(null)}
      renderSheet={(close) => (
        <PickerSheet
          title={label}
          value={field.value}
          options={options}
          footer={older}
          onPick={field.onChange}
          onClose={close}
        />
      )}
    />
  );
}
