import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planCapture } from '@/application/measurement/planCapture';
import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { PendingProject } from '@/application/pendingProject';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { isPlotted } from '@/model/point';

import { createObservation, createUtmSystem } from '../site';

function listObservedIds({ points }) {
  return points.filter(({ observation }) => observation).map(({ id }) => id);
}

/** A current grid point, and a fix within 0.3 m of it. */
function observeGridPoint({ snapshot, random, pickItem }) {
  const point = pickItem(
    snapshot.points.filter(
      (candidate) =>
        isPlotted(candidate) &&
        !candidate.observation &&
        !snapshot.staleness.pointIds.has(candidate.id),
    ),
  );
  const position =
    point &&
    snapshot.grid.convertToGeographic({ e: point.e + random.nextUniform(-0.3, 0.3), n: point.n });
  return position ? { point, observation: createObservation(random, position) } : {};
}

export async function capturePoint({ store, projectId, random, createName }) {
  const request = { observation: createObservation(random), name: createName('G'), code: 'GND' };
  return { changes: await planCapture(store, projectId, request), isUnreviewed: true };
}

export async function calibrateSite(context) {
  const { store, projectId, snapshot } = context;
  const { point, observation } = observeGridPoint(context);
  if (!point) return null;
  const { id: controlPointId, name, e, n, z } = point;
  const values = { name, observation, observedPointId: null, controlPointId, e, n, z };
  const project = new PendingProject(store).addChanges(
    await planCalibrationEdit(store, projectId, { kind: 'saveMark', values }),
  );
  project.addChanges(
    await planGeoreferenceChange(project, projectId, { edit: { kind: 'calibration' } }),
  );
  return { changes: project.getChanges(), targetIds: listObservedIds(snapshot) };
}

export async function changeGrid({ store, projectId, snapshot, pickItem }) {
  const system = createUtmSystem(snapshot.project.georeference.system.zone.number === 56 ? 55 : 56);
  const shouldConvert = pickItem([true, true, false]);
  return {
    changes: await planGeoreferenceChange(store, projectId, {
      edit: { kind: 'system', system },
      shouldConvert,
    }),
    targetIds: shouldConvert ? snapshot.points.map(({ id }) => id) : listObservedIds(snapshot),
  };
}

export async function correctPoleHeight({ store, projectId, snapshot, pickItem, random }) {
  const pointId = pickItem(listObservedIds(snapshot));
  const request = {
    pointIds: [pointId],
    correction: { poleHeight: random.nextUniform(1, 3) },
    correctsMarks: true,
  };
  return (
    pointId && {
      changes: await planHeightCorrection(store, projectId, request),
      targetIds: listObservedIds(snapshot),
    }
  );
}

export async function stakePoint(context) {
  const { store, projectId, snapshot } = context;
  const { point, observation } = observeGridPoint(context);
  if (!point) return null;
  const earlierPegs = (snapshot.records.stakedPegs ?? []).filter(
    ({ design }) => design.pointId === point.id,
  );
  return {
    changes: await planStakedPeg(store, projectId, {
      design: { kind: 'point', pointId: point.id },
      measurement: { kind: 'gnss', observation },
    }),
    targetIds: earlierPegs.map(({ pointId }) => pointId),
  };
}
