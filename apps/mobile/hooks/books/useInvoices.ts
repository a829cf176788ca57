import { invoiceEffects } from '@ttpm/domain/books/edits';
import { checkPayment, priceLines } from '@ttpm/domain/books/invoices';
import type { Invoice, NewInvoice, NewPayment, Payment } from '@ttpm/domain/books/schemas';
import { hasEveryWord, invoiceText } from '@ttpm/domain/books/search';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection, FilterOf } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord } from '@/hooks/data/useRecord';
import { useRecords } from '@/hooks/data/useRecords';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

/** An invoice that the server has not numbered yet is the newest of all. */
const position = ({ sequence, id }: Invoice) => sequence || `~${id}`;

const invoices = {
  records: 'GET /invoices',
  one: 'GET /invoices/:id',
  scope: 'orgId',
  follows: ['books'],
  matches: (invoice, { status, search }) =>
    (!status || invoice.status === status) &&
    (!search || hasEveryWord(invoiceText(invoice), search)),
  order: (a, b) => compareText(position(b), position(a)),
  effects: invoiceEffects,
  offlineSource: { filter: {}, pageSize: 50 },
} satisfies Collection<'GET /invoices'>;

export type InvoiceFilter = FilterOf<'GET /invoices'>;

export const useInvoices = (filter: InvoiceFilter = {}) =>
  useRecords(invoices, filter, { enabled: useCan('manageBooks') });

export const useInvoice = (id: string) => useRecord(invoices, id);

type Entry = Omit<NewInvoice, 'id' | 'orgId'>;

/** An entry as the server will store it. Throws if its total can't be. */
const asStored = ({ lines, clientEmail = null, clientPhone = null, ...rest }: Entry) => ({
  ...rest,
  clientEmail,
  clientPhone,
  lines: priceLines(lines, rest.currency).lines,
});

/** Each resolves once the server has agreed or the edit waits in the queue, and throws a refusal. */
export function useInvoiceEdits() {
  const { t } = useTranslation('books');
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();

  type Action = 'save' | 'send' | 'void' | 'delete' | 'pay' | 'unpay';
  const label = (action: Action, { clientName }: Pick<Invoice, 'clientName'>) =>
    t(`invoices.edits.${action}`, { client: clientName });

  return {
    /** Resolves with the new invoice's id. */
    async create(entry: Entry): Promise<string> {
      const input = { ...asStored(entry), orgId, id: newId() };
      await submit({ kind: 'createInvoice', input, label: label('save', entry) });
      return input.id;
    },

    update(seen: Invoice, entry: Entry) {
      const input = { ...asStored(entry), id: seen.id };
      return submit({ kind: 'changeInvoice', input, seen, label: label('save', entry) });
    },

    /** Says what was seen, so that nobody locks lines that they have not. */
    send: (seen: Invoice) =>
      submit({ kind: 'sendInvoice', input: { id: seen.id }, seen, label: label('send', seen) }),

    void: (invoice: Invoice) =>
      submit({ kind: 'voidInvoice', input: { id: invoice.id }, label: label('void', invoice) }),

    delete: (seen: Invoice) =>
      submit({ kind: 'deleteInvoice', input: { id: seen.id }, seen, label: label('delete', seen) }),

    pay(invoice: Invoice, { amount, date, rateToBase }: NewPayment) {
      checkPayment(invoice, amount);
      return submit({
        kind: 'recordPayment',
        input: { invoiceId: invoice.id, id: newId(), amount, date, rateToBase },
        recordId: invoice.id,
        shown: { currency: invoice.currency },
        label: label('pay', invoice),
      });
    },

    unpay: (invoice: Invoice, { id }: Payment) =>
      submit({
        kind: 'removePayment',
        input: { invoiceId: invoice.id, id },
        recordId: invoice.id,
        label: label('unpay', invoice),
      }),
  };
}
