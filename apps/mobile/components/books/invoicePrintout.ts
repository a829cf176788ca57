import { balanceOf, lineAmount } from '@ttpm/domain/books/invoices';
import type { Invoice, InvoiceStatus } from '@ttpm/domain/books/schemas';
import type { Seller } from '@ttpm/domain/books/seller';
import { formatAmount, formatExact, groupDigits } from '@ttpm/domain/money/format';
import type { Wording } from '@/hooks/files/wording';
import type { Printout } from '@/services/print/printout';

const stampTones: Partial<Record<InvoiceStatus, 'secondary' | 'good' | 'danger'>> = {
  draft: 'secondary',
  paid: 'good',
  void: 'danger',
};

const lines = (...texts: (string | null | undefined)[]) => texts.filter(Boolean).join('\n');

export function invoicePrintout(
  invoice: Invoice,
  seller: Partial<Seller> & { name: string },
  wording: Wording,
): Printout {
  const { money, fullDate } = wording;
  const t = wording.textsOf('books');
  const { number, status, currency } = invoice;
  const contact = lines(seller.address, seller.phone);
  const tone = stampTones[status];
  return {
    name: number,
    from: seller.name,
    title: t('fields.invoiceId'),
    subtitle: number,
    stamp: tone && { tone, text: t(`invoices.status.${status}`) },
    parties: [
      ...(contact ? [{ label: t('seller.from'), text: contact }] : []),
      {
        label: t('invoices.billTo'),
        name: invoice.clientName,
        text: lines(invoice.clientEmail, invoice.clientPhone),
      },
    ],
    facts: [
      { label: t('fields.issueDate'), value: fullDate(invoice.issueDate) },
      { label: t('fields.dueDate'), value: fullDate(invoice.dueDate) },
      { label: t('fields.currency'), value: money.currency(currency) },
    ],
    table: {
      columns: [
        { title: t('fields.description'), share: 48 },
        { title: t('fields.qty'), share: 14, align: 'end' },
        { title: t('fields.unitPrice'), share: 18, align: 'end' },
        { title: t('fields.amount'), share: 20, align: 'end' },
      ],
      rows: invoice.lines.map((line) => [
        line.description,
        groupDigits(String(line.qty)),
        formatAmount(line.unitPrice, currency),
        formatExact(lineAmount(line), currency),
      ]),
    },
    totals: [
      { label: t('invoices.total'), value: money.show(invoice.total, currency) },
      { label: t('invoices.paid'), value: money.show(invoice.paid, currency) },
      {
        label: t('invoices.balance'),
        value: money.show(balanceOf(invoice), currency),
        strong: true,
      },
    ],
    notes: seller.paymentDetails
      ? [{ label: t('fields.paymentDetails'), text: seller.paymentDetails }]
      : [],
  };
}
