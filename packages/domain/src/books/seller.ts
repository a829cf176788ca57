import { z } from 'zod';
import { text } from '../fields';
import { versioned } from './schemas';

/** What an organization's invoices say about it. Each has exactly one. */
export const sellerSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  address: z.string(),
  phone: z.string(),
  paymentDetails: z.string(),
  version: z.number(),
});
export type Seller = z.infer<typeof sellerSchema>;

/** The limit on lines keeps each of these to a part of one page. */
const fewLines = (length: number, most: number) =>
  text(length).refine((typed) => typed.split('\n').length <= most, `too_many_lines:${most}`);

export const sellerFields = z.object({
  address: fewLines(300, 6),
  /** Free text, since a business often has several numbers. */
  phone: fewLines(100, 3),
  paymentDetails: fewLines(600, 12),
});
export type SellerFields = z.infer<typeof sellerFields>;

export const sellerChanges = sellerFields.partial().extend(versioned.shape);
export type SellerChanges = z.infer<typeof sellerChanges>;
