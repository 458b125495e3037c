import { createContext, use } from 'react';

import { requireValue } from '@/core/outcome';
import type { Store } from '@/storage/store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return requireValue(use(StoreContext), 'StoreContext');
}
