import { useSyncExternalStore } from 'react';

import { useServices } from '../services';

export function useIsConnected(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.onChange, network.isConnected);
}
