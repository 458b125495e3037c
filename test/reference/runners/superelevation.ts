import { alignmentCalculator } from '@/calculators/roads/alignment';
import { chainageOffsetCalculator } from '@/calculators/roads/chainageOffset';

import { computeCase, createStraightRoadTexts, linkAlignment } from '../../support/roads';

export function runCase({ input: { stations, centrelineElevation, chainage, offset }, unit }) {
  const design = {
    ...createStraightRoadTexts(
      centrelineElevation,
      Math.max(chainage, stations.at(-1).chainage) + 100,
    ),
    strings: [{ kind: 'lane', width: Math.abs(offset) + 1, crossfall: -2 }],
    superelevation: stations.map((row) => ({
      chainage: row.chainage,
      left: row.leftCrossfallPercent,
      right: row.rightCrossfallPercent,
    })),
  };
  const links = linkAlignment(computeCase(alignmentCalculator, design, unit).dataset.content);
  const { values, unitLength } = computeCase(
    chainageOffsetCalculator,
    { positions: [{ chainage, offset }] },
    unit,
    links,
  );
  return { elevation: values.result_design_level / unitLength };
}
