import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';

import { type AccuracyBasis, FixStatus } from './FixStatus';
import { LocationAccessNotice } from './LocationAccessNotice';
import { ReceiverNotice } from './receiver/ReceiverNotice';
import { SolutionStatus } from './receiver/SolutionStatus';

/** Runs the location watch and shows its state, with the remedy when there can be no fix. */
export function LocationStatus({ basis }: { basis?: AccuracyBasis }): ReactElement {
  return (
    <Column gap="sm">
      <FixStatus basis={basis} />
      <SolutionStatus />
      <ReceiverNotice />
      <LocationAccessNotice />
    </Column>
  );
}
