import { createCalculation } from '@/application/calculations/createCalculation';
import { planCalculation } from '@/application/calculations/planCalculationSave';
import { PendingProject } from '@/application/pendingProject';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { alignmentCalculator } from '@/calculators/roads/alignment';
import { createCentreline } from '@/domain/alignment/centreline';

import { createRoadDesignLink } from '../../support/roadStaking';
import { createLinkedDraft } from '../drafts';
import { createObservation } from '../site';

/** A current road with a template. If there is none, one is added to `project`, which can fail. */
async function ensureRoad(project, context) {
  const { snapshot, projectId, pickItem, createName } = context;
  const road = pickItem(
    snapshot.datasets.filter(
      ({ id, content }) => content.road?.strings.length && !snapshot.staleness.datasetIds.has(id),
    ),
  );
  if (road) return road;
  const { draft, newPoints } = createLinkedDraft(alignmentCalculator, context);
  project.addChanges({ points: { put: newPoints } });
  const title = createName('Road');
  const outcome = await planCalculation(project, {
    calculation: createCalculation(alignmentCalculator, { projectId, title, draft }),
    definition: alignmentCalculator,
  });
  if (!outcome.ok) return null;
  project.addChanges(outcome.value);
  return outcome.value.datasets.put[0];
}

/** Stakes a string, or a catch point and then its offset stake. */
export async function stakeRoad(context) {
  const { store, projectId, snapshot, random, pickItem } = context;
  const project = new PendingProject(store);
  const road = await ensureRoad(project, context);
  if (!road) return null;
  const centreline = createCentreline(road.content);
  // Few chainages, so that some pegs are staked again. The second is superelevated.
  const chainage = pickItem([40, 140]);
  const [distance] = centreline.findDistances(chainage);
  const side = pickItem(['left', 'right']);
  const positions = [7, 9].map((width) =>
    snapshot.grid.convertToGeographic(
      centreline.computePosition(distance ?? 0, side === 'left' ? -width : width),
    ),
  );
  if (distance === undefined || positions.includes(null)) return null;

  const addPeg = async (values, position) => {
    const changes = await planStakedPeg(project, projectId, {
      design: createRoadDesignLink(road.id, { chainage, side, ...values }),
      measurement: {
        kind: 'gnss',
        observation: {
          ...createObservation(random, position),
          // Both above and below the road.
          rawHeight: random.nextUniform(43, 52),
          heightReference: 'projectDatum',
        },
      },
    });
    project.addChanges(changes);
    return changes.records.stakedPegs.put[0].pointId;
  };
  if (pickItem([true, false])) {
    const stringId = pickItem(road.content.road.strings).id;
    await addPeg({ part: 'string', stringId, offset: pickItem([0, 1]) }, positions[0]);
  } else {
    const catchPointId = await addPeg({ part: 'batter' }, positions[0]);
    await addPeg({ part: 'batter', offset: 2, catchPointId }, positions[1]);
  }
  const earlierPegs = (snapshot.records.stakedPegs ?? []).filter(
    ({ design }) => design.line?.datasetId === road.id && design.station?.chainage === chainage,
  );
  return { changes: project.getChanges(), targetIds: earlierPegs.map(({ pointId }) => pointId) };
}
