import { VECTOR_KINDS } from '@/domain/network/network';

const COORDINATE_KINDS = { e: 'easting', n: 'northing', h: 'height' };

/** The `Network` of the input of a `network` reference case. */
export function buildReferenceNetwork(input) {
  const indices = new Map(input.points.map(({ id }, index) => [id, index]));
  const points = input.points.map((point) => {
    const getRole = (axis) =>
      ['fixed', 'datum', 'adjusted'].find((role) => point[role]?.includes(axis)) ?? null;
    const { id: name, e = null, n = null, h: z = null } = point;
    return { name, e, n, z, horizontal: getRole('e'), vertical: getRole('h') };
  });
  const [observations, covariances, setIndices] = [[], [], new Map()];
  for (const { type, covariance, value, sd: sigma, ...source } of input.observations) {
    const ends = { from: indices.get(source.from), to: indices.get(source.to) };
    if (covariance) {
      const components =
        type === 'vector'
          ? source.values.map((delta, axis) => ({
              kind: VECTOR_KINDS[axis],
              ...ends,
              value: delta,
            }))
          : source.components.map((component) => {
              const index = indices.get(component.point);
              return {
                kind: COORDINATE_KINDS[component.axis],
                from: index,
                to: index,
                value: component.value,
              };
            });
      covariances.push({ startIndex: observations.length, matrix: covariance });
      observations.push(
        ...components.map((component, index) => ({
          ...component,
          sigma: Math.sqrt(covariance[index][index]),
        })),
      );
      continue;
    }
    const setKey = `${source.from} ${source.set}`;
    if (type === 'direction' && !setIndices.has(setKey)) setIndices.set(setKey, setIndices.size);
    observations.push({
      kind: type === 'zenithAngle' ? 'zenith' : type,
      ...ends,
      value,
      sigma,
      backsight: indices.get(source.backsight),
      setIndex: type === 'direction' ? setIndices.get(setKey) : undefined,
      heightOffset: (source.targetHeight ?? 0) - (source.instrumentHeight ?? 0),
    });
  }
  return {
    points,
    observations,
    covariances,
    varianceScaling: input.covarianceScale === 'apriori' ? 'never' : 'always',
  };
}
