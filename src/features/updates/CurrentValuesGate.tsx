import { type ReactElement, type ReactNode } from 'react';

import { hasStaleValue, type ValueIds } from '@/application/dependencies/staleness';
import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

import { useEnsureCurrent } from './useEnsureCurrent';
import { useLoadedStaleness } from './useStaleness';

interface CurrentValuesGateProps {
  valueIds: ValueIds;
  screenTitle: string;
  noticeTitle: string;
  headerActions?: ReactNode;
  children: ReactElement;
}

/** Shows the screen `children` only while its values are current, and otherwise leads to their update. */
export function CurrentValuesGate({
  valueIds,
  screenTitle,
  noticeTitle,
  headerActions,
  children,
}: CurrentValuesGateProps): ReactElement {
  const staleness = useLoadedStaleness();
  const ensureCurrent = useEnsureCurrent();
  if (!staleness) return <Spinner />;
  if (!hasStaleValue(staleness, valueIds)) return children;
  return (
    <Screen
      title={screenTitle}
      headerActions={headerActions}
      actions={
        <Button
          label={t('Review update')}
          variant="primary"
          isExpanded
          onPress={() => ensureCurrent(valueIds)}
        />
      }
    >
      <Notice
        status="warning"
        title={noticeTitle}
        message={t('A correction has not reached it yet. Review the update to continue.')}
      />
    </Screen>
  );
}
