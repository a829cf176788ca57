import { pinLength } from '@ttpm/domain/kiosks/pins';
import { getRandomValues } from 'expo-crypto';

export function randomPin(): string {
  const [number = 0] = getRandomValues(new Uint32Array(1));
  return String(number % 10 ** pinLength).padStart(pinLength, '0');
}
