import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listIdsWithNewOutputs } from '@/application/dependencies/readDependencies';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useDerivedQuery } from '@/features/data';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useStaleness } from './useStaleness';

function ReviewNotice({ message }: { message: string }): ReactElement {
  const projectId = useCurrentProject().id;
  return (
    <Notice status="warning" message={message}>
      <Button
        label={t('Review update')}
        onPress={() => router.navigate(getProjectRoute(projectId, 'updates'))}
      />
    </Notice>
  );
}

/** Says that the project has stale values, and leads to the Updates screen. */
export function UpdateNotice(): ReactElement | null {
  const { pendingIds, calculationIds, pointIds } = useStaleness();
  if (pendingIds.size === 0) return null;
  const counts = {
    calculationCount: [...pendingIds].filter((id) => calculationIds.has(id)).length,
    pointCount: pointIds.size,
  };
  if (counts.pointCount === 0) {
    return (
      <ReviewNotice
        message={t(
          'A change affects {calculationCount, plural, one {# calculation} other {# calculations}}.',
          counts,
        )}
      />
    );
  }
  const message =
    counts.calculationCount === 0
      ? t(
          'A change affects {pointCount, plural, one {# stored point} other {# stored points}}.',
          counts,
        )
      : t(
          'A change affects {calculationCount, plural, one {# calculation} other {# calculations}} and {pointCount, plural, one {# stored point} other {# stored points}}.',
          counts,
        );
  return <ReviewNotice message={message} />;
}

/** Says that the points stored from one result differ from it. */
export function StoredOutputNotice({
  calculationId,
}: {
  calculationId: string;
}): ReactElement | null {
  const { pendingIds } = useStaleness();
  const extendedIds = useDerivedQuery(
    useCurrentProject().id,
    'newOutputs',
    listIdsWithNewOutputs,
  ).data;
  if (pendingIds.has(calculationId))
    return (
      <ReviewNotice
        message={t('The points stored from this calculation differ from this result.')}
      />
    );
  return extendedIds?.includes(calculationId) ? (
    <ReviewNotice message={t('This result has points that are not stored yet.')} />
  ) : null;
}
