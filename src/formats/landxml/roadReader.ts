import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { computeAlignmentLength } from '@/domain/alignment/alignment';
import { evaluateProfile, listGradeChanges } from '@/domain/alignment/profile';
import { getTemplatedRoad, listLiftWarnings } from '@/domain/roads/roadSection';
import type { Alignment } from '@/model/datasets/alignment';
import {
  EMPTY_ROAD,
  type RoadDesign,
  type RoadPart,
  type RoadTemplate,
} from '@/model/datasets/road';
import { formatNameList } from '@/quantities/formatText';

import { listElements } from '../xml/element';
import { LandXmlError, readAngle, type ReadContext, requireLength } from './document';
import { readSectionBatters, type SectionBatters } from './sectionBatters';
import { readSectionSurfaces, type SectionSurface } from './sectionSurfaces';
import { convertToTemplate } from './sectionTemplate';
import { readSuperelevation } from './superelevationReader';

interface FileSections extends Pick<RoadDesign, 'groundSections'> {
  /** In order of distance. The `lift` of each is its centreline level. */
  designs: [distance: number, template: RoadTemplate][];
}

/** Metres. A section further above or below the profile does not have absolute elevations. */
const MAX_LIFT = 5;
const END_TOLERANCE = 0.05;

function* readSections(context: ReadContext, length: number): Job<FileSections> {
  const { source, document, startStation, warnings } = context;
  const elements = listElements(source, 'CrossSects').flatMap((group) =>
    listElements(group, 'CrossSect').map((section) => ({ group, section })),
  );
  const surfacesByDistance = new Map<number, SectionSurface[][]>();
  const battersByDistance = new Map<number, SectionBatters>();
  const unreadNames = new Set<string>();
  let omittedCount = 0;
  for (const [index, { group, section }] of elements.entries()) {
    yield index / elements.length;
    const distance = requireLength(section, 'sta', document) - startStation;
    if (
      readAngle(section, 'angleSkew', document.angularUnit) ||
      distance < -END_TOLERANCE ||
      distance > length + END_TOLERANCE
    ) {
      omittedCount++;
      continue;
    }
    const surfaces = readSectionSurfaces(group, section, context, unreadNames);
    const surfaceSets = surfacesByDistance.get(distance) ?? [[]];
    const lastSet = surfaceSets[surfaceSets.length - 1];
    // A surface that is repeated at one station marks a step in the design.
    const isRepeat = surfaces.some(
      ({ name, isGround }) =>
        !isGround && lastSet.some((other) => !other.isGround && other.name === name),
    );
    if (isRepeat) surfaceSets.push(surfaces);
    else lastSet.push(...surfaces);
    surfacesByDistance.set(distance, surfaceSets);
    battersByDistance.set(distance, readSectionBatters(section));
  }

  const sections: FileSections = { designs: [], groundSections: [] };
  for (const [distance, surfaceSets] of sortByKey([...surfacesByDistance], ([key]) => key)) {
    yield 1;
    const batters = battersByDistance.get(distance) ?? {};
    for (const surfaces of surfaceSets) {
      const designSurfaces = surfaces.filter(({ isGround }) => !isGround);
      if (designSurfaces.length > 0)
        sections.designs.push([distance, convertToTemplate(designSurfaces, batters, unreadNames)]);
    }
    const [groundSurface, ...others] = surfaceSets.flat().filter(({ isGround }) => isGround);
    for (const { name } of others) if (name !== groundSurface.name) unreadNames.add(name);
    const ground = groundSurface?.points
      .filter(({ offset }, index, points) => index === 0 || offset > points[index - 1].offset)
      .map(({ offset, level }) => ({ offset, level }));
    if (ground) sections.groundSections.push({ distance, ground });
  }
  if (omittedCount > 0) {
    const message = msg(
      '{count, plural, one {# cross-section is} other {# cross-sections are}} skewed or off the alignment, and left out',
      { count: omittedCount },
    );
    warnings.push({ code: 'sectionsOmitted', message });
  }
  if (unreadNames.size > 0) {
    const message = msg('Not read in some or all cross-sections: {names}', {
      names: formatNameList([...unreadNames]),
    });
    warnings.push({ code: 'unreadSurface', message });
  }
  return sections;
}

/** Each section is held relative to the profile, so that levels between sections follow its curves. */
function placeSections(
  alignment: Alignment,
  { designs, groundSections }: FileSections,
  warnings: Warning[],
): Alignment {
  const levels = designs
    .filter(([distance], index) => distance !== designs[index - 1]?.[0])
    .map(([distance, { lift }]) => ({ distance, z: lift, curve: null }));
  const profile = alignment.profile.length > 0 || levels.length < 2 ? alignment.profile : levels;
  if (profile === levels) {
    const message = msg(
      'The centreline levels are taken from the cross-sections, with straight grades between them',
    );
    warnings.push({ code: 'profileFromSections', message });
  }
  const gradeChanges = listGradeChanges(profile);
  const placedSections = designs.flatMap(([distance, template]) => {
    const lift = template.lift - (evaluateProfile(gradeChanges, distance)?.z ?? Infinity);
    return Math.abs(lift) <= MAX_LIFT ? { distance, template: { ...template, lift } } : [];
  });
  if (placedSections.length < designs.length) {
    const message = msg(
      '{count, plural, one {# cross-section is} other {# cross-sections are}} not on the profile, and left out',
      { count: designs.length - placedSections.length },
    );
    warnings.push({ code: 'sectionsOffProfile', message });
  }
  if (placedSections.length + groundSections.length === 0) return alignment;

  const templates = placedSections.map(({ template }) => template);
  const listParts = (getItems: (template: RoadTemplate) => { id: string }[]): RoadPart[] =>
    [...new Set(templates.flatMap(getItems).map(({ id }) => id))].map((id) => ({ id, name: id }));
  const message = msg(
    'Read {designCount, plural, one {# design cross-section} other {# design cross-sections}} and {groundCount} of the existing ground',
    { designCount: templates.length, groundCount: groundSections.length },
  );
  warnings.push({ code: 'sectionsRead', message });
  const road = {
    ...EMPTY_ROAD,
    strings: listParts(({ left, right }) => [...right.strings, ...left.strings]),
    layers: listParts(({ layers }) => layers),
    templates,
    templateStations: placedSections.map(({ distance }, templateIndex) => ({
      startDistance: distance,
      templateIndex,
    })),
    groundSections,
  };
  warnings.push(...listLiftWarnings(road));
  return { ...alignment, profile, road };
}

/** `alignment` with its cross-sections and superelevation. A faulty part is left out with a warning. */
export function* readRoad(context: ReadContext, alignment: Alignment): Job<Alignment> {
  let result = alignment;
  try {
    const sections = yield* readSections(context, computeAlignmentLength(alignment));
    result = placeSections(alignment, sections, context.warnings);
  } catch (error) {
    if (!(error instanceof LandXmlError)) throw error;
    const message = msg('The cross-sections are left out. {reason}', {
      reason: [error.reason].flat(),
    });
    context.warnings.push({ code: 'sectionsRefused', message });
  }
  const superelevation = readSuperelevation(context, alignment);
  if (superelevation.length === 0) return result;
  if (!getTemplatedRoad(result)) {
    const message = msg('Its superelevation applies once you give it a template, in New > Road');
    context.warnings.push({ code: 'noTemplate', message });
  }
  return { ...result, road: { ...(result.road ?? EMPTY_ROAD), superelevation } };
}
