import { type Job, scaleProgress } from '@/core/job';
import { type Label, msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import type { Station } from '@/domain/alignment/stations';
import { computeDistance } from '@/domain/geometry/plane';
import { createProfileTracer, type ProfileTracer } from '@/domain/surface/profile';
import { POSITION_TOLERANCE } from '@/domain/surface/tolerance';
import type { Surface } from '@/model/datasets/surface';

import type { GroundSection } from '../roads/groundSections';

interface SectionRequest {
  surface: Surface;
  centreline: Centreline;
  stations: Station[];
  /** How far the ground is read to each side of the centreline. */
  sideWidth: number;
  /** Of the formation, below the profile. */
  depth: number;
}

/** The unbroken ground that passes under the centreline; null when there is none. */
function cutGround(
  traceProfile: ProfileTracer,
  { centreline, sideWidth }: SectionRequest,
  station: Station,
): GroundSection['ground'] | null {
  const left = centreline.computePosition(station.distance, -sideWidth);
  const right = centreline.computePosition(station.distance, sideWidth);
  const middle = computeDistance(left, right) / 2;
  const run = traceProfile(left, right).find(
    (points) =>
      points.length > 1 &&
      points[0].distance <= middle + POSITION_TOLERANCE &&
      points[points.length - 1].distance >= middle - POSITION_TOLERANCE,
  );
  return (
    run?.map(({ distance, z }) => ({ offset: (distance / middle - 1) * sideWidth, level: z })) ??
    null
  );
}

function warnOfOmissions(code: string, stations: Station[], reason: Label): Warning[] {
  if (stations.length === 0) return [];
  return [
    {
      code,
      message: msg(
        '{count, plural, one {# section left out, at} other {# sections left out, the first at}} chainage {chainage}: {reason}',
        {
          count: stations.length,
          chainage: { kind: 'chainage', value: stations[0].chainage },
          reason,
        },
      ),
    },
  ];
}

/** The ground at right angles to the centreline, with a level at every triangle edge. */
export function* cutSections(request: SectionRequest): Job<Outcome<GroundSection[]>> {
  const { surface, centreline, stations, depth } = request;
  const traceProfile = yield* scaleProgress(createProfileTracer(surface), 0, 0.5);
  const sections: GroundSection[] = [];
  const offSurface: Station[] = [];
  const offProfile: Station[] = [];
  for (const [index, station] of stations.entries()) {
    yield 0.5 + (0.5 * index) / stations.length;
    const { chainage, distance } = station;
    const ground = cutGround(traceProfile, request, station);
    const { z } = centreline.computePosition(distance);
    if (!ground) offSurface.push(station);
    else if (z === null) offProfile.push(station);
    else sections.push({ chainage, distance, ground, formationLevel: z - depth });
  }
  if (sections.length === 0) {
    return createFailure(
      'noSections',
      ['centreline'],
      msg('No section with a design level falls on the surface'),
    );
  }
  const isInGap = ({ distance }: Station): boolean =>
    distance > sections[0].distance && distance < sections[sections.length - 1].distance;
  return createSuccess(sections, [
    ...warnOfOmissions(
      'surfaceGap',
      offSurface.filter(isInGap),
      msg('the surface has a gap, and the volumes run straight across it.'),
    ),
    ...warnOfOmissions(
      'offSurface',
      offSurface.filter((station) => !isInGap(station)),
      msg('the centreline runs beyond the surface.'),
    ),
    ...warnOfOmissions('noDesignLevel', offProfile, msg('there is no design level.')),
  ]);
}
