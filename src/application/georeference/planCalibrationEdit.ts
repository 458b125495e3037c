import { EMPTY_CALIBRATION } from '@/domain/geodesy/calibration/fitCalibration';
import { createControlLink, getEditedCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import {
  createCalibrationPair,
  putPair,
  replaceCalibration,
} from '@/domain/geodesy/change/editGeoreference';
import type { ChangeSet } from '@/model/changeSet';
import { type Calibration, type CalibrationPair } from '@/model/georeference';
import type { PointList } from '@/model/pointList';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

export interface MarkValues extends Pick<
  CalibrationPair,
  'name' | 'observation' | 'observedPointId' | 'e' | 'n' | 'z'
> {
  /** The point from which the known values were filled. */
  controlPointId?: string;
}

/** An edit that takes effect when the calibration is next applied. */
export type CalibrationEdit =
  /** Without `pairId`, adds a mark. */
  | { kind: 'saveMark'; pairId?: string; values: MarkValues }
  | {
      kind: 'useMark';
      pairId: string;
      values: Partial<Pick<CalibrationPair, 'usesHorizontal' | 'usesVertical'>>;
    }
  | { kind: 'removeMark'; pairId: string }
  | { kind: 'setModels'; values: Partial<Omit<Calibration, 'pairs'>> }
  | { kind: 'discard' };

function editCalibration(
  calibration: Calibration,
  edit: Exclude<CalibrationEdit, { kind: 'discard' }>,
  points: PointList,
): Calibration {
  if (edit.kind === 'setModels') return { ...calibration, ...edit.values };
  const pair = calibration.pairs.find(({ id }) => id === edit.pairId);
  switch (edit.kind) {
    case 'saveMark': {
      const { controlPointId = '', ...values } = edit.values;
      const link = createControlLink(values, points.findById(controlPointId));
      return putPair(calibration, createCalibrationPair({ ...values, ...link }, pair));
    }
    case 'useMark':
      return pair ? putPair(calibration, { ...pair, ...edit.values }) : calibration;
    case 'removeMark':
      return { ...calibration, pairs: calibration.pairs.filter((other) => other !== pair) };
  }
}

export async function planCalibrationEdit(
  reader: ProjectReader,
  projectId: string,
  edit: CalibrationEdit,
): Promise<ChangeSet> {
  const { georeference } = await readProject(reader, projectId);
  if (edit.kind === 'discard') {
    const { calibration = EMPTY_CALIBRATION } = georeference;
    return { project: { georeference: replaceCalibration(georeference, calibration) } };
  }
  const points = await reader.getPoints(projectId);
  const calibrationDraft = editCalibration(
    getEditedCalibration(georeference, points),
    edit,
    points,
  );
  return { project: { georeference: { ...georeference, calibrationDraft } } };
}
