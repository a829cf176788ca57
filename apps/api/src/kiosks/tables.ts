import type { WrongTries } from '@ttpm/domain/kiosks/pins';

export interface KioskTables {
  kiosks: {
    id: string;
    orgId: string;
    name: string;
    /** Null while it is switched off, as every kiosk is after a restore. */
    credentialHash: string | null;
    lastTapAt: string | null;
  };
  kioskPins: WrongTries & { employeeId: string; salt: string; hash: string };
  kioskOnlyPeople: { employeeId: string; since: string };
  /** Under the id that the device chose. A row outlives its kiosk, so no tap is taken twice. */
  kioskTaps: {
    id: string;
    employeeId: string;
    /** When the right PIN was typed for it. */
    provedAt: string | null;
    /** Both are null until the tap is taken. */
    at: string | null;
    needsManager: number | null;
  };
}
