import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Warning } from '@/core/outcome';

import type { ExportJob, MapRequest } from '../exportRequest';
import {
  describeControlCharacters,
  describeFlattenedFigures,
  describeLimitation,
} from '../limitations';
import { type FeatureGroup, locateFeatures } from './locateFeatures';

export interface MapFormat {
  isXml: boolean;
  serialize(groups: FeatureGroup[], request: MapRequest): Job<string>;
}

function describeDatum({ project }: MapRequest): Warning[] {
  const { system } = project.georeference;
  if (system.kind !== 'projected' || !system.isReceiverOnDatum) return [];
  const message = msg(
    'Latitudes and longitudes are on the datum of {name}, as the receiver gives them. Other software will take them as WGS 84.',
    { name: system.name },
  );
  return [{ code: 'notWgs84', message }];
}

function listLimitations([pointGroup, ...figureGroups]: FeatureGroup[]): Warning[] {
  const figures = figureGroups.flatMap(({ figure, features, omitted }) =>
    figure && (features.length > 0 || omitted.length === 0) ? figure : [],
  );
  const omittedFigures = figureGroups.flatMap(({ figure, features, omitted }) =>
    figure && omitted.length > 0
      ? { name: features.length > 0 ? msg('part of {name}', { name: figure.name }) : figure.name }
      : [],
  );
  return [
    ...describeLimitation(
      'noLatitude',
      msg('left out, because local or assumed coordinates have no latitude and longitude'),
      [...omittedFigures, ...pointGroup.omitted],
    ),
    ...describeLimitation(
      'noElevation',
      msg('no elevation, which some software reads as 0'),
      pointGroup.features.filter(({ positions }) => positions[0].length < 3),
    ),
    ...describeFlattenedFigures(figures),
  ];
}

/** A file of latitudes and longitudes, with the project's elevations in metres. */
export function* writeMapFile(request: MapRequest, format: MapFormat): ExportJob {
  const groups = yield* scaleProgress(locateFeatures(request), 0, 0.5);
  const filledGroups = groups.filter(({ features }) => features.length > 0);
  if (filledGroups.length === 0) {
    return createFailure(
      'noLatitude',
      [],
      msg(
        'Nothing here has a latitude and longitude. Set the coordinate system or calibrate the site, or export DXF.',
      ),
    );
  }
  return createSuccess(yield* scaleProgress(format.serialize(filledGroups, request), 0.5, 1), [
    ...listLimitations(groups),
    ...describeDatum(request),
    ...(format.isXml ? describeControlCharacters(request) : []),
  ]);
}
