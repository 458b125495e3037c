import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { createPegReviser } from '@/domain/stakeout/createPegReviser';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import { createGroundStakeLine, findLineworkLine } from '@/domain/stakeout/stakeTarget';
import type { Linework } from '@/model/datasets/linework';
import type { DesignLink, LineLink } from '@/model/stakedPeg';

import type { LineworkRevision } from './lineworkRevision';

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

    const key = [lineIndex, segmentIndex, design.groundFactor].join();
    if (!revisers.has(key)) {
      const findStakeLine = (
        linework: Linework,
        link: LineLink & { kind: 'linework' },
      ): StakeLine | null => {
        const linkedLine = findLineworkLine(linework, link);
        return linkedLine && createGroundStakeLine(linkedLine, design.groundFactor, grid);
      };
      const [oldLine, newLine] = [findStakeLine(before, design.line), findStakeLine(after, line)];
      revisers.set(key, oldLine && newLine && createPegReviser(oldLine, newLine));
    }
    return { ...(revisers.get(key)?.(design) ?? design), line };
  };
}
