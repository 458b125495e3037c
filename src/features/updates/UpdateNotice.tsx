import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Staleness } from '@/calculators/propagation/dependencyGraph';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { formatCount } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Says that results or stored points are out of date, and leads to the Updates screen. */
export function UpdateNotice({ staleness }: { staleness: Staleness }): ReactElement | null {
  const projectId = useCurrentProject().id;
  const { staleIds, laggingPointIds } = staleness;
  const subjects = [
    staleIds.size > 0 && formatCount(staleIds.size, 'calculation'),
    laggingPointIds.size > 0 && formatCount(laggingPointIds.size, 'stored point'),
  ].filter(Boolean);
  if (subjects.length === 0) return null;
  return (
    <Notice
      status="warning"
      message={`A change affects ${subjects.join(' and ')}. Nothing has moved yet.`}
    >
      <Button
        label="Review update"
        onPress={() => router.navigate(getProjectRoute(projectId, 'updates'))}
      />
    </Notice>
  );
}
