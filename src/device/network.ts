// Whether the device has a connection. It asks the system, never a server.
import { getNetworkStateAsync, useNetworkState } from 'expo-network';

export const isOffline = async (): Promise<boolean> => (await getNetworkStateAsync()).isConnected === false;

export const useOffline = (): boolean => useNetworkState().isConnected === false;
