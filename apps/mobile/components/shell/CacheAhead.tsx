import { useBooksAhead } from '@/hooks/books/useBooksAtHand';
import { usePeople } from '@/hooks/people/usePeople';

/** Keeps what must work offline fetched and current, whichever page is open. */
export function CacheAhead() {
  usePeople();
  useBooksAhead();
  return null;
}
