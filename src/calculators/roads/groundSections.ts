import type { Job } from '@/core/job';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import { resolveDistance } from '@/domain/alignment/chainage';
import { projectPoints } from '@/domain/alignment/projectPoints';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { type GroundShot, groupSections, type ShotGroup } from '@/domain/earthworks/groupSections';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { getMeasuredLevel } from '@/model/point';

import { warnByName } from '../core/reportParts';
import type { CrossSectionInput } from './crossSectionFields';

/** The ground and the formation's centreline level at one chainage. */
export interface GroundSection {
  chainage: number;
  distance: number;
  /** With a road's template, this is the level of the profile. */
  formationLevel: number;
  /** At least one point, in order of strictly increasing offset. */
  ground: SectionPoint[];
}

type Shot = NonNullable<CrossSectionInput['shots']>[number] & { index: number };

interface TypedSection {
  chainage: number;
  distance: number;
  shots: Shot[];
}

/** A row with a blank or repeated chainage continues the section above it. */
function splitShots(shots: Shot[], centreline: Centreline | null): Outcome<TypedSection[]> {
  const sections: TypedSection[] = [];
  for (const shot of shots) {
    const { chainage, zone } = shot;
    const path = ['shots', shot.index, 'chainage'];
    const previous = sections.at(-1);
    const isSameZone = zone === null || zone === previous?.shots[0].zone;
    if (previous && (chainage === null || (chainage === previous.chainage && isSameZone))) {
      previous.shots.push(shot);
      continue;
    }
    if (chainage === null) return createFailure('blank', path, msg('Enter the first chainage'));
    const distance = centreline
      ? resolveDistance(centreline.zones, { chainage, zone }, path)
      : createSuccess(chainage);
    if (!distance.ok) return distance;
    if (previous && distance.value <= previous.distance) {
      return createFailure('notIncreasing', path, msg('Chainage must increase'));
    }
    sections.push({ chainage, distance: distance.value, shots: [shot] });
  }
  return createSuccess(sections);
}

function completeSection(
  { shots, ...station }: TypedSection,
  defaultLevel: number | null,
): Outcome<GroundSection> {
  const levelShots = shots.filter((shot) => shot.formationLevel !== null);
  const formationLevel = levelShots[0]?.formationLevel ?? defaultLevel;
  if (formationLevel === null) {
    return createFailure(
      'blank',
      ['shots', shots[0].index, 'formationLevel'],
      msg('Enter the formation level of this section'),
    );
  }
  const conflict = levelShots.find((shot) => shot.formationLevel !== formationLevel);
  if (conflict) {
    return createFailure(
      'conflict',
      ['shots', conflict.index, 'formationLevel'],
      msg('A section has one formation level, at its centreline'),
    );
  }
  const sortedShots = [...shots].sort((first, second) => first.offset - second.offset);
  const repeat = sortedShots.find(
    (shot, index) => index > 0 && shot.offset - sortedShots[index - 1].offset < LENGTH_TOLERANCE,
  );
  if (repeat) {
    return createFailure(
      'duplicate',
      ['shots', repeat.index, 'offset'],
      msg('This section already has a level at this offset'),
    );
  }
  const ground = sortedShots.map(({ offset, level }) => ({ offset, level }));
  return createSuccess({ ...station, formationLevel, ground });
}

/** Sections from typed offsets and levels. A typed formation level overrides the profile. */
export function readTypedSections(
  input: CrossSectionInput,
  centreline: Centreline | null,
): Outcome<GroundSection[]> {
  const shots = requireValue(input.shots, 'shots').map((shot, index) => ({ ...shot, index }));
  const typedSections = splitShots(shots, centreline);
  if (!typedSections.ok) return typedSections;
  const sections: GroundSection[] = [];
  for (const typedSection of typedSections.value) {
    const z = centreline?.computePosition(typedSection.distance).z ?? null;
    if (z === null && input.formation === 'road')
      return createFailure(
        'noDesignLevel',
        ['shots', typedSection.shots[0].index, 'chainage'],
        msg('The profile does not reach this chainage'),
      );
    const section = completeSection(typedSection, z === null ? null : z - (input.depth ?? 0));
    if (!section.ok) return section;
    sections.push(section.value);
  }
  return createSuccess(sections);
}

/** Sections from project points, grouped by their chainages. */
export function* readSurveyedSections(
  input: CrossSectionInput,
  centreline: Centreline,
): Job<Outcome<GroundSection[]>> {
  const tolerance = requireValue(input.tolerance, 'tolerance');
  const shots: GroundShot[] = [];
  const namesWithoutLevel: string[] = [];
  const outsideNames: string[] = [];
  for (const { point, position } of yield* projectPoints(
    centreline,
    requireValue(input.points, 'points'),
  )) {
    const { distance, offset } = position;
    const level = getMeasuredLevel(point);
    if (level === null) namesWithoutLevel.push(point.name);
    else if (position.isBeyondEnd || position.z === null) outsideNames.push(point.name);
    else shots.push({ name: point.name, distance, offset, level });
  }
  const groups = groupSections(shots, tolerance);
  const scatteredGroup = groups.find((group) => group.spread > 2 * tolerance);
  if (scatteredGroup) {
    return createFailure(
      'scattered',
      ['points'],
      msg(
        'The points near chainage {chainage} are not in a line across the road. Choose only the section points, or raise the tolerance.',
        {
          chainage: {
            kind: 'chainage',
            value: centreline.computePosition(scatteredGroup.distance).chainage,
          },
        },
      ),
    );
  }
  // A benchmark or control point beside the road must not become a level section of its own.
  const isStray = ({ ground }: ShotGroup): boolean =>
    ground.length === 1 && Math.abs(ground[0].offset) > (input.formationWidth ?? tolerance) / 2;
  const sections = groups
    .filter((group) => !isStray(group))
    .map(({ distance, ground }) => {
      const { chainage, z } = centreline.computePosition(distance);
      return {
        chainage,
        distance,
        ground,
        formationLevel: requireValue(z, 'z') - (input.depth ?? 0),
      };
    });
  if (sections.length === 0) {
    return createFailure(
      'noSections',
      ['points'],
      msg('None of these points has a measured level and lies on the design'),
    );
  }
  const strayNames = groups
    .filter(isStray)
    .flatMap((group) => group.shots.map((shot) => shot.name));
  return createSuccess(sections, [
    ...warnByName('noLevel', msg('Left out, with no measured level'), namesWithoutLevel),
    ...warnByName('beyondEnd', msg('Left out, beyond the end of the design'), outsideNames),
    ...warnByName('strayPoint', msg('Left out, on no section'), strayNames),
  ]);
}

/** The ground sections that were imported with the alignment, where it has a profile. */
export function readImportedSections(
  input: CrossSectionInput,
  centreline: Centreline | null,
): Outcome<GroundSection[]> {
  const importedSections = input.alignment?.content.road?.groundSections ?? [];
  const sections = importedSections.flatMap(({ distance, ground }) => {
    const { chainage, z } = requireValue(centreline, 'centreline').computePosition(distance);
    return z === null ? [] : { chainage, distance, ground, formationLevel: z - (input.depth ?? 0) };
  });
  if (sections.length === 0)
    return createFailure(
      'noSections',
      ['source'],
      msg('This needs an alignment with a profile and ground sections, from a LandXML file'),
    );
  return createSuccess(
    sections,
    warnOfUndesignedSections(importedSections.length - sections.length),
  );
}

export function warnOfUndesignedSections(count: number): Warning[] {
  const message = msg(
    '{count, plural, one {# section is} other {# sections are}} left out, beyond the ends of the design.',
    { count },
  );
  return includeIf(count > 0, { code: 'outsideDesign', message });
}
