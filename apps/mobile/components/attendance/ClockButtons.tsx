import type { Day, Tap } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { OwnClock } from '@/hooks/attendance/useClock';
import { useTaps } from '@/hooks/attendance/useTaps';
import { useFormat } from '@/hooks/ui/useFormat';

const icons = { checkIn: 'log-in', checkOut: 'log-out' } as const;

interface Props {
  clock: OwnClock;
  /** Shows only the next action. Otherwise both buttons show, with the reason if one is blocked. */
  onlyNext?: boolean;
  onForgot: (day: Day) => void;
}

export function ClockButtons({ clock, onlyNext, onForgot }: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { tap, send, error, question, dismiss } = useTaps(clock);
  const { leftOpen, isOvertime, nextTap } = clock;
  const isStillRunning = leftOpen?.state === 'working';
  const openSince = leftOpen?.record?.checkIn;
  const openNote = openSince && t('clock.leftOpen', { time: format.dateTime(openSince) });
  const tapToConfirm = question === 'justLeft' ? 'checkIn' : 'checkOut';

  const tapButton = (kind: Tap['kind']) => (
    <Button
      key={kind}
      grow
      large={!onlyNext}
      kind={kind === nextTap ? 'gold' : 'outlined'}
      tone="text"
      icon={icons[kind]}
      label={t(
        kind === 'checkOut' && isStillRunning && !isOvertime
          ? 'clock.checkOutNow'
          : `clock.${kind}`,
      )}
      onPress={() => tap(kind)}
    />
  );

  return (
    <>
      {onlyNext ? (
        nextTap && <Row>{tapButton(nextTap)}</Row>
      ) : (
        <Row wrap gap="md">
          {[tapButton('checkIn'), tapButton('checkOut')]}
        </Row>
      )}
      <ErrorNote error={error} />
      {leftOpen && openNote && !isOvertime && (
        <>
          <Note tone="warning" icon="alert-triangle" label={openNote} />
          <Button kind="tinted" label={t('clock.forgot')} onPress={() => onForgot(leftOpen)} />
        </>
      )}

      {question === 'forgot' && (
        <Sheet
          title={t('ask.forgot.title')}
          onClose={dismiss}
          footer={
            <>
              <Button label={t('ask.forgot.checkIn')} onPress={() => send('checkIn')} />
              {isStillRunning && (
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
          confirmLabel={t(`clock.${tapToConfirm}`)}
          onConfirm={() => send(tapToConfirm)}
          onClose={dismiss}
        />
      )}
    </>
  );
}
