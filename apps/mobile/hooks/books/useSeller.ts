import { sellerEffects } from '@ttpm/domain/books/edits';
import type { Seller, SellerFields } from '@ttpm/domain/books/seller';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import type { Loaded } from '@/hooks/data/useServer';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import type { Edit } from '@/services/queue/command';

const sellers: Collection<'GET /sellers'> = {
  records: 'GET /sellers',
  scope: 'orgId',
  follows: ['books'],
  order: () => 0,
  effects: sellerEffects,
};

/** The address, phone and payment details that go on the organization's invoices. */
export function useSeller(): Loaded<Seller> {
  const { data, error, refetch } = useRecords(sellers, {}, { enabled: useCan('manageBooks') });
  return { data: data?.[0], error, refetch };
}

export function changeSeller(label: string, seen: Seller, fields: SellerFields): Edit {
  return { kind: 'changeSeller', input: { ...fields, id: seen.id }, seen, label };
}
