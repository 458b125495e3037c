import { type ReactElement, type ReactNode } from 'react';

import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import type { SetupRecords } from '@/model/fieldBook';

interface SetupGateProps {
  records: SetupRecords;
  headerActions: ReactNode;
  children: ReactElement;
}

/** Keeps the user from measuring with a stale setup. One that is not oriented yet has nothing to update. */
export function SetupGate({ records, headerActions, children }: SetupGateProps): ReactElement {
  return (
    <CurrentValuesGate
      valueIds={{ calculationIds: includeIf(getSetupReduction(records).ok, records.setup.id) }}
      screenTitle={t('Total station')}
      noticeTitle={t('This setup is out of date')}
      headerActions={headerActions}
    >
      {children}
    </CurrentValuesGate>
  );
}
