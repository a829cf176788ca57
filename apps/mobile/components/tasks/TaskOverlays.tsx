import { lazy, Suspense, useEffect } from 'react';
import { stopAsking, useFinishing } from '@/stores/finishing';
import { DoneFlourish } from './DoneFlourish';

const FinishSheet = lazy(async () => ({ default: (await import('./FinishSheet')).FinishSheet }));

/** What finishing a task shows, over whichever page it was finished on. */
export function TaskOverlays() {
  const { taskId } = useFinishing();
  useEffect(() => stopAsking, []);
  return (
    <>
      <DoneFlourish />
      {taskId && (
        <Suspense>
          <FinishSheet key={taskId} taskId={taskId} onClose={stopAsking} />
        </Suspense>
      )}
    </>
  );
}
