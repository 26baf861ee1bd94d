import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Network } from './types';

export const expoNetwork: Network = {
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,

    subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
        return () => subscription.remove();
    },
};
