import {
  checkPayment,
  priceLines,
  sameLines,
  stageOf,
  statusOn,
  withPayments,
} from '@ttpm/domain/books/invoices';
import type {
  Invoice,
  InvoiceStatus,
  NewInvoice,
  NewPayment,
  Payment,
} from '@ttpm/domain/books/schemas';
import { valueOf } from '@ttpm/domain/books/transactions';
import { roundMoney } from '@ttpm/domain/money/amounts';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecord, useRecords } from '@/hooks/data/useRecords';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

/** An invoice that the server has not numbered yet is the newest of all. */
const position = ({ sequence, id }: Invoice) => sequence || `~${id}`;

export const invoices: Collection<Invoice, { status?: InvoiceStatus }> = {
  path: '/invoices',
  scope: 'orgId',
  areas: ['books'],
  follows: ['books'],
  matches: (invoice, { status }) => !status || invoice.status === status,
  compare: (a, b) => compareText(position(b), position(a)),
  compares: [
    'clientName',
    'clientEmail',
    'clientPhone',
    'currency',
    'issueDate',
    'dueDate',
    'lines',
  ],
  offlineSource: { filter: {}, pageSize: 50 },
};

export const useInvoices = (status?: InvoiceStatus) =>
  useRecords(invoices, { status }, { enabled: useCan('manageBooks') });

export const useInvoice = (id: string) => useRecord(invoices, id);

const edits = editsTo(invoices);

type Entry = Omit<NewInvoice, 'id' | 'orgId'>;

/** What an entry looks like as an invoice, until the server has given its lines their ids. */
function readEntry({ lines: typed, clientEmail = null, clientPhone = null, ...rest }: Entry) {
  const { lines, total } = priceLines(typed, rest.currency);
  const shownLines = lines.map((line) => ({ ...line, id: newId(), invoiceId: '' }));
  return { fields: { ...rest, clientEmail, clientPhone }, lines, shownLines, total };
}

/** Each resolves once the server has agreed or the edit waits in the queue, and throws a refusal. */
export function useInvoiceEdits() {
  const { t } = useTranslation('books');
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();
  const { today } = useFormat();

  const statusOf = (invoice: Invoice) => statusOn(today(), stageOf(invoice), invoice.dueDate);
  const label = (action: 'save' | 'send' | 'void' | 'delete' | 'pay' | 'unpay', client: string) =>
    t(`invoices.edits.${action}`, { client });

  function paymentChanges(seen: Invoice, payments: Payment[]) {
    const next = withPayments(seen, payments);
    return { payments, paid: next.paid, status: statusOf(next) };
  }

  return {
    /** Resolves with the new invoice's id. */
    async create(entry: Entry): Promise<string> {
      const { fields, lines, shownLines, total } = readEntry(entry);
      const edit = edits.create(
        label('save', entry.clientName),
        { ...fields, orgId, lines },
        {
          ...fields,
          orgId,
          number: '',
          sequence: '',
          status: 'draft',
          total,
          paid: roundMoney('0', entry.currency),
          lines: shownLines,
          payments: [],
        },
      );
      await submit(edit);
      return edit.recordId;
    },

    update(seen: Invoice, entry: Entry) {
      const { fields, lines, shownLines, total } = readEntry(entry);
      const changed = { ...fields, lines: sameLines(lines, seen.lines) ? undefined : shownLines };
      const status = statusOf({ ...seen, ...fields });
      return submit(
        edits.update(label('save', entry.clientName), seen, changed, { total, status }),
      );
    },

    /** Sends the version along, so that nobody locks lines that they have not seen. */
    send(seen: Invoice) {
      const changes = { status: statusOf({ ...seen, status: 'sent' }) };
      const body = { version: seen.version };
      return submit(edits.act(label('send', seen.clientName), seen, 'send', changes, body));
    },

    void: (seen: Invoice) =>
      submit(edits.act(label('void', seen.clientName), seen, 'void', { status: 'void' })),

    delete: (seen: Invoice) => submit(edits.remove(label('delete', seen.clientName), seen)),

    pay(seen: Invoice, { amount, date, rateToBase }: NewPayment) {
      checkPayment(seen, amount);
      const body = { id: newId(), amount, date, rateToBase };
      const payment = { ...body, ...valueOf(amount, seen.currency, rateToBase) };
      const changes = paymentChanges(seen, [...seen.payments, payment]);
      return submit(edits.act(label('pay', seen.clientName), seen, 'payments', changes, body));
    },

    unpay(seen: Invoice, { id }: Payment) {
      const kept = seen.payments.filter((payment) => payment.id !== id);
      const changes = paymentChanges(seen, kept);
      const edit = edits.act(label('unpay', seen.clientName), seen, `payments/${id}`, changes);
      return submit({ ...edit, method: 'DELETE', body: undefined });
    },
  };
}
