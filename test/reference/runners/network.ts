import { completeJob } from '@/core/job';
import { adjustNetwork } from '@/domain/network/adjustNetwork';

import { buildReferenceNetwork } from '../../support/referenceNetwork';

export function runCase({ input }) {
  const outcome = completeJob(adjustNetwork(buildReferenceNetwork(input)));
  if (!outcome.ok) throw new Error(`adjustNetwork failed with code ${outcome.errors[0].code}`);
  const { points, degreesOfFreedom, globalTest } = outcome.value;
  return {
    degreesOfFreedom,
    referenceVariance: globalTest?.referenceVariance ?? 0,
    points: input.reportedIds.map((id) => {
      const { e, n, z, sigma, ellipse } = points.find(({ name }) => name === id);
      return {
        id,
        e,
        n,
        h: z,
        sdE: sigma.e,
        sdN: sigma.n,
        sdH: sigma.z,
        ...ellipse,
        majorAzimuthDeg: ellipse?.bearing,
      };
    }),
  };
}
