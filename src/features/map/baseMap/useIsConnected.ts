import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

/** Null until the network monitor has reported. */
export function useIsConnected(): boolean | null {
  const { networkMonitor } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);
  useEffect(() => networkMonitor.subscribe(setIsConnected), [networkMonitor]);
  return isConnected;
}
