import { beforeEach, expect, test, vi } from 'vitest';
import { useConnection } from '@/stores/connection';
import { onNetworkChange } from './network';

const cellular = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const none = { type: 'NONE', isConnected: false, isInternetReachable: false };

beforeEach(() => useConnection.setState({ isOnline: true, hub: 'live' }));

test.each([
  ['changes of signal strength', [cellular, cellular, cellular], 0],
  ['a move to Wi-Fi', [cellular, { ...cellular, type: 'WIFI' }], 1],
  ['losing the network and finding it again', [none, none, cellular, cellular], 2],
])('%s reconnects only where the network changed', (_what, reports, times) => {
  const catchUp = vi.fn();
  reports.forEach(onNetworkChange(catchUp));
  expect(catchUp).toHaveBeenCalledTimes(times);
});

test('an app that started offline catches up at the first report of a network', () => {
  useConnection.setState({ isOnline: false, hub: 'down' });
  const catchUp = vi.fn();
  onNetworkChange(catchUp)(cellular);
  expect(catchUp).toHaveBeenCalledOnce();
});
