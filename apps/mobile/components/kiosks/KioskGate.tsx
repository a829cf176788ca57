import { lazy, Suspense, type ReactNode } from 'react';
import { useKiosk } from '@/stores/kiosk';

export const loadKioskApp = () =>
  import('./door/KioskApp').then(({ KioskApp }) => ({ default: KioskApp }));
const KioskApp = lazy(loadKioskApp);

/** A kiosk shows nothing else, whatever address is typed or link is opened. */
export function KioskGate({ children }: { children: ReactNode }) {
  const pairing = useKiosk((device) => device.pairing);
  if (!pairing) return children;
  return (
    <Suspense>
      <KioskApp pairing={pairing} />
    </Suspense>
  );
}
