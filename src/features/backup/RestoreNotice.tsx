import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import type { RestoreState } from './useRestore';

export function RestoreNotice({ state }: { state: RestoreState }): ReactElement | null {
  if (state.status === 'failed') {
    return <Notice status="danger" title="Nothing was restored" message={state.reason} />;
  }
  if (state.status !== 'restored') return null;
  const { projectIds } = state;
  return (
    <Notice status="success" title={`${formatCount(projectIds.length, 'project')} restored`}>
      {projectIds.length === 1 ? (
        <Button
          label="Open project"
          onPress={() => router.replace(getProjectRoute(projectIds[0]))}
        />
      ) : (
        <Button label="Go to Projects" onPress={() => router.dismissTo('/')} />
      )}
    </Notice>
  );
}
