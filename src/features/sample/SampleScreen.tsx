import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, useEffect, useState } from 'react';

import { t } from '@/core/message';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { describeWriteError, useStore } from '@/features/data';
import { MessageScreen } from '@/features/shell/MessageScreen';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';

import { buildSampleProject } from './buildSampleProject';

/**
 * Adds the sample project and gives way to it. Leaving the screen cancels. It is a route because a
 * lazy chunk of its own would share the calculators with the routes' chunk, and Metro would move
 * them into the start-up bundle.
 */
export function SampleScreen(): ReactElement {
  const store = useStore();
  const [fraction, setFraction] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function openSample(): Promise<void> {
      const contents = await buildSampleProject(Date.now(), { signal, onProgress: setFraction });
      await store.addProjectContents([contents], { signal });
      if (!signal.aborted) router.replace(getProjectRoute(contents.project.id));
    }
    openSample().catch((error: unknown) => {
      if (!signal.aborted) setFailure(describeWriteError(error));
    });
    return () => controller.abort();
  }, [store]);

  if (failure) return <MessageScreen title={t('Cannot open the sample')} message={failure} />;
  return (
    <Screen title={t('Sample project')}>
      <EmptyState
        icon={Crosshair}
        title={t('Calculating the sample')}
        message={t('One job, from its control to its as-built check.')}
      />
      <ProgressBar label={t('Calculating the sample')} fraction={fraction} />
    </Screen>
  );
}
