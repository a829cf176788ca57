import Big from 'big.js';
import { amountIn, roundMoney, sumMoney } from '../money/amounts';
import { formatMoney } from '../money/format';
import { positive, readAmount } from '../money/reading';
import { Refusal } from '../refusal';
import type { Invoice, InvoiceStatus, LineInput, Payment } from './schemas';

const maxPayments = 200;

/** An invoice's status with the calendar left out, which is what is stored. */
export type Stage = Exclude<InvoiceStatus, 'overdue'>;

export const unsettledStages = ['sent', 'partially_paid'] as const satisfies Stage[];

export function isUnsettled(status: InvoiceStatus): boolean {
  return status === 'overdue' || unsettledStages.some((stage) => stage === status);
}

export function stageOf({
  status,
  paid,
  total,
}: Pick<Invoice, 'status' | 'paid' | 'total'>): Stage {
  if (status === 'void' || status === 'draft') return status;
  if (new Big(paid).gte(total)) return 'paid';
  return new Big(paid).gt(0) ? 'partially_paid' : 'sent';
}

/** Overdue starts the day after the due date, in the organization's zone. */
export function statusOn(today: string, stage: Stage, dueDate: string): InvoiceStatus {
  return isUnsettled(stage) && dueDate < today ? 'overdue' : stage;
}

type Priced = Pick<LineInput, 'qty' | 'unitPrice'>;

/** Exact, since only the total is rounded. */
export const lineAmount = ({ qty, unitPrice }: Priced) => new Big(unitPrice).times(qty).toFixed();

export const totalOf = (lines: Priced[], currency: string) =>
  sumMoney(lines.map(lineAmount), currency);

export function balanceOf(invoice: Pick<Invoice, 'total' | 'paid' | 'currency' | 'status'>) {
  const owed = invoice.status === 'void' ? '0' : new Big(invoice.total).minus(invoice.paid);
  return roundMoney(owed, invoice.currency);
}

/** Whether a total can be paid in one go: more than nothing, and within an amount's limit. */
const isPayable = (total: string) => positive(readAmount(total)).problem === undefined;

/** Lines with their prices as stored, and their total. */
export function priceLines<Line extends Priced>(lines: Line[], currency: string) {
  const total = totalOf(lines, currency);
  if (!isPayable(total)) {
    throw new Refusal('total_out_of_range', 'The total must be above zero and within 15 digits.');
  }
  return {
    total,
    lines: lines.map((line) => ({ ...line, unitPrice: amountIn(line.unitPrice, currency) })),
  };
}

export function sameLines(first: LineInput[], second: LineInput[]): boolean {
  const wording = (lines: LineInput[]) =>
    JSON.stringify(lines.map(({ description, qty, unitPrice }) => [description, qty, unitPrice]));
  return wording(first) === wording(second);
}

export function checkDates({ issueDate, dueDate }: Pick<Invoice, 'issueDate' | 'dueDate'>): void {
  if (dueDate >= issueDate) return;
  throw new Refusal('due_before_issue', 'The due date is before the issue date.');
}

export function checkNotVoid({ status }: Invoice): void {
  if (status === 'void') throw new Refusal('invoice_void', 'This invoice is void.');
}

export function checkDraft(invoice: Invoice): void {
  checkNotVoid(invoice);
  if (invoice.status === 'draft') return;
  throw new Refusal('invoice_sent', 'This invoice was already sent, so its lines are locked.');
}

export function checkVoidable(invoice: Invoice): void {
  checkNotVoid(invoice);
  if (invoice.payments.length === 0) return;
  throw new Refusal('invoice_has_payments', 'Remove the payments before voiding this invoice.');
}

export function checkPayment(invoice: Invoice, amount: string): void {
  checkNotVoid(invoice);
  if (invoice.status === 'draft') {
    throw new Refusal('invoice_not_sent', 'Mark the invoice as sent before recording a payment.');
  }
  if (new Big(amount).gt(balanceOf(invoice))) {
    const balance = formatMoney(balanceOf(invoice), invoice.currency);
    throw new Refusal('more_than_balance', `Only ${balance} is left to pay.`, { balance });
  }
  if (invoice.payments.length >= maxPayments) {
    throw new Refusal('too_many_payments', `An invoice takes at most ${maxPayments} payments.`, {
      most: maxPayments,
    });
  }
}

/** `paid` is always summed afresh from the payments, so the two cannot drift apart. */
export function withPayments(invoice: Invoice, payments: Payment[]): Invoice {
  const amounts = payments.map(({ amount }) => amount);
  const paid = sumMoney(amounts, invoice.currency);
  return { ...invoice, payments, paid, status: stageOf({ ...invoice, paid }) };
}

export function invoiceNumber(prefix: string, sequence: number): string {
  return prefix + String(sequence).padStart(4, '0');
}
