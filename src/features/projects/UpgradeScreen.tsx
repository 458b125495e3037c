import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { upgradeProject } from '@/application/upgrade/upgradeProject';
import { t } from '@/core/message';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { describeWriteError, useStore } from '@/features/data';
import { MessageScreen } from '@/features/shell/MessageScreen';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';

/**
 * Upgrades a version 1 project and gives way to it. A failed upgrade has changed nothing. Like the
 * sample, it is a route so that the calculators stay out of the start-up bundle.
 */
export function UpgradeScreen(): ReactElement {
  const store = useStore();
  const { upgradedId = '' } = useLocalSearchParams<{ upgradedId?: string }>();
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    let isMounted = true;
    upgradeProject(store, upgradedId).then(
      () => isMounted && router.replace(getProjectRoute(upgradedId)),
      (error: unknown) => setFailure(describeWriteError(error)),
    );
    return () => void (isMounted = false);
  }, [store, upgradedId]);

  if (failure) return <MessageScreen title={t('Cannot open the project')} message={failure} />;
  return (
    <Screen title={t('Updating the project')}>
      <Spinner />
    </Screen>
  );
}
