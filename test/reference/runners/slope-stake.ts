import { alignmentCalculator } from '@/calculators/roads/alignment';
import { crossSectionsCalculator } from '@/calculators/roads/crossSections';

import {
  computeCase,
  createStraightRoadTexts,
  getTableRows,
  linkAlignment,
} from '../../support/roads';

export function runCase({ input, unit }) {
  const { side } = input;
  const design = {
    ...createStraightRoadTexts(input.hingeElevation),
    isAsymmetric: true,
    strings: [
      { side, kind: 'verge', width: Math.abs(input.hingeOffset), crossfall: 0 },
      { side, kind: 'batter', cutSlope: input.cutSlopeRatio, fillSlope: input.fillSlopeRatio },
    ],
  };
  const links = linkAlignment(computeCase(alignmentCalculator, design, unit).dataset.content);
  const shots = input.ground.map(({ offset, elevation }) => ({
    chainage: 100,
    offset,
    level: elevation,
  }));
  const { report, unitLength } = computeCase(
    crossSectionsCalculator,
    { centreline: 'alignment', formation: 'road', shots },
    unit,
    links,
  );
  const [section] = getTableRows(report, 'sections');
  return {
    catchOffset: section[`${side}_catch_offset`] / unitLength,
    catchElevation: section[`${side}_catch_level`] / unitLength,
    isCut: section[`${side}_catch_height`] > 0,
  };
}
