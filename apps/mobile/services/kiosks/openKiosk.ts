// A running kiosk: its list of names, its time and its taps, with or without a signal.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InputOf } from '@ttpm/domain/contract';
import { statusAfter } from '@ttpm/domain/kiosks/offline';
import type { KioskPerson, KioskStatus } from '@ttpm/domain/kiosks/schemas';
import { compareNames } from '@ttpm/domain/names';
import { finishSignOut } from '@/services/account/session';
import { isRetryable, problemOf } from '@/services/api/ApiError';
import { createClient } from '@/services/api/createClient';
import { readStoredJson } from '@/services/device/storedJson';
import { inOneTab } from '@/services/device/tabs';
import { useKiosk, type DevicePairing } from '@/stores/kiosk';
import { readCredential } from './credential';
import { eraseKioskData, peopleKey, savePairing, timeKey } from './pairing';
import { createTapQueue, type NewTap, type Verdict } from './tapQueue';
import { createKioskTime, type KnownTime } from './time';

/** How long someone at the door waits for the server, before the kiosk carries on without it. */
const patienceMs = () => (useKiosk.getState().isOnline ? 2500 : 700);

/** Gives nothing if the answer is slow. The work goes on, and its answer ends the offline spell. */
function ifPrompt<Result>(work: Promise<Result>): Promise<Result | undefined> {
  let timer: ReturnType<typeof setTimeout>;
  const tooSlow = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => {
      useKiosk.setState({ isOnline: false });
      resolve(undefined);
    }, patienceMs());
  });
  return Promise.race([work, tooSlow]).finally(() => clearTimeout(timer));
}

const readStored = async <Value>(key: string) =>
  readStoredJson<Value>(await AsyncStorage.getItem(key));

/** For copies that the kiosk can work without, should storage be full. */
const keepCopy = (key: string, value: unknown) =>
  AsyncStorage.setItem(key, JSON.stringify(value)).catch(() => undefined);

export type OpenKiosk = Awaited<ReturnType<typeof openKiosk>>;

export async function openKiosk(pairing: DevicePairing) {
  const client = createClient({
    baseUrl: () => pairing.serverUrl,
    vault: { read: async () => undefined, write: async () => undefined },
    onSignedOut: () => undefined,
    onReach(isOnline, code) {
      useKiosk.setState({ isOnline });
      if (code === 'kiosk_off' && isOpen) void switchOff();
    },
  });
  const call = client.callWith((await readCredential()) ?? '');
  const deviceClocks = { now: () => Date.now(), steady: () => performance.now() };
  const time = createKioskTime(deviceClocks, await readStored<KnownTime>(timeKey));
  const awaitingVerdict = new Map<string, (verdict: Verdict) => void>();
  const taps = createTapQueue({
    orgId: pairing.kiosk.orgId,
    storage: AsyncStorage,
    clocks: {
      ...deviceClocks,
      knownLead: () => time.read().aheadMs,
      askLead: async () => time.hear((await client.callPublic('GET /health')).now),
    },
    call,
    exclusively: (work) => inOneTab('kiosk taps', work),
    onVerdict(id, verdict) {
      countWaiting();
      awaitingVerdict.get(id)?.(verdict);
    },
  });
  /** Those whose latest tap the list on its way from the server may not show yet. */
  let justTapped = new Set<string>();
  let syncing: Promise<void> | undefined;
  let isOpen = true;

  const countWaiting = () => useKiosk.setState({ waitingTaps: taps.waiting().length });

  async function switchOff() {
    isOpen = false;
    await savePairing({ ...pairing, isOn: false });
    await eraseKioskData();
  }

  async function show(people: KioskPerson[]) {
    if (!isOpen) return;
    useKiosk.setState({ people });
    await keepCopy(peopleKey, people);
  }

  async function fetchPeople() {
    justTapped = new Set(taps.waiting().map(({ employeeId }) => employeeId));
    const people: KioskPerson[] = [];
    let cursor: string | undefined;
    do {
      const page = await call('GET /kiosk/people', { limit: 100, cursor });
      time.hear(page.now);
      people.push(...page.items);
      cursor = page.nextCursor ?? undefined;
      const hasChanged = JSON.stringify(page.kiosk) !== JSON.stringify(pairing.kiosk);
      if (hasChanged && isOpen) await savePairing((pairing = { ...pairing, kiosk: page.kiosk }));
    } while (cursor);
    const shown = new Map(useKiosk.getState().people?.map((person) => [person.id, person]));
    const newest = (person: KioskPerson) =>
      (justTapped.has(person.id) && shown.get(person.id)) || person;
    await show(people.map(newest).sort(compareNames));
  }

  async function catchUp() {
    if (isOpen) await keepCopy(timeKey, time.read());
    await finishSignOut();
    await taps
      .flush()
      .finally(countWaiting)
      .catch(() => undefined);
    await fetchPeople();
  }

  /** Sends the taps that wait, and fetches the names again. */
  const sync = () =>
    (syncing ??= catchUp()
      .catch(() => undefined)
      .finally(() => (syncing = undefined)));

  await taps.load();
  countWaiting();
  useKiosk.setState({ people: await readStored<KioskPerson[]>(peopleKey) });

  return {
    sync,
    nowMs: () => time.read().atMs,
    setInFront: time.setInFront,
    close: () => void (isOpen = false),

    /** Gives nothing when the server can't be asked. Throws when it refuses the PIN. */
    checkPin(input: InputOf<'POST /kiosk/pin-checks'>): Promise<KioskStatus | undefined> {
      // The server can say what comes next only once it has this person's earlier taps.
      const isBehind = taps.waiting().some(({ employeeId }) => employeeId === input.employeeId);
      const caughtUp = isBehind ? taps.flush() : Promise.resolve();
      const checked = caughtUp.then(() => call('POST /kiosk/pin-checks', input));
      return ifPrompt(checked).catch((error) => {
        if (isRetryable(problemOf(error))) return undefined;
        throw error;
      });
    },

    changePin: (input: InputOf<'POST /kiosk/pin-changes'>) =>
      call('POST /kiosk/pin-changes', input),

    /** Resolves once the tap is in storage, with the server's verdict if that is prompt. */
    async tap(tap: NewTap): Promise<{ at: string; verdict?: Verdict }> {
      const known = time.read();
      const at = new Date(known.atMs).toISOString();
      await taps.add(tap);
      countWaiting();
      justTapped.add(tap.employeeId);
      const status = statusAfter({ kind: tap.kind, at });
      const people = useKiosk.getState().people ?? [];
      void show(people.map((each) => (each.id === tap.employeeId ? { ...each, ...status } : each)));
      void keepCopy(timeKey, known);

      const verdict = await ifPrompt(
        new Promise<Verdict | undefined>((resolve) => {
          awaitingVerdict.set(tap.id, resolve);
          taps.flush().catch(() => resolve(undefined));
        }),
      );
      awaitingVerdict.delete(tap.id);
      if (verdict && 'refusal' in verdict) void sync();
      return { at, verdict };
    },
  };
}
