import { normalizeSignedAngle } from '@/core/angles';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { createPegReviser } from '@/domain/stakeout/createPegReviser';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import { createGroundStakeLine, findLineworkLine } from '@/domain/stakeout/stakeTarget';
import type { Linework } from '@/model/datasets/linework';
import type { DesignLink, LineDesignLink, LineLink } from '@/model/stakedPeg';

import type { LineworkRevision } from './lineworkRevision';
import { linkRedividedSide } from './reviseSnapLink';

type LineworkDesign = LineDesignLink & { line: LineLink & { kind: 'linework' } };

function findStakeLine(
  linework: Linework,
  design: LineworkDesign,
  grid: ProjectGrid,
): StakeLine | null {
  const linkedLine = findLineworkLine(linework, design.line);
  return linkedLine && createGroundStakeLine(linkedLine, design.groundFactor, grid);
}

/** A peg on one side keeps its position when `revision` only divides or joins that side. Otherwise null. */
function relinkRedividedSide(
  design: LineworkDesign,
  revision: LineworkRevision,
  grid: ProjectGrid,
): LineDesignLink | null {
  const { lineIndex, segmentIndex } = design.line;
  if (segmentIndex === undefined || !design.station) return null;
  const oldStation = findStakeLine(revision.before, design, grid)?.computeStation(
    design.station.chainage,
  );
  const link = oldStation && linkRedividedSide({ lineIndex, segmentIndex }, oldStation, revision);
  if (!link) return null;
  const newDesign = { ...design, line: { ...design.line, ...link.side } };
  const station = findStakeLine(revision.after, newDesign, grid)?.findNearestStation(oldStation);
  if (!station) return null;
  const isReversed = Math.abs(normalizeSignedAngle(station.bearing - oldStation.bearing)) > 90;
  return {
    ...newDesign,
    offset: isReversed ? 0 - design.offset : design.offset,
    station: { chainage: station.distance, distance: station.distance },
  };
}

/** Returns a function that redirects the design of a staked peg to `revision.after`. */
export function createDesignRelinker(
  revision: LineworkRevision,
  grid: ProjectGrid,
): (design: DesignLink) => DesignLink {
  const { before, after, matchLine, matchSide, keepsDirections } = revision;
  const revisers = new Map<string, ReturnType<typeof createPegReviser> | null>();
  return (design) => {
    if (design.kind === 'vertex') {
      const { lineIndex, segmentIndex } = matchSide(
        { lineIndex: design.lineIndex, segmentIndex: design.vertexIndex },
        'vertex',
      );
      return { ...design, lineIndex, vertexIndex: segmentIndex };
    }
    if (design.kind !== 'line' || design.line.kind !== 'linework') return design;
    const { lineIndex, segmentIndex } = design.line;
    const indices =
      segmentIndex === undefined
        ? { lineIndex: matchLine(lineIndex) }
        : matchSide({ lineIndex, segmentIndex });
    const line = { ...design.line, ...indices };
    if (keepsDirections) return { ...design, line };
    const oldDesign = { ...design, line: design.line };
    const partDesign = relinkRedividedSide(oldDesign, revision, grid);
    if (partDesign) return partDesign;

    const key = [lineIndex, segmentIndex, design.groundFactor].join();
    if (!revisers.has(key)) {
      const oldLine = findStakeLine(before, oldDesign, grid);
      const newLine = findStakeLine(after, { ...design, line }, grid);
      revisers.set(key, oldLine && newLine && createPegReviser(oldLine, newLine));
    }
    return { ...(revisers.get(key)?.(design) ?? design), line };
  };
}
