import { TransportError } from '@/services/instruments';

/** A device chooser rejects with `NotFoundError` when the user closes it, and otherwise when it is blocked. */
export function ignoreDismissal(error: DOMException): null {
  if (error.name === 'NotFoundError') return null;
  throw new TransportError('unsupported');
}
