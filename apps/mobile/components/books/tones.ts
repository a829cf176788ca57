import type { InvoiceStatus, Kind } from '@ttpm/domain/books/schemas';
import type { Tone } from '@/constants/theme';

export const kindTones: Record<Kind, Tone> = { income: 'good', expense: 'danger' };

export const statusTones: Record<InvoiceStatus, Tone> = {
  draft: 'secondary',
  sent: 'link',
  partially_paid: 'warning',
  overdue: 'danger',
  paid: 'good',
  void: 'secondary',
};
