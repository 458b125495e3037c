import { dequal } from 'dequal/lite';

import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import type { LineDesignLink } from '@/model/stakedPeg';

import type { ProjectReader } from '../projectReader';

/** Metres along the road within which a catch stake belongs to a cross-section. */
const SECTION_TOLERANCE = 1;

/** The point of the latest catch stake on the road and side of `link`, at `distance` along `line`. */
export async function findCatchPointId(
  reader: ProjectReader,
  projectId: string,
  { link, line, distance }: { link: LineDesignLink; line: StakeLine; distance: number },
): Promise<string | null> {
  const points = await reader.getPoints(projectId);
  const pegs = (await reader.listRecords(projectId, 'stakedPegs')).filter(
    ({ design, pointId, isSuperseded }) => {
      if (isSuperseded || design.kind !== 'line' || !dequal(design.line, link.line)) return false;
      const { part, side, catchPointId } = design.road ?? {};
      if (part !== 'batter' || side !== link.road?.side || catchPointId) return false;
      const point = findPlottedPoint(points, pointId);
      return (
        point && Math.abs(line.findNearestStation(point).distance - distance) < SECTION_TOLERANCE
      );
    },
  );
  return pegs.at(-1)?.pointId ?? null;
}
