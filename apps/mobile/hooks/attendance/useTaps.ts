import { clockFace, judgeOnDevice } from '@ttpm/domain/attendance/clock';
import { minutesBetween } from '@ttpm/domain/attendance/record';
import type { Tap } from '@ttpm/domain/attendance/schemas';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '@/hooks/data/useEdits';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useServerClock, type OwnClock } from './useClock';

/** A check-out this soon is probably a slip of the thumb, and the day cannot be started again. */
const tooSoonMinutes = 10;
const doubleTapMs = 600;

export type Question = 'forgot' | 'justLeft' | 'tooSoon' | 'noCheckIn';

/** Takes a tap: explains a blocked one, asks about a doubtful one, and queues the rest. */
export function useTaps({ person }: OwnClock) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();
  const isOnline = useIsOnline();
  const serverNow = useServerClock();
  const [error, setError] = useState<unknown>();
  const [question, setQuestion] = useState<Question>();
  const lastSentAt = useRef({ checkIn: -Infinity, checkOut: -Infinity });

  function send(kind: Tap['kind']) {
    setQuestion(undefined);
    if (performance.now() - lastSentAt.current[kind] < doubleTapMs) return;
    lastSentAt.current[kind] = performance.now();
    const label = t(`queued.${kind}`, { time: format.dateTime(serverNow()) });
    submit({ kind, input: { orgId }, label, recordId: 'clock' }).catch(setError);
  }

  function tap(kind: Tap['kind']) {
    const at = serverNow();
    const { day, leftOpen } = clockFace(person, at);
    const outcome = judgeOnDevice({ kind, at }, person);
    const refusal = 'refusal' in outcome ? outcome.refusal : undefined;
    const checkIn = day.record?.checkIn;
    setError(undefined);

    // A phone that is offline cannot know of a check-in made elsewhere.
    if (refusal?.code === 'not_checked_in' && !isOnline && !checkIn) setQuestion('noCheckIn');
    else if (refusal) setError(refusal);
    else if (kind === 'checkIn' && leftOpen) setQuestion('forgot');
    else if (kind === 'checkIn' && day.record?.checkOut) setQuestion('justLeft');
    else if (kind === 'checkOut' && checkIn && minutesBetween(checkIn, at) < tooSoonMinutes) {
      setQuestion('tooSoon');
    } else send(kind);
  }

  return { tap, send, error, question, dismiss: () => setQuestion(undefined) };
}
