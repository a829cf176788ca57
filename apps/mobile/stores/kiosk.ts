import type { KioskPerson, KioskPlace } from '@ttpm/domain/kiosks/schemas';
import { create } from 'zustand';

/** Stored on the device, beside the credential. */
export interface DevicePairing {
  kiosk: KioskPlace;
  /** The server that made the credential, which no other is ever sent. */
  serverUrl: string;
  /** False once the server has refused the credential. */
  isOn: boolean;
}

interface KioskState {
  /** Present while this device is a kiosk. */
  pairing?: DevicePairing;
  /** In name order. Missing until the first list has arrived. */
  people?: KioskPerson[];
  isOnline: boolean;
  waitingTaps: number;
}

export const useKiosk = create<KioskState>(() => ({ isOnline: true, waitingTaps: 0 }));
