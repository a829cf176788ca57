import { isAtWork } from '@ttpm/domain/attendance/day';
import type { Day } from '@ttpm/domain/attendance/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { OwnClock } from '@/hooks/attendance/useClock';
import type { Taps } from '@/hooks/attendance/useTaps';
import { useFormat } from '@/hooks/ui/useFormat';
import { problemOf } from '@/services/api/ApiError';
import { RequestSheet } from './CorrectionSheets';

function TapError({ error }: { error: unknown }) {
  const { t } = useTranslation('attendance');
  const details = error ? problemOf(error).details : undefined;
  if (details?.next !== 'resume') return <ErrorNote error={error} />;
  return (
    <Note
      tone="danger"
      icon="alert-circle"
      label={t('clock.tapBackToWork', { time: details.time ?? '' })}
    />
  );
}

/** All that can follow a tap or ask for one: a refusal, a question, and a day that was left open. */
export function TapQuestions({ clock, taps }: { clock: OwnClock; taps: Taps }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const [forgotten, setForgotten] = useState<Day>();
  const { leftOpen, hasJustRunOver } = clock;
  const { send, error, question, dismiss } = taps;
  const openSince = leftOpen?.record?.checkIn;
  const openNote = openSince && t('clock.leftOpen', { time: format.dateTime(openSince) });
  const tapToConfirm = question === 'justLeft' ? 'checkIn' : 'checkOut';
  return (
    <>
      <TapError error={error} />
      {leftOpen && openNote && !hasJustRunOver && (
        <>
          <Note tone="warning" icon="alert-triangle" label={openNote} />
          <Button kind="tinted" label={t('clock.forgot')} onPress={() => setForgotten(leftOpen)} />
        </>
      )}
      {forgotten && <RequestSheet day={forgotten} onClose={() => setForgotten(undefined)} />}
      {question === 'forgot' && (
        <Sheet
          title={t('ask.forgot.title')}
          onClose={dismiss}
          footer={
            <>
              <Button label={t('ask.forgot.checkIn')} onPress={() => send('checkIn')} />
              {leftOpen && isAtWork(leftOpen) && (
                <Button
                  kind="tinted"
                  label={t('clock.checkOutNow')}
                  onPress={() => send('checkOut')}
                />
              )}
            </>
          }
        >
          <Text>{openNote}</Text>
          <Text tone="secondary">{t('ask.forgot.message')}</Text>
        </Sheet>
      )}
      {question && question !== 'forgot' && (
        <ConfirmSheet
          title={t(`ask.${question}.title`)}
          message={t(`ask.${question}.message`)}
          confirmLabel={t(`taps.${tapToConfirm}`)}
          onConfirm={() => send(tapToConfirm)}
          onClose={dismiss}
        />
      )}
    </>
  );
}
