import { clockFace, judgeOnDevice } from '@ttpm/domain/attendance/clock';
import { editOfTap } from '@ttpm/domain/attendance/edits';
import type { TapKind } from '@ttpm/domain/attendance/schemas';
import { minutesBetween } from '@ttpm/domain/attendance/times';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '@/hooks/data/useEdits';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useServerClock, type OwnClock } from './useClock';

/** A check-out this soon is probably a slip of the thumb. */
const tooSoonMinutes = 10;

export type Question = 'forgot' | 'justLeft' | 'tooSoon' | 'noCheckIn';

function questionBefore(
  kind: TapKind,
  { times, leftOpen, nextTaps }: ReturnType<typeof clockFace>,
  at: string,
): Question | undefined {
  switch (kind) {
    case 'checkIn':
      if (leftOpen) return 'forgot';
      return nextTaps.includes('checkIn') ? undefined : 'justLeft';
    case 'checkOut':
      return times.checkIn && minutesBetween(times.checkIn, at) < tooSoonMinutes
        ? 'tooSoon'
        : undefined;
    case 'lunch':
    case 'short':
    case 'resume':
      return undefined;
  }
}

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

  function send(kind: TapKind) {
    setQuestion(undefined);
    const label = t('queued.tap', { tap: t(`taps.${kind}`), time: format.dateTime(serverNow()) });
    submit({ ...editOfTap(kind, orgId), label, recordId: 'clock' }).catch(setError);
  }

  function tap(kind: TapKind) {
    const at = serverNow();
    const face = clockFace(person, at);
    const outcome = judgeOnDevice({ kind, at }, person);
    setError(undefined);
    if ('refusal' in outcome) {
      // A phone that is offline cannot know of a check-in made elsewhere.
      const mayBeIn = !isOnline && !face.times.checkIn && kind === 'checkOut';
      if (mayBeIn && outcome.refusal.code === 'not_checked_in') setQuestion('noCheckIn');
      else setError(outcome.refusal);
      return;
    }
    const asked = questionBefore(kind, face, at);
    if (asked) setQuestion(asked);
    else send(kind);
  }

  return { tap, send, error, question, dismiss: () => setQuestion(undefined) };
}

export type Taps = ReturnType<typeof useTaps>;
