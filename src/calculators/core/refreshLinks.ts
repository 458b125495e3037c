import type { DatasetSummary } from '@/model/dataset';
import type { Draft, PointSnapshot } from '@/model/draft';
import { createSnapshot, isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { createLinkedPoint } from './draft';
import type { Fields } from './fields';
import { mapDraft, mapPreserving } from './mapDraft';

export interface LinkTargets {
  findPoint(snapshot: PointSnapshot): SurveyPoint | undefined;
  findDataset(datasetId: string): DatasetSummary | undefined;
}

/** A link to a deleted point passes to a new point of the same name, as after observing it again. */
export function createLinkTargets(
  points: PointList,
  datasets: readonly DatasetSummary[],
): LinkTargets {
  return {
    findPoint: ({ pointId, name }) => points.findById(pointId) ?? points.findByName(name),
    findDataset: (datasetId) => datasets.find(({ id }) => id === datasetId),
  };
}

export function listLinkedPointIds(fields: Fields, draft: Draft): Set<string> {
  const pointIds = new Set<string>();
  refreshLinks(fields, draft, {
    findPoint: ({ pointId }) => void pointIds.add(pointId),
    findDataset: () => undefined,
  });
  return pointIds;
}

/** A deleted point, or one that has lost its grid position, keeps its last snapshot. */
function refreshSnapshot(snapshot: PointSnapshot, targets: LinkTargets): PointSnapshot {
  const point = targets.findPoint(snapshot);
  if (!point || !isPlotted(point)) return snapshot;
  const current = createSnapshot(point);
  const isUnchanged =
    current.isDesign === snapshot.isDesign &&
    point.id === snapshot.pointId &&
    point.e === snapshot.e &&
    point.n === snapshot.n &&
    point.z === snapshot.z &&
    point.code === snapshot.code &&
    point.name === snapshot.name;
  return isUnchanged ? snapshot : current;
}

/** Reads every linked point and dataset again. Returns `draft` itself when none has changed. */
export function refreshLinks(fields: Fields, draft: Draft, targets: LinkTargets): Draft {
  return mapDraft(fields, draft, (value) => {
    if (typeof value !== 'object') return value;
    if (value.type === 'pointSet') {
      const points = mapPreserving(value.points, (snapshot) => refreshSnapshot(snapshot, targets));
      return points === value.points ? value : { ...value, points };
    }
    if (value.type === 'point' && value.link) {
      const link = refreshSnapshot(value.link, targets);
      if (link === value.link) return value;
      const point = createLinkedPoint(link, draft.format);
      const hasTypedElevation = link.z === null && value.link.z === null;
      return hasTypedElevation ? { ...point, z: value.z } : point;
    }
    if (value.type === 'dataset' && value.link) {
      const dataset = targets.findDataset(value.link.datasetId);
      if (!dataset || dataset.revision === value.link.revision) return value;
      return { ...value, link: { ...value.link, name: dataset.name, revision: dataset.revision } };
    }
    return value;
  });
}
