// For managers, and for one's own PIN. All of it needs a connection, so no PIN is ever queued.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Kiosk, KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { compareNames } from '@ttpm/domain/names';
import { useEffect, useState } from 'react';
import { useOnlineAction } from '@/hooks/data/useOnline';
import type { Collection } from '@/hooks/data/collection';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer } from '@/hooks/data/useServer';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { becomeKiosk, sendOwnEdits } from '@/services/kiosks/conversion';
import { randomPin } from '@/services/kiosks/randomPin';
import { createTapStore } from '@/services/kiosks/tapQueue';

const kiosks: Collection<'GET /kiosks'> = {
  records: 'GET /kiosks',
  scope: 'orgId',
  follows: ['kiosks'],
  order: compareNames,
};

const access: Collection<'GET /kiosk-access'> = {
  records: 'GET /kiosk-access',
  scope: 'orgId',
  follows: ['kiosks', 'people'],
  order: compareNames,
};

export const useKiosks = () => useRecords(kiosks, {});

export const useEveryonesAccess = () => useRecords(access, {}, { pageSize: 2000 });

/** One person's settings by Employee id, once they have arrived. */
export const useKioskAccess = (id: string | null) =>
  useServer(
    'GET /kiosk-access/:id',
    { id: id ?? '' },
    { follows: ['kiosks'], enabled: id !== null },
  ).data;

/** Makes this device a kiosk: the one given, or a new one of that name. */
export function useBecomeKiosk() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction(async (call, kiosk: Pick<Kiosk, 'name'> & { id?: string }) => {
    await sendOwnEdits();
    const id = kiosk.id ?? (await call('POST /kiosks', { orgId, name: kiosk.name })).id;
    await becomeKiosk(await call('POST /kiosks/:id/pair', { id }));
  });
}

export type GivenPin = Pick<KioskAccess, 'id' | 'name'> & { pin: string };

/** Gives each person a random PIN. `given` grows as they are stored, and outlasts a failure. */
export function useGivePins() {
  const [given, setGiven] = useState<GivenPin[]>([]);
  const action = useOnlineAction(async (call, people: KioskAccess[]) => {
    for (const { id, name } of people.slice(given.length)) {
      const pin = randomPin();
      await call('PUT /kiosk-access/:id/pin', { id, pin });
      setGiven((earlier) => [...earlier, { id, name, pin }]);
    }
  });
  return { ...action, given };
}

/** The taps that this device took as a kiosk, and could not send before it stopped being one. */
export function useStrandedTaps(): number {
  const { id: orgId } = useWorkspace();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const store = createTapStore(AsyncStorage, orgId);
    void store.findOthers().then(() => setCount(store.all().length));
  }, [orgId]);
  return count;
}
