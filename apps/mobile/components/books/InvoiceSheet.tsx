import { invoiceDateDoubts } from '@ttpm/domain/books/doubts';
import { invoiceForm, type InvoiceForm } from '@ttpm/domain/books/formSchemas';
import { typedQuantity, type Invoice } from '@ttpm/domain/books/schemas';
import { addDays } from '@ttpm/domain/calendar';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, SegmentsField, TextField } from '@/components/forms/Fields';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useInvoiceEdits } from '@/hooks/books/useInvoices';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DoubtingSheet } from './DoubtingSheet';
import { resolverBy, useCurrencyOptions } from './forms';
import { blankLine, LineFields } from './LineFields';

const usualDaysToPay = 30;

const resolver = resolverBy(({ currency, issueDate }: z.input<InvoiceForm>) =>
  invoiceForm(currency, issueDate),
);

interface Props {
  /** Left out for a new invoice. */
  seen?: Invoice;
  onCreated?: (id: string) => void;
  onClose: () => void;
}

export function InvoiceSheet({ seen, onCreated, onClose }: Props) {
  const { t } = useTranslation('books');
  const { localCurrency } = useWorkspace();
  const today = useFormat().today();
  const currencies = useCurrencyOptions();
  const edits = useInvoiceEdits();
  const form = useForm({
    resolver,
    defaultValues: {
      clientName: seen?.clientName ?? '',
      clientEmail: seen?.clientEmail ?? '',
      clientPhone: seen?.clientPhone ?? '',
      currency: seen?.currency ?? localCurrency,
      issueDate: seen?.issueDate ?? today,
      dueDate: seen?.dueDate ?? addDays(today, usualDaysToPay),
      lines: seen?.lines.map(({ description, qty, unitPrice }) => ({
        description,
        qty: typedQuantity(qty),
        unitPrice,
      })) ?? [blankLine],
    },
  });
  const { control } = form;
  const issueDate = useWatch({ control, name: 'issueDate' });

  return (
    <DoubtingSheet
      title={t(seen ? 'invoices.edit' : 'invoices.new')}
      form={form}
      doubtsOf={(dates) => invoiceDateDoubts(dates, today, seen)}
      onSubmit={(entry) => (seen ? edits.update(seen, entry) : edits.create(entry).then(onCreated))}
      onClose={onClose}
    >
      <TextField control={control} name="clientName" label={t('fields.clientName')} />
      <TextField
        control={control}
        name="clientEmail"
        label={t('fields.clientEmail')}
        inputMode="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="clientPhone"
        label={t('fields.clientPhone')}
        inputMode="tel"
      />
      <Row wrap>
        <DateField grow control={control} name="issueDate" label={t('fields.issueDate')} />
        <DateField
          grow
          control={control}
          name="dueDate"
          label={t('fields.dueDate')}
          min={issueDate}
        />
      </Row>
      {seen && seen.status !== 'draft' ? (
        <Note icon="lock" label={t('errors.invoice_sent')} />
      ) : (
        <FormProvider {...form}>
          <SegmentsField
            control={control}
            name="currency"
            label={t('fields.currency')}
            options={currencies}
          />
          <LineFields />
        </FormProvider>
      )}
    </DoubtingSheet>
  );
}
