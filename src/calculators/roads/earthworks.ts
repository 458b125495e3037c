import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Failure,
  type FieldPath,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import {
  type CatchPoint,
  computeCrossSection,
  createPlaneFormation,
  type CrossSection,
  type Formation,
} from '@/domain/earthworks/crossSection';
import { computeVolumes, type SectionAreas, type Volumes } from '@/domain/earthworks/volume';
import { insertZeroSections } from '@/domain/earthworks/zeroSections';
import { computeRoadSection, getTemplatedRoad } from '@/domain/roads/roadSection';
import { createRoadFormation } from '@/domain/roads/sectionLevels';
import type { Alignment } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { readCrossfall } from './alignmentFields';
import type { EarthworksInput } from './crossSectionFields';
import { type GroundSection, warnOfUndesignedSections } from './groundSections';

/** Bounds the drawings in the stored report. Tables and volumes have every section. */
const MAX_DRAWN_SECTION_COUNT = 200;

export type DesignedSection = CrossSection & { chainage: number; distance: number };

export type SectionSummary = Omit<DesignedSection, 'ground' | 'design' | 'regions'> & {
  /** Of the left and the right catch point; empty without a centreline. */
  catchPositions: PlanePoint[];
};

export interface Earthworks {
  centreline: Centreline | null;
  sections: SectionSummary[];
  drawnSections: DesignedSection[];
  /** The sections that the volumes are taken between, including any added zero sections. */
  areas: SectionAreas[];
  /** Null for a single section. */
  volumes: Volumes | null;
  getChainage: (distance: number) => number;
}

function listExtensionWarnings(sections: SectionSummary[]): Warning[] {
  const [first, ...others] = sections.filter(
    (section) => section.leftCatch.miss ?? section.rightCatch.miss,
  );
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

/** Gives the formation of a section; null where a road has no cross-section. */
export type FormationSource = (section: GroundSection) => Formation | null;

export function resolveFormation(
  input: EarthworksInput,
  alignment: Alignment | null,
): Outcome<FormationSource> {
  if (input.formation === 'typed') {
    const template = {
      formationWidth: requireValue(input.formationWidth, 'formationWidth'),
      crossfall: readCrossfall(input),
      cutSlope: requireValue(input.cutSlope, 'cutSlope'),
      fillSlope: requireValue(input.fillSlope, 'fillSlope'),
    };
    return createSuccess(({ formationLevel }) => createPlaneFormation(formationLevel, template));
  }
  const road = alignment && getTemplatedRoad(alignment);
  if (!road)
    return createFailure(
      'noTemplate',
      ['formation'],
      msg('This centreline has no template. Give it one on the Design tab.'),
    );
  return createSuccess(({ distance, formationLevel }) => {
    const section = computeRoadSection(road, distance, formationLevel);
    return section && createRoadFormation(section);
  });
}

/** A typed formation accepts ground that only stops short, as in a section of one level. */
function findBatterFailure(
  sections: readonly SectionSummary[],
  { formation }: EarthworksInput,
  groundPath: FieldPath,
): Failure | null {
  const isRefused = ({ miss }: CatchPoint): boolean =>
    miss === 'diverging' || (miss === 'short' && formation === 'road');
  const [first, ...others] = sections.filter(
    ({ leftCatch, rightCatch }) => isRefused(leftCatch) || isRefused(rightCatch),
  );
  if (!first) return null;
  const isLeft = isRefused(first.leftCatch);
  const isCut = (isLeft ? first.leftCatch : first.rightCatch).height > 0;
  return createFailure(
    'noCatchPoint',
    formation === 'road' ? groundPath : [isCut ? 'cutSlope' : 'fillSlope'],
    msg(
      'The {isLeft, select, true {left} other {right}} {isCut, select, true {cut} other {fill}} batter never meets the ground at chainage {chainage}{count, plural, =0 {} one {, and # more section has the same fault} other {, and # more sections have the same fault}}. Give ground further out, steepen the batter, or turn on Level ground beyond the survey.',
      {
        isLeft,
        isCut,
        chainage: { kind: 'chainage', value: first.chainage },
        count: others.length,
      },
    ),
  );
}

/** Areas, catch points and volumes. A fault of the ground is reported at `groundPath`. */
export function* computeEarthworks(
  groundSections: readonly GroundSection[],
  { centreline, getFormation }: { centreline: Centreline | null; getFormation: FormationSource },
  input: EarthworksInput,
  groundPath: FieldPath,
): Job<Outcome<Earthworks>> {
  const sections: SectionSummary[] = [];
  const drawnSections: DesignedSection[] = [];
  const drawingStride = Math.ceil(groundSections.length / MAX_DRAWN_SECTION_COUNT);
  for (const [index, groundSection] of groundSections.entries()) {
    const { chainage, distance, ground } = groundSection;
    const formation = getFormation(groundSection);
    yield index / groundSections.length;
    if (!formation) continue;
    const section = computeCrossSection(ground, formation);
    if (sections.length % drawingStride === 0)
      drawnSections.push({ chainage, distance, ...section });
    const { formationLevel, leftCatch, rightCatch, cutArea, fillArea } = section;
    const catchPositions = [leftCatch, rightCatch].flatMap(
      ({ offset }) => centreline?.computePosition(distance, offset) ?? [],
    );
    sections.push({
      chainage,
      distance,
      formationLevel,
      leftCatch,
      rightCatch,
      catchPositions,
      cutArea,
      fillArea,
    });
  }
  if (sections.length === 0)
    return createFailure(
      'noSections',
      ['formation'],
      msg('The road has no cross-section at any of these chainages'),
    );
  const failure = input.extendsGround ? null : findBatterFailure(sections, input, groundPath);
  if (failure) return failure;

  const getChainage = (distance: number): number =>
    centreline?.computePosition(distance).chainage ?? distance;
  const areas = input.zeroSections === 'add' ? insertZeroSections(sections, getChainage) : sections;
  const volumes = sections.length > 1 ? computeVolumes(areas, input) : createSuccess(null);
  if (!volumes.ok) return volumes;
  return createSuccess(
    { centreline, sections, drawnSections, areas, volumes: volumes.value, getChainage },
    [
      ...warnOfUndesignedSections(groundSections.length - sections.length),
      ...listExtensionWarnings(sections),
      ...volumes.warnings,
    ],
  );
}
