import type { Job } from '@/core/job';
import { visitInSlices } from '@/core/slices';
import type { Alignment } from '@/model/datasets/alignment';
import { ROAD_SIDES } from '@/model/datasets/road';
import type { Polyline } from '@/model/geometry';

import { createCentreline } from '../alignment/centreline';
import { listSectionDistances } from './listSectionDistances';
import { computeRoadSection, getTemplatedRoad } from './roadSection';

/** Metres. A chord of this length is 25 mm from an arc of radius 20 m. */
const MIN_INTERVAL = 2;
const MAX_INTERVAL_COUNT = 2000;

/** The template strings in plan, as chords for drawing. A string breaks where a template lacks it. */
export function* traceRoadStrings(alignment: Alignment): Job<Polyline[]> {
  const road = getTemplatedRoad(alignment);
  if (!road) return [];
  const centreline = createCentreline(alignment);
  const interval = Math.max(MIN_INTERVAL, centreline.length / MAX_INTERVAL_COUNT);
  const lines = new Set<Polyline>();
  let openLines = new Map<string, Polyline>();
  yield* visitInSlices(yield* listSectionDistances(alignment, road, interval), (distance) => {
    const section = computeRoadSection(road, distance, 0);
    const previousLines = openLines;
    openLines = new Map();
    for (const side of ROAD_SIDES) {
      for (const { id, offset } of section?.[side].strings ?? []) {
        const key = `${side} ${id}`;
        const line = previousLines.get(key) ?? { vertices: [], isClosed: false };
        const { e, n } = centreline.computePosition(distance, side === 'left' ? -offset : offset);
        line.vertices.push({ e, n });
        openLines.set(key, line);
        if (line.vertices.length > 1) lines.add(line);
      }
    }
  });
  return [...lines];
}
