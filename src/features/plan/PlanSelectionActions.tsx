import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import {
  createPoint,
  isPlotted,
  MAX_POINT_CODE_LENGTH,
  MAX_POINT_NAME_LENGTH,
} from '@/model/point';
import { findSuffixedName } from '@/model/pointNames';
import { Button } from '@/ui/Button';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { createPointPick, isPick, type PlanPick, type PlanTarget } from './scene/planTarget';

interface PlanSelectionActionsProps {
  selection: readonly PlanTarget[];
  onChange: (selection: PlanTarget[]) => void;
}

/** Leaves room for a suffix that resolves a name clash. */
const MAX_BASE_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 8;

/** The query of the stakeout route; null when a position must first be stored as a point. */
function buildStakeoutQuery([first, second]: readonly PlanTarget[]): string | null {
  if (first.type === 'alignment') return `datasetId=${first.datasetId}`;
  if (first.type === 'segment') {
    return `datasetId=${first.datasetId}&lineIndex=${first.lineIndex}&segmentIndex=${first.segmentIndex}`;
  }
  const { point, vertex } = first;
  if (second && isPick(second)) {
    return point && second.point ? `fromPointId=${point.id}&toPointId=${second.point.id}` : null;
  }
  if (!vertex) return point && `pointId=${point.id}`;
  return `datasetId=${vertex.datasetId}&lineIndex=${vertex.lineIndex}&vertexIndex=${vertex.vertexIndex}`;
}

/** The bottom bar's buttons for a selection that is not empty. */
export function PlanSelectionActions({
  selection,
  onChange,
}: PlanSelectionActionsProps): ReactElement {
  const projectId = useCurrentProject().id;
  const store = useStore();
  const writeChanges = useProjectWriter();
  const picks = selection.filter(isPick);
  const pick = picks.length === 1 ? picks[0] : null;
  const stakeoutQuery = buildStakeoutQuery(selection);
  const openRoute = (path: ProjectPath): void => router.push(getProjectRoute(projectId, path));

  const storePick = async ({ name: baseName, code, e, n, z }: PlanPick): Promise<void> => {
    const points = await store.getPoints(projectId);
    const name = findSuffixedName(
      baseName.slice(-MAX_BASE_NAME_LENGTH),
      (candidate) => points.findByName(candidate) !== undefined,
    );
    const point = createPoint({
      projectId,
      name,
      code: code?.slice(0, MAX_POINT_CODE_LENGTH),
      e,
      n,
      z,
      source: 'imported',
      createdAt: Date.now(),
    });
    const isSaved = await writeChanges(
      { points: { put: [point] } },
      { undoMessage: t('{name} stored', { name: point.name }) },
    );
    if (isSaved && isPlotted(point)) onChange([createPointPick(point)]);
  };

  return (
    <>
      {pick?.point && <Button label={t('Edit')} onPress={() => openRoute(`point/${pick.key}`)} />}
      {pick?.vertex && (
        <Button
          label={t('Store point')}
          onPress={() => void runWithProgress(t('Storing the point'), () => storePick(pick))}
        />
      )}
      {pick?.calculationId && (
        <Button
          label={t('Open calculation')}
          onPress={() => openRoute(`calculation/${pick.calculationId}`)}
        />
      )}
      {picks.length === 2 && (
        <Button label={t('Reverse')} onPress={() => onChange([picks[1], picks[0]])} />
      )}
      <Button
        label={pick ? t('Stake out') : t('Stake out line')}
        icon={Navigation}
        variant="primary"
        isExpanded
        disabledReason={
          stakeoutQuery
            ? null
            : pick
              ? t('Open its calculation and store it as a point first')
              : t('Store both ends as points first')
        }
        onPress={() => openRoute(`stakeout?${stakeoutQuery}`)}
      />
    </>
  );
}
