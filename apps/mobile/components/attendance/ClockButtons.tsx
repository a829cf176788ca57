import { isAtWork } from '@ttpm/domain/attendance/day';
import type { TapKind } from '@ttpm/domain/attendance/schemas';
import { undoWithinMs } from '@ttpm/domain/attendance/tapping';
import { later } from '@ttpm/domain/attendance/times';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { KioskOnlyNote } from '@/components/kiosks/KioskOnlyNote';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useServerNow, type OwnClock } from '@/hooks/attendance/useClock';
import { useTaps, type Taps } from '@/hooks/attendance/useTaps';
import { TapQuestions } from './TapQuestions';

type Look = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'kind' | 'tone'>;

function useTapLook(kind: TapKind, { nextTaps, stance, leftOpen, hasJustRunOver }: OwnClock): Look {
  const { t } = useTranslation('attendance');
  const label = t(`taps.${kind}`);
  const usual = { kind: kind === nextTaps[0] ? 'gold' : 'outlined', tone: 'text' } as const;
  switch (kind) {
    case 'checkIn':
      return { ...usual, label, icon: 'log-in' };
    case 'checkOut': {
      const looksForgotten = leftOpen && isAtWork(leftOpen) && !hasJustRunOver;
      return { ...usual, label: looksForgotten ? t('clock.checkOutNow') : label, icon: 'log-out' };
    }
    case 'lunch':
      return { label, icon: 'sun', kind: 'tinted', tone: 'lunch' };
    case 'short':
      return { label, icon: 'coffee', kind: 'tinted', tone: 'leave' };
    case 'resume': {
      const isOnBreak = stance === 'lunch' || stance === 'short';
      return {
        label: isOnBreak ? t(`clock.end.${stance}`) : label,
        icon: 'play',
        kind: 'tinted',
        tone: 'good',
      };
    }
  }
}

interface ButtonProps {
  clock: OwnClock;
  taps: Taps;
}

export function TapButton({
  kind,
  clock,
  taps,
  ...size
}: ButtonProps & { kind: TapKind; large?: boolean; grow?: boolean }) {
  return <Button {...useTapLook(kind, clock)} {...size} onPress={() => taps.tap(kind)} />;
}

/** Shows for as long as going back to work leaves no gap. */
function UndoButton({ leftAt, taps }: { leftAt: string; taps: Taps }) {
  const { t } = useTranslation('attendance');
  if (useServerNow(5000) >= later(leftAt, undoWithinMs - 5000)) return null;
  return (
    <Button
      kind="plain"
      icon="rotate-ccw"
      label={t('clock.undo')}
      onPress={() => taps.tap('resume')}
    />
  );
}

const isInOrOut = (kind: TapKind) => kind === 'checkIn' || kind === 'checkOut';

interface Props {
  clock: OwnClock;
  /** Shows only what can be tapped. Otherwise Check in and Check out both show, and say why not. */
  onlyNext?: boolean;
}

export function ClockButtons({ clock, onlyNext }: Props) {
  const taps = useTaps(clock);
  const { nextTaps, times } = clock;
  const inOrOut: TapKind[] = onlyNext ? nextTaps.filter(isInOrOut) : ['checkIn', 'checkOut'];
  const others = nextTaps.filter((kind) => !isInOrOut(kind));
  if (clock.kioskOnly) {
    return (
      <>
        <KioskOnlyNote />
        <TapQuestions clock={clock} taps={taps} />
      </>
    );
  }
  const rows = nextTaps[0] === 'resume' ? [others, inOrOut] : [inOrOut, others];
  return (
    <>
      {rows
        .filter((kinds) => kinds.length > 0)
        .map((kinds, index) => (
          <Row wrap key={kinds.join()}>
            {kinds.map((kind) => (
              <TapButton
                grow
                key={kind}
                kind={kind}
                clock={clock}
                taps={taps}
                large={index === 0}
              />
            ))}
          </Row>
        ))}
      {times.checkOut && nextTaps.includes('resume') && (
        <UndoButton leftAt={times.checkOut} taps={taps} />
      )}
      <TapQuestions clock={clock} taps={taps} />
    </>
  );
}
