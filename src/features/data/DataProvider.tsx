import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { connectGridFiles } from '@/application/georeference/connectGridFiles';
import { useServices } from '@/services/services';
import type { Store } from '@/storage/store';

import { describeOpenError } from './describeError';
import { createQueryClient, refreshQueries, SETTINGS_KEY } from './queryClient';
import { StoreContext } from './storeContext';

export type PendingDataState =
  | { status: 'opening' }
  /** Another browser tab has the data open. The app continues by itself once that tab closes. */
  | { status: 'waiting' }
  | { status: 'failed'; reason: string; retry: () => void };

interface DataProviderProps {
  /** Rendered in place of `children` until the store is open and the settings are loaded. */
  renderFallback: (state: PendingDataState) => ReactNode;
  children: ReactNode;
}

export function DataProvider({ renderFallback, children }: DataProviderProps): ReactNode {
  const { openStore, blobStore } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [state, setState] = useState<PendingDataState | { status: 'open'; store: Store }>({
    status: 'opening',
  });

  useEffect(() => {
    let isMounted = true;
    let unsubscribe: (() => void) | undefined;

    async function connectStore(): Promise<void> {
      const store = await openStore(() =>
        setState((current) => (current.status === 'opening' ? { status: 'waiting' } : current)),
      );
      connectGridFiles(blobStore);
      const settings = await store.getSettings();
      if (!isMounted) return;
      queryClient.setQueryData(SETTINGS_KEY, settings);
      unsubscribe = store.subscribe(async (changedKeys) => {
        await Promise.all(changedKeys.map((key) => refreshQueries(queryClient, key)));
      });
      setState({ status: 'open', store });
    }

    function retryOpenStore(): void {
      setState({ status: 'opening' });
      setAttemptIndex(attemptIndex + 1);
    }

    connectStore().catch((error: unknown) => {
      if (isMounted)
        setState({ status: 'failed', reason: describeOpenError(error), retry: retryOpenStore });
    });
    return () => {
      isMounted = false;
      unsubscribe?.();
    };
  }, [openStore, blobStore, queryClient, attemptIndex]);

  if (state.status !== 'open') return renderFallback(state);
  return (
    <StoreContext value={state.store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
