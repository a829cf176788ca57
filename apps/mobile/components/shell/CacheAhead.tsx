import { memo } from 'react';
import { AfterFirstDraw } from '@/components/ui/AfterFirstDraw';
import { useOwnAttendance } from '@/hooks/attendance/useClock';
import { useGridAhead } from '@/hooks/attendance/useDays';
import { useBooksAhead } from '@/hooks/books/useBooksAtHand';
import { usePeople } from '@/hooks/people/usePeople';
import { useRotaAhead } from '@/hooks/schedule/useRota';
import { useTasksAhead } from '@/hooks/tasks/useTasksAhead';

const prefetchHooks = [
  usePeople,
  useBooksAhead,
  useOwnAttendance,
  useGridAhead,
  useRotaAhead,
  useTasksAhead,
];

/** Each hook gets its own component, so that a change in one area does not rerun the others. */
const KeepFetched = memo(function KeepFetched({ useArea }: { useArea: () => unknown }) {
  useArea();
  return null;
});

/** Keeps what must work offline fetched and current, whichever page is open. */
export function CacheAhead() {
  return (
    <AfterFirstDraw>
      {prefetchHooks.map((useArea, index) => (
        <KeepFetched key={index} useArea={useArea} />
      ))}
    </AfterFirstDraw>
  );
}
