import { useDeferredValue } from 'react';
import { useBooksAhead } from '@/hooks/books/useBooksAtHand';
import { useOwnAttendance } from '@/hooks/attendance/useClock';
import { useGridAhead } from '@/hooks/attendance/useDays';
import { usePeople } from '@/hooks/people/usePeople';
import { useTasksAhead } from '@/hooks/tasks/useTasksAhead';

function KeepFetched() {
  usePeople();
  useBooksAhead();
  useOwnAttendance();
  useGridAhead();
  useTasksAhead();
  return null;
}

/** Keeps what must work offline fetched and current, starting once the first page is drawn. */
export function CacheAhead() {
  return useDeferredValue(true, false) && <KeepFetched />;
}
