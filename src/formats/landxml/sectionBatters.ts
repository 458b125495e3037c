import { type Batter, ROAD_SIDES, type RoadSide } from '@/model/datasets/road';

import { listElements, type XmlElement } from '../xml/element';

/** LandXML has no element for a slope that runs to unknown ground, so it is a `Feature` of a section. */
export const BATTER_FEATURE_CODE = 'batter';

export type SectionBatters = Partial<Record<RoadSide, Batter>>;

export function readSectionBatters(section: XmlElement): SectionBatters {
  const batters: SectionBatters = {};
  for (const { attributes, children } of listElements(section, 'Feature')) {
    const side = ROAD_SIDES.find((name) => name === attributes.name);
    const [cutSlope, fillSlope] = ['cutSlope', 'fillSlope'].map((label) =>
      Number(children.find((child) => child.attributes.label === label)?.attributes.value),
    );
    const isValid = [cutSlope, fillSlope].every((slope) => Number.isFinite(slope) && slope >= 0);
    if (side && attributes.code === BATTER_FEATURE_CODE && isValid)
      batters[side] = { cutSlope, fillSlope };
  }
  return batters;
}
