import { useBooksAhead } from '@/hooks/books/useBooksAtHand';
import { useOwnAttendance } from '@/hooks/attendance/useClock';
import { useGridAhead } from '@/hooks/attendance/useDays';
import { usePeople } from '@/hooks/people/usePeople';
import { useTasksAhead } from '@/hooks/tasks/useTasksAhead';

/** Keeps what must work offline fetched and current, whichever page is open. */
export function CacheAhead() {
  usePeople();
  useBooksAhead();
  useOwnAttendance();
  useGridAhead();
  useTasksAhead();
  return null;
}
