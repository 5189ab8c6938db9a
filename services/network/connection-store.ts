import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection } from '@/lib/network/connection';
import { createValueStore, type ReadonlyStore } from '@/lib/store/store';

/** An unknown connection permits streaming, and blocks Wi-Fi-only downloads. */
const UNKNOWN_CONNECTION: Connection = 'cellular';

/** Create one per process: `NetInfo.configure` removes every earlier listener. */
export function createConnectionStore(): ReadonlyStore<Connection> {
  const { replaceState, ...store } = createValueStore<Connection>(UNKNOWN_CONNECTION);
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => replaceState(classifyConnection(state)));
  return store;
}

function classifyConnection({ isConnected, type, details }: NetInfoState): Connection {
  if (isConnected === null) return UNKNOWN_CONNECTION;
  if (!isConnected) return 'offline';
  if (type === 'wifi') return 'wifi';
  // A VPN hides the type of the underlying connection.
  return type === 'cellular' || details?.isConnectionExpensive ? 'cellular' : 'wifi';
}
