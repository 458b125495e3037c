import assert from 'node:assert/strict';

import { readDependencies } from '@/application/dependencies/readDependencies';
import { planScopedAdjustment } from '@/application/network/planScopedAdjustment';

import { assertSame } from './invariants';

/** A current point that follows the network equals a fresh adjustment of the accepted observations. */
export async function assertNetworkIsFresh({ store, projectId }, { records, points, staleness }) {
  const [record] = records.acceptedNetworks ?? [];
  const followsNetwork = (link) => link?.calculationId === 'network' && !link.isDetached;
  const followers = points.filter(
    ({ id, positionOrigin, levelOrigin }) =>
      !staleness.pointIds.has(id) && [positionOrigin, levelOrigin].some(followsNetwork),
  );
  if (!record || followers.length === 0) return;
  const outcome = await planScopedAdjustment(
    store,
    projectId,
    record,
    await readDependencies(store, projectId),
  );
  assert(outcome.ok, `The network is current but fails with ${outcome.errors?.[0].code}`);
  const { outputs, levels } = outcome.value.records.acceptedNetworks.put[0].entry;
  for (const { id, name, e, n, z, positionOrigin, levelOrigin } of followers) {
    const [output, level] = [outputs, levels].map((list) => list.find(({ key }) => key === id));
    if (followsNetwork(positionOrigin))
      assertSame([e, n], [output?.e, output?.n], `The adjusted position of ${name}`);
    if (levelOrigin ? followsNetwork(levelOrigin) : !positionOrigin.hasOwnLevel)
      assertSame(z, (levelOrigin ? level : output)?.z, `The adjusted level of ${name}`);
  }
}
