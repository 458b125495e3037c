import { useMemo } from 'react';

import type { StepSource } from '@/calculators/nextSteps';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDatasets, usePoints } from '@/features/data';
import { getFollowedId, isPlotted } from '@/model/point';

/** The dataset and the points that a calculation has added to the project. */
export function useStoredOutputs(calculationId: string): Pick<StepSource, 'dataset' | 'points'> {
  const projectId = useCurrentProject().id;
  const datasets = useDatasets(projectId).data;
  const projectPoints = usePoints(projectId).data;
  const points = useMemo(
    () =>
      (projectPoints?.all ?? [])
        .filter(
          ({ positionOrigin, levelOrigin }) =>
            getFollowedId(positionOrigin) === calculationId ||
            getFollowedId(levelOrigin) === calculationId,
        )
        .filter(isPlotted),
    [projectPoints, calculationId],
  );
  return { dataset: datasets?.find((dataset) => dataset.calculationId === calculationId), points };
}
