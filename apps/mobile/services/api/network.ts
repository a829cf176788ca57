import type { NetworkState } from 'expo-network';
import { useConnection } from '@/stores/connection';

/**
 * A listener that calls `catchUp` when the device's network really changes. Android also reports
 * every change of signal strength, which must not cost a healthy socket.
 */
export function onNetworkChange(catchUp: () => void) {
  let last: string | undefined;
  return ({ type, isConnected, isInternetReachable }: NetworkState) => {
    const [before, network] = [last, JSON.stringify([type, isConnected, isInternetReachable])];
    last = network;
    if (network === before) return;
    if (isConnected === false) useConnection.setState({ isOnline: false });
    // The first report may only describe the network that the app started on.
    const { isOnline, hub } = useConnection.getState();
    if (before || !isOnline || hub === 'down') catchUp();
  };
}
