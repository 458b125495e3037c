import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { planSetupBatch } from '@/application/fieldBook/planSetupBatch';
import {
  planNetworkAdjustment,
  planNetworkRemoval,
} from '@/application/network/planNetworkAdjustment';
import { planExclusion, planNetworkSettings } from '@/application/network/planNetworkSettings';
import { PendingProject } from '@/application/pendingProject';
import { isPlotted } from '@/model/point';

import { buildPointing, buildSetup, simulateSight } from '../../support/fieldBook';

function pickForesight({ snapshot, pickItem }) {
  return pickItem((snapshot.records.pointings ?? []).filter(({ role }) => role === 'foresight'));
}

/** The control and GNSS points that return to their own values when they leave the adjustment. */
function listAdjustedControlIds({ points }) {
  return points
    .filter(
      ({ observation, positionOrigin, levelOrigin }) =>
        (observation && positionOrigin) ||
        positionOrigin?.givenPosition ||
        levelOrigin?.calculationId === 'network',
    )
    .map(({ id }) => id);
}

/** Sights a new station from both ends of a line, and accepts the adjustment of the whole project. */
export async function acceptNetwork({ store, projectId, snapshot, random, pickItem, createName }) {
  const candidates = snapshot.points.filter(
    (point) => isPlotted(point) && !snapshot.staleness.pointIds.has(point.id),
  );
  const ends = [pickItem(candidates), pickItem(candidates)];
  if (!ends[0]) return null;
  const marks = ends.map(({ e, n, z }) => [e, n, z ?? 50]);
  const name = createName('N');
  const setups = ends.map((station, index) => {
    const target = [marks[0][0] + 60, marks[0][1] + 45, 52].map(
      (value) => value + random.nextGaussian(0.005),
    );
    return buildSetup(
      station.name,
      [
        buildPointing('backsight', ends[1 - index].name, {
          direction: simulateSight(marks[index], marks[1 - index]).direction,
        }),
        buildPointing('foresight', name, simulateSight(marks[index], target)),
      ],
      { corrections: undefined },
    );
  });
  const batch = await planSetupBatch(store, projectId, setups);
  if (!batch.ok) return null;
  const project = new PendingProject(store).addChanges(batch.value.changes);
  const datum = pickItem(['fixed', 'weighted', 'free']);
  project.addChanges(await planNetworkSettings(project, projectId, { datum }));
  const outcome = await planNetworkAdjustment(project, projectId);
  if (!outcome.ok) return null;
  const changes = project.addChanges(outcome.value).getChanges();
  return { changes, targetIds: listAdjustedControlIds(snapshot) };
}

export async function correctNetworkSight(context) {
  const pointing = pickForesight(context);
  if (!pointing) return null;
  const { id, setupId, distance } = pointing;
  const values = { distance: distance + context.random.nextUniform(0.01, 0.05) };
  const outcome = await planPointingCorrection(context.store, context.projectId, {
    setupId,
    pointingIds: [id],
    values,
  });
  return outcome.ok ? { changes: outcome.value } : null;
}

export async function excludeOrRemoveNetwork(context) {
  const { store, projectId, snapshot, pickItem } = context;
  const pointing = pickForesight(context);
  if (snapshot.records.acceptedNetworks && pickItem([true, false]))
    return {
      changes: await planNetworkRemoval(store, projectId),
      targetIds: listAdjustedControlIds(snapshot),
    };
  return (
    pointing && {
      changes: await planExclusion(store, projectId, [`${pointing.id}/distance`], true),
      isUnreviewed: true,
    }
  );
}
