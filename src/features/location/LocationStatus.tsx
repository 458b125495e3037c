import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';

import { FixStatus } from './FixStatus';
import { LocationAccessNotice } from './LocationAccessNotice';

/** Runs the location watch and shows its state, with the remedy when there can be no fix. */
export function LocationStatus(): ReactElement {
  return (
    <Column gap="sm">
      <FixStatus />
      <LocationAccessNotice />
    </Column>
  );
}
