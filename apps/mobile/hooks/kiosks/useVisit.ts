import type { TapKind } from '@ttpm/domain/attendance/schemas';
import { statusAt, tapsToOffer } from '@ttpm/domain/kiosks/offline';
import type { KioskPerson, KioskStatus } from '@ttpm/domain/kiosks/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { useRef, useState } from 'react';
import { problemOf } from '@/services/api/ApiError';
import { newId } from '@/services/device/ids';
import type { OpenKiosk } from '@/services/kiosks/openKiosk';
import { useKiosk } from '@/stores/kiosk';

/** Why a tap will wait for a manager. */
type Unproved = 'offline' | 'noPin' | 'skipped';

export interface ActionStep {
  name: 'action';
  status: KioskStatus;
  unproved?: Unproved;
  isPinChanged?: boolean;
}

export interface ReceiptStep {
  name: 'receipt';
  kind: TapKind;
  at: string;
  outcome: 'counted' | 'needsManager' | 'waits' | 'waitsForManager';
}

type Step =
  | { name: 'pin' }
  | ActionStep
  /** `first` is the new PIN as typed once. */
  | { name: 'newPin'; status: KioskStatus; first?: string }
  | ReceiptStep
  | { name: 'refused' };

/** One person's turn at the kiosk, from their name to the receipt. */
export function useVisit(kiosk: OpenKiosk, person: KioskPerson) {
  const [tapId] = useState(newId);
  const [state, setState] = useState<{ step?: Step; error?: unknown; isBusy?: boolean }>({});
  const isOnline = useKiosk((device) => device.isOnline);
  const isRunning = useRef(false);
  const employeeId = person.id;

  function withoutPin(unproved: Unproved): ActionStep {
    if (isOnline && unproved !== 'offline') return { name: 'action', status: person, unproved };
    const status = statusAt(person, kiosk.nowMs());
    return { name: 'action', status: { ...status, nextTaps: tapsToOffer(status) }, unproved };
  }

  const step: Step = state.step ?? (person.hasPin ? { name: 'pin' } : withoutPin('noPin'));

  /** One thing at a time, however fast the screen is tapped. A failure leaves the visit at `onFailure`. */
  async function run(work: () => Promise<typeof state>, onFailure = step) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ step, isBusy: true });
    setState(await work().catch((error: unknown) => ({ step: onFailure, error })));
    isRunning.current = false;
  }

  const enterPin = (pin: string) =>
    run(async () => {
      const status = await kiosk.checkPin({ id: tapId, employeeId, pin });
      return { step: status ? { name: 'action', status } : withoutPin('offline') };
    });

  function enterNewPin(pin: string) {
    if (step.name !== 'newPin') return;
    const { status, first } = step;
    if (!first) return setState({ step: { ...step, first: pin } });
    void run(
      async () => {
        if (pin !== first) throw new Refusal('pins_differ', 'The two PINs differ.');
        await kiosk.changePin({ tapId, employeeId, pin });
        return { step: { name: 'action', status, isPinChanged: true } };
      },
      { name: 'newPin', status },
    );
  }

  const tap = (kind: TapKind) =>
    run(async () => {
      const { at, verdict } = await kiosk.tap({ id: tapId, employeeId, kind });
      if (!verdict) {
        const isProved = step.name === 'action' && !step.unproved;
        return {
          step: { name: 'receipt', kind, at, outcome: isProved ? 'waits' : 'waitsForManager' },
        };
      }
      if ('refusal' in verdict) return { step: { name: 'refused' }, error: verdict.refusal };
      const outcome = verdict.receipt.needsManager ? 'needsManager' : 'counted';
      return { step: { name: 'receipt', kind, at: verdict.receipt.at, outcome } };
    });

  return {
    step,
    isBusy: Boolean(state.isBusy),
    problem: state.error ? problemOf(state.error) : undefined,
    enterPin,
    enterNewPin,
    tap,
    skipPin: () => setState({ step: withoutPin('skipped') }),
    changePin: (status: KioskStatus) => setState({ step: { name: 'newPin', status } }),
  };
}
