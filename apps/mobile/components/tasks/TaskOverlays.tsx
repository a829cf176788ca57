import { lazy, Suspense, useEffect } from 'react';
import { AfterFirstDraw } from '@/components/ui/AfterFirstDraw';
import { stopAsking, useFinishing } from '@/stores/finishing';
import { DoneFlourish } from './DoneFlourish';

// Loaded after the first download, but ahead of need, since it must open offline.
const loadSheet = async () => ({ default: (await import('./FinishSheet')).FinishSheet });
const FinishSheet = lazy(loadSheet);

function LoadAhead() {
  useEffect(() => void loadSheet().catch(() => undefined), []);
  return null;
}

/** What finishing a task shows, over whichever page it was finished on. */
export function TaskOverlays() {
  const { taskId } = useFinishing();
  useEffect(() => stopAsking, []);
  return (
    <>
      <DoneFlourish />
      <AfterFirstDraw>
        <LoadAhead />
      </AfterFirstDraw>
      {taskId && (
        <Suspense>
          <FinishSheet key={taskId} taskId={taskId} onClose={stopAsking} />
        </Suspense>
      )}
    </>
  );
}
