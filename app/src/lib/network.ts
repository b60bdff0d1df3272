import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

// Not `isInternetReachable`: a team's server may be on the local network.
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

/** Asks the system, since a suspended app hears of no changes. */
export async function checkNetwork(): Promise<void> {
  onlineManager.setOnline(isConnected(await getNetworkStateAsync()));
}

export function watchNetwork(): void {
  addNetworkStateListener((state) => onlineManager.setOnline(isConnected(state)));
}
