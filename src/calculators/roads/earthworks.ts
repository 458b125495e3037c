import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type FieldPath,
  type Outcome,
  type Warning,
} from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import { computeCrossSection, type CrossSection } from '@/domain/earthworks/crossSection';
import { computeVolumes, type SectionAreas, type Volumes } from '@/domain/earthworks/volume';
import { insertZeroSections } from '@/domain/earthworks/zeroSections';

import { readCrossfall } from './alignmentFields';
import type { EarthworksInput } from './crossSectionFields';
import type { GroundSection } from './groundSections';

/** Each section has a drawing in the stored report. */
export const MAX_SECTION_COUNT = 200;

export type DesignedSection = CrossSection & { chainage: number; distance: number };

export interface Earthworks {
  centreline: Centreline | null;
  sections: DesignedSection[];
  /** The sections that the volumes are taken between, including any added zero sections. */
  areas: SectionAreas[];
  /** Null for a single section. */
  volumes: Volumes | null;
  getChainage: (distance: number) => number;
}

function listExtensionWarnings(sections: DesignedSection[]): Warning[] {
  const [first, ...others] = sections.filter((section) => section.isGroundExtended);
  if (!first) return [];
  return [
    {
      code: 'groundExtended',
      message:
        others.length > 0
          ? msg(
              'The ground levels stop short of a catch point at chainage {chainage} and {count, plural, one {# more section} other {# more sections}}. The ground is taken as level beyond the last point.',
              { chainage: { kind: 'chainage', value: first.chainage }, count: others.length },
            )
          : msg(
              'The ground levels stop short of a catch point at chainage {chainage}. The ground is taken as level beyond the last point.',
              { chainage: { kind: 'chainage', value: first.chainage } },
            ),
    },
  ];
}

/** Areas, catch points and volumes. Too many sections fail at `sourcePath`. */
export function* computeEarthworks(
  groundSections: readonly GroundSection[],
  centreline: Centreline | null,
  input: EarthworksInput,
  sourcePath: FieldPath,
): Job<Outcome<Earthworks>> {
  if (groundSections.length > MAX_SECTION_COUNT) {
    const message = msg('This makes {count} sections. The limit is {limit}.', {
      count: groundSections.length,
      limit: MAX_SECTION_COUNT,
    });
    return createFailure('tooManySections', sourcePath, message);
  }
  const template = { ...input, crossfall: readCrossfall(input) };
  const sections: DesignedSection[] = [];
  for (const { chainage, distance, ground, formationLevel } of groundSections) {
    sections.push({ chainage, distance, ...computeCrossSection(ground, formationLevel, template) });
    yield sections.length / groundSections.length;
  }
  const getChainage = (distance: number): number =>
    centreline?.computePosition(distance).chainage ?? distance;
  const areas = input.zeroSections === 'add' ? insertZeroSections(sections, getChainage) : sections;
  const volumes = sections.length > 1 ? computeVolumes(areas, input) : createSuccess(null);
  if (!volumes.ok) return volumes;
  return createSuccess({ centreline, sections, areas, volumes: volumes.value, getChainage }, [
    ...listExtensionWarnings(sections),
    ...volumes.warnings,
  ]);
}
