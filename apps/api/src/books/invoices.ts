import { randomUUID } from 'node:crypto';
import {
  checkDates,
  checkDraft,
  checkNotVoid,
  checkVoidable,
  invoiceNumber,
  priceLines,
  sameLines,
  stageOf,
} from '@ttpm/domain/books/invoices';
import type { Invoice, InvoiceChanges, LineInput, NewInvoice } from '@ttpm/domain/books/schemas';
import { invoiceText } from '@ttpm/domain/books/search';
import { checkCurrency } from '@ttpm/domain/books/transactions';
import type { Deleted } from '@ttpm/domain/fields';
import { roundMoney } from '@ttpm/domain/money/amounts';
import type { Sql } from '../database/database';
import { claimId } from '../database/ids';
import type { WriteContext } from '../http/context';
import { checkVersion } from '../http/errors';
import { readOrganization } from '../organizations/workspaces';
import { readInvoice } from './invoiceQueries';
import { unlinkInvoice } from './ledger';

interface Target {
  id: string;
  version?: number;
}

async function takeNumber(db: Sql, orgId: string) {
  const { invoicePrefix } = await readOrganization(db, orgId);
  const { last } = await db
    .insertInto('invoiceCounters')
    .values({ orgId, last: 1 })
    .onConflict((conflict) =>
      conflict
        .column('orgId')
        .doUpdateSet((row) => ({ last: row('invoiceCounters.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return { number: invoiceNumber(invoicePrefix, last), sequence: String(last).padStart(10, '0') };
}

async function replaceLines(db: Sql, invoiceId: string, lines: LineInput[]) {
  const rows = lines.map(({ description, qty, unitPrice }, position) => ({
    id: randomUUID(),
    invoiceId,
    position,
    description,
    qty: String(qty),
    unitPrice,
  }));
  await db.deleteFrom('invoiceLines').where('invoiceId', '=', invoiceId).execute();
  await db.insertInto('invoiceLines').values(rows).execute();
}

/** Stores an invoice's own fields as its next version, and reads it back. */
export async function saveInvoice(context: WriteContext, invoice: Invoice): Promise<Invoice> {
  const { id, status, lines, payments, version, ...fields } = invoice;
  await context.db
    .updateTable('invoices')
    .set({
      ...fields,
      stage: stageOf(invoice),
      searchedText: invoiceText(invoice),
      version: version + 1,
    })
    .where('id', '=', id)
    .execute();
  return readInvoice(context, id);
}

async function readAtVersion(context: WriteContext, { id, version }: Target) {
  const current = await readInvoice(context, id);
  checkVersion(current, version);
  return current;
}

export async function createInvoice(
  context: WriteContext,
  { lines: entered, ...input }: NewInvoice,
): Promise<Invoice> {
  const { db, actor } = context;
  checkCurrency(input.currency, actor.localCurrency);
  checkDates(input);
  const { lines, total } = priceLines(entered, input.currency);
  const id = await claimId(db, 'invoices', input.id);
  const invoice = { ...input, ...(await takeNumber(db, input.orgId)), id, total };
  await db
    .insertInto('invoices')
    .values({
      ...invoice,
      searchedText: invoiceText(invoice),
      stage: 'draft',
      paid: roundMoney('0', input.currency),
      version: 1,
    })
    .execute();
  await replaceLines(db, id, lines);
  return readInvoice(context, id);
}

export async function updateInvoice(
  context: WriteContext,
  { id, version, lines: entered, ...changes }: InvoiceChanges & Target,
): Promise<Invoice> {
  const current = await readAtVersion(context, { id, version });
  checkNotVoid(current);
  const next = { ...current, ...changes };
  checkCurrency(next.currency, context.actor.localCurrency);
  checkDates(next);
  const { lines, total } = priceLines(entered ?? current.lines, next.currency);
  if (next.currency !== current.currency || !sameLines(lines, current.lines)) {
    checkDraft(current);
    await replaceLines(context.db, id, lines);
  }
  return saveInvoice(context, { ...next, total, paid: roundMoney(next.paid, next.currency) });
}

export async function sendInvoice(context: WriteContext, target: Target): Promise<Invoice> {
  const current = await readAtVersion(context, target);
  checkDraft(current);
  return saveInvoice(context, { ...current, status: 'sent' });
}

export async function voidInvoice(context: WriteContext, target: Target): Promise<Invoice> {
  const current = await readAtVersion(context, target);
  checkVoidable(current);
  return saveInvoice(context, { ...current, status: 'void' });
}

export async function deleteInvoice(context: WriteContext, target: Target): Promise<Deleted> {
  checkDraft(await readAtVersion(context, target));
  await unlinkInvoice(context.db, target.id);
  await context.db.deleteFrom('invoices').where('id', '=', target.id).execute();
  return { id: target.id, deleted: true };
}
