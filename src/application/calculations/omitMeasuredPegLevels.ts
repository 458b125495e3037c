import { setValue } from '@/calculators/core/editDraft';
import type { Draft, PointSetValue } from '@/model/draft';

import type { ProjectInputs } from '../dependencies/projectInputs';

/** The draft of a level book, with no elevation for each design peg that a level run has overwritten. */
export function omitMeasuredPegLevels(draft: Draft, points: ProjectInputs['points']): Draft {
  const designPoints = draft.values.designPoints as PointSetValue;
  return setValue(draft, ['designPoints'], {
    ...designPoints,
    points: designPoints.points.map((snapshot) => {
      const point = points.findById(snapshot.pointId);
      return point?.positionOrigin?.isDesign && point.levelOrigin
        ? { ...snapshot, z: null }
        : snapshot;
    }),
  });
}
