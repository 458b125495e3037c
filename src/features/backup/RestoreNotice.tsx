import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import type { RestoreState } from './useRestore';

export function RestoreNotice({ state }: { state: RestoreState }): ReactElement | null {
  if (state.status === 'failed') {
    return <Notice status="danger" title={t('Nothing was restored')} message={state.reason} />;
  }
  if (state.status !== 'restored') return null;
  const { projectIds } = state;
  return (
    <Notice
      status="success"
      title={t('{count, plural, one {# project} other {# projects}} restored', {
        count: projectIds.length,
      })}
    >
      {projectIds.length === 1 ? (
        <Button
          label={t('Open project')}
          onPress={() => router.replace(getProjectRoute(projectIds[0]))}
        />
      ) : (
        <Button label={t('Go to Projects')} onPress={() => router.dismissTo('/')} />
      )}
    </Notice>
  );
}
