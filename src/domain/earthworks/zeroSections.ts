import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';

import { getSectionDistance, type SectionAreas } from './volume';

export interface ZeroSection {
  /** Index of the section that follows it. */
  index: number;
  distance: number;
}

/** Positive for all cut, negative for all fill, and 0 for a mixed or empty section. */
function getSignedArea({ cutArea, fillArea }: SectionAreas): number {
  return cutArea > 0 && fillArea > 0 ? 0 : cutArea - fillArea;
}

/** Where the area, taken as linear, is 0 in each interval between all cut and all fill. */
export function findZeroSections(sections: readonly SectionAreas[]): ZeroSection[] {
  const zeroSections: ZeroSection[] = [];
  for (let index = 1; index < sections.length; index++) {
    const startArea = getSignedArea(sections[index - 1]);
    const endArea = getSignedArea(sections[index]);
    if (startArea * endArea >= 0) continue;
    const start = getSectionDistance(sections[index - 1]);
    const end = getSectionDistance(sections[index]);
    const distance = start + ((end - start) * startArea) / (startArea - endArea);
    if (Math.min(distance - start, end - distance) > LENGTH_TOLERANCE) {
      zeroSections.push({ index, distance });
    }
  }
  return zeroSections;
}

/** `sections` with every zero section added. `getChainage` labels a distance. */
export function insertZeroSections(
  sections: readonly SectionAreas[],
  getChainage: (distance: number) => number = (distance) => distance,
): SectionAreas[] {
  const result = [...sections];
  for (const { index, distance } of findZeroSections(sections).reverse()) {
    result.splice(index, 0, { chainage: getChainage(distance), distance, cutArea: 0, fillArea: 0 });
  }
  return result;
}
