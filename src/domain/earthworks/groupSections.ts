import { computeMean } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';

import type { SectionPoint } from './crossSection';

export interface GroundShot extends SectionPoint {
  name: string;
  /** Along the alignment. */
  distance: number;
}

export interface ShotGroup {
  /** The mean distance of the shots. */
  distance: number;
  /** From the first shot to the last, along the alignment. */
  spread: number;
  shots: GroundShot[];
  /** In order of offset. Shots at one offset are averaged. */
  ground: SectionPoint[];
}

/** Sorts by `key` and starts a new cluster after each gap wider than `maxGap`. */
function clusterShots(
  shots: readonly GroundShot[],
  key: 'distance' | 'offset',
  maxGap: number,
): GroundShot[][] {
  const sortedShots = [...shots].sort((first, second) => first[key] - second[key]);
  const clusters: GroundShot[][] = [];
  sortedShots.forEach((shot, index) => {
    if (index === 0 || shot[key] - sortedShots[index - 1][key] > maxGap) clusters.push([]);
    clusters[clusters.length - 1].push(shot);
  });
  return clusters;
}

/** Groups shots into cross-sections: consecutive shots within `tolerance` belong to one. */
export function groupSections(shots: readonly GroundShot[], tolerance: number): ShotGroup[] {
  return clusterShots(shots, 'distance', tolerance).map((group) => ({
    distance: computeMean(group, (shot) => shot.distance),
    spread: group[group.length - 1].distance - group[0].distance,
    shots: group,
    ground: clusterShots(group, 'offset', 2 * LENGTH_TOLERANCE).map((cluster) => ({
      offset: computeMean(cluster, (shot) => shot.offset),
      level: computeMean(cluster, (shot) => shot.level),
    })),
  }));
}
