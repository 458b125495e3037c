import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import type { ChangeSet } from '@/model/changeSet';
import { createTypedObservation, type GnssObservation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import { planCodeRedirection } from '../codes/planCodeRedirection';
import { setOwnLevel } from '../dependencies/storedOutputs';
import { reduceShot } from '../measurement/planCapture';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

type PointPosition =
  | ({ kind: 'grid' } & Pick<SurveyPoint, 'e' | 'n' | 'z'>)
  | ({ kind: 'geographic' } & Pick<
      GnssObservation,
      'latitude' | 'longitude' | 'rawHeight' | 'heightReference'
    >);

/** What the user can type for a point. A value that was not edited is passed unrounded. */
export type PointEdit = Partial<Pick<SurveyPoint, 'name' | 'code' | 'attributes'>> & {
  position?: PointPosition;
};

/** A typed position no longer follows its observation or calculation. It is the same mark, so it keeps its level. */
function setGridPosition(
  point: SurveyPoint,
  { e, n, z }: Pick<SurveyPoint, 'e' | 'n' | 'z'>,
): SurveyPoint {
  const levelledPoint = z === point.z ? point : setOwnLevel(point, z);
  if (e !== point.e || n !== point.n) {
    const { positionOrigin } = levelledPoint;
    // Otherwise an adjusted coordinate that was not edited would become the given one.
    const givenPosition = (!positionOrigin?.isDetached && positionOrigin?.givenPosition) || point;
    return {
      ...levelledPoint,
      e: e === point.e ? givenPosition.e : e,
      n: n === point.n ? givenPosition.n : n,
      source: 'typed',
      observation: null,
      positionOrigin: positionOrigin && { ...positionOrigin, isDetached: true },
    };
  }
  if (z === point.z || !point.observation) return levelledPoint;
  const { antennaOffset: _antennaOffset, ...observation } = point.observation;
  return {
    ...levelledPoint,
    observation: {
      ...observation,
      rawHeight: z,
      heightReference: 'projectDatum',
      poleHeight: 0,
      verticalAccuracy: null,
    },
  };
}

function setGeographicPosition(
  point: SurveyPoint,
  position: Extract<PointPosition, { kind: 'geographic' }>,
): SurveyPoint {
  const { latitude, longitude, rawHeight, heightReference } = position;
  const { observation } = point;
  const isMoved = latitude !== observation?.latitude || longitude !== observation.longitude;
  const isHeightEdited =
    rawHeight !== (observation?.rawHeight ?? null) ||
    heightReference !== (observation?.heightReference ?? 'projectDatum');
  if (!isMoved && !isHeightEdited) return point;
  const baseObservation = isMoved ? createTypedObservation(position, rawHeight) : observation;
  return {
    ...point,
    source: isMoved ? 'typed' : point.source,
    positionOrigin: null,
    levelOrigin: isHeightEdited ? null : point.levelOrigin,
    observation: {
      ...baseObservation,
      poleHeight: observation?.poleHeight ?? 0,
      ...(observation?.antennaOffset !== undefined && { antennaOffset: observation.antennaOffset }),
      rawHeight,
      heightReference,
    },
  };
}

/** Saves a typed point. `original` is the stored point, or a blank one with a new id. */
export async function planPointEdit(
  reader: ProjectReader,
  original: SurveyPoint,
  { position, ...properties }: PointEdit,
): Promise<ChangeSet> {
  const project = await readProject(reader, original.projectId);
  let point = { ...original, ...properties };
  if (position)
    point =
      position.kind === 'grid'
        ? setGridPosition(point, position)
        : setGeographicPosition(point, position);
  const isRenamed =
    getNameKey(point.name) !== getNameKey(original.name) &&
    (await reader.getPoints(project.id)).findById(point.id);
  const newNames = new Map(isRenamed ? [[getNameKey(original.name), point.name]] : []);
  const { points, deletions } = await planCodeRedirection(reader, project.id, newNames);
  const recodedPoints = points?.put?.filter(({ id }) => id !== original.id) ?? [];
  if (!point.observation || point.observation === original.observation) {
    return {
      project: { georeference: initializeSiteHeight(project.georeference, [point]) },
      points: { put: [point, ...recodedPoints] },
      deletions,
    };
  }
  const {
    georeference,
    point: { e, n, z },
  } = await reduceShot(project, point.observation);
  return {
    project: { georeference },
    points: { put: [{ ...point, e, n, z: point.levelOrigin ? point.z : z }, ...recodedPoints] },
    deletions,
  };
}
