import { normalizeBearing } from '@/core/angles';
import { type Job, scaleProgress } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { computeMaximum } from '@/core/statistics';
import { estimateCoordinates } from '@/domain/network/initial/estimateCoordinates';
import {
  type CoordinateRole,
  type CovarianceBlock,
  isAngular,
  type Network,
  type NetworkObservation,
  type NetworkPoint,
  type ObservationKind,
} from '@/domain/network/network';
import { AXIS_COUNT } from '@/domain/network/observationModel';
import { createNameReserver } from '@/model/pointNames';

import { createOptionalElement, writeXml } from '../export/writeXml';
import { createElement, type XmlElement } from '../xml/element';
import {
  DEGREES_PER_CC,
  DEGREES_PER_GON,
  GAMA_ELEMENT_NAMES,
  METRES_PER_MILLIMETRE,
} from './gamaUnits';

const GAMA_NAMESPACE = 'http://www.gnu.org/software/gama/gama-local';

/** x is north, which is Gama's default. */
const COMPONENT_NAMES = new Map<ObservationKind, string>([
  ['deltaN', 'dx'],
  ['deltaE', 'dy'],
  ['heightDifference', 'dz'],
  ['northing', 'x'],
  ['easting', 'y'],
  ['height', 'z'],
]);

type IndexedObservation = NetworkObservation & { index: number };

/** Observations that share an element, because they share an orientation or a covariance matrix. */
interface Cluster {
  name: 'obs' | 'height-differences' | 'vectors' | 'coordinates';
  /** The observations of each child element. */
  items: IndexedObservation[][];
}

function formatDecimal(value: number | null | undefined): string | undefined {
  return typeof value !== 'number' || Number.isNaN(value)
    ? undefined
    : String(Number(value.toFixed(9)));
}

function getSigmaUnit({ kind }: NetworkObservation): number {
  return isAngular(kind) ? DEGREES_PER_CC : METRES_PER_MILLIMETRE;
}

function createPointElement({ name, e, n, z, horizontal, vertical }: NetworkPoint): XmlElement {
  const listLetters = (roles: CoordinateRole[]): string | undefined =>
    (
      [
        [horizontal, 'xy'],
        [vertical, 'z'],
      ] as const
    )
      .map(([role, letters]) =>
        role && roles.includes(role) ? (role === 'datum' ? letters.toUpperCase() : letters) : '',
      )
      .join('') || undefined;
  return createElement('point', {
    id: name,
    x: formatDecimal(n),
    y: formatDecimal(e),
    z: formatDecimal(z),
    fix: listLetters(['fixed']),
    adj: listLetters(['adjusted', 'datum']),
  });
}

/** Gama has no partial vector or plan position, so one excluded component omits the others. */
function listClusters(
  { observations }: Network,
  blocks: ReadonlyMap<number, CovarianceBlock>,
): Cluster[] {
  const clusters: Cluster[] = [];
  let lastSetIndex: number | undefined;
  let openCluster: Cluster | undefined;
  for (let startIndex = 0; startIndex < observations.length;) {
    const { kind, from, to, setIndex } = observations[startIndex];
    const isVector = kind === 'deltaE' || kind === 'deltaN';
    const size = isVector ? 3 : kind === 'easting' || kind === 'northing' ? 2 : 1;
    const name = isVector
      ? 'vectors'
      : from === to
        ? 'coordinates'
        : kind === 'heightDifference'
          ? 'height-differences'
          : 'obs';
    const isCorrelated = (blocks.get(startIndex)?.startIndex ?? startIndex) < startIndex;
    const blockSetIndex = observations
      .slice(startIndex, startIndex + (blocks.get(startIndex)?.matrix.length ?? 1))
      .find((item) => item.setIndex !== undefined)?.setIndex;
    const startsSet = !isCorrelated && (blockSetIndex ?? lastSetIndex) !== lastSetIndex;
    let cluster = name === 'obs' ? openCluster : clusters.at(-1);
    if (cluster?.name !== name || startsSet) clusters.push((cluster = { name, items: [] }));
    if (name === 'obs') openCluster = cluster;
    lastSetIndex = setIndex ?? lastSetIndex;
    const item = observations
      .slice(startIndex, startIndex + size)
      .map((observation, offset) => ({ ...observation, index: startIndex + offset }));
    if (!item.some(({ isExcluded }) => isExcluded))
      cluster.items.push(sortByKey(item, (component) => COMPONENT_NAMES.get(component.kind) ?? ''));
    startIndex += size;
  }
  return clusters.filter(({ items }) => items.length > 0);
}

function createMatrixElements(
  { name, items }: Cluster,
  blocks: ReadonlyMap<number, CovarianceBlock>,
): XmlElement[] {
  const members = items.flat();
  const band =
    Math.min(
      members.length,
      computeMaximum(members, ({ index }) =>
        blocks.has(index) ? (blocks.get(index)?.matrix.length ?? 0) + 2 : 1,
      ),
    ) - 1;
  if (band === 0 && (name === 'obs' || name === 'height-differences')) return [];
  const entries = members.flatMap((first, row) =>
    members.slice(row, row + band + 1).map((second) => {
      const block = blocks.get(first.index);
      const covariance =
        first === second
          ? first.sigma ** 2
          : (block?.matrix[first.index - block.startIndex][second.index - block.startIndex] ?? 0);
      return Number((covariance / getSigmaUnit(first) / getSigmaUnit(second)).toPrecision(12));
    }),
  );
  return [
    createElement(
      'cov-mat',
      { dim: String(members.length), band: String(band) },
      entries.join(' '),
    ),
  ];
}

function createItemElement(
  clusterName: Cluster['name'],
  item: readonly NetworkObservation[],
  { points }: Network,
): XmlElement {
  const [{ kind, from, to, backsight, value, sigma, heightOffset }] = item;
  const ends = { from: points[from].name, to: points[to].name };
  if (clusterName === 'vectors' || clusterName === 'coordinates') {
    const components = Object.fromEntries(
      item.map((component) => [
        COMPONENT_NAMES.get(component.kind),
        formatDecimal(component.value),
      ]),
    );
    return clusterName === 'vectors'
      ? createElement('vec', { ...ends, ...components })
      : createElement('point', { id: ends.to, ...components });
  }
  return createElement(requireValue(GAMA_ELEMENT_NAMES[kind], `The element of kind ${kind}`), {
    from: kind === 'direction' ? undefined : ends.from,
    ...(backsight === undefined ? { to: ends.to } : { bs: points[backsight].name, fs: ends.to }),
    val: formatDecimal(isAngular(kind) ? normalizeBearing(value) / DEGREES_PER_GON : value),
    stdev: formatDecimal(sigma / getSigmaUnit(item[0])),
    to_dh: formatDecimal(heightOffset || undefined),
  });
}

/** The input XML of gama-local, in metres and gon, without the excluded observations. A repeated name gets a suffix. */
export function* writeGama(source: Network, description: string): Job<string> {
  const reserveName = createNameReserver(() => false);
  // gama-local cannot derive initial values for every network that this app can.
  const values = yield* scaleProgress(estimateCoordinates(source), 0, 0.2);
  const points = source.points.map((point, index) => {
    const [e, n, z] = values.subarray(index * AXIS_COUNT);
    return {
      ...point,
      name: reserveName(point.name),
      e: point.e ?? e,
      n: point.n ?? n,
      z: point.z ?? z,
    };
  });
  const network = { ...source, points };
  const blocks = new Map(
    network.covariances.flatMap((block) =>
      block.matrix.map((_, offset) => [block.startIndex + offset, block] as const),
    ),
  );
  const clusterJob = mapInSlices(listClusters(network, blocks), (cluster) => {
    const direction = cluster.items.find(([{ kind }]) => kind === 'direction')?.[0];
    const attributes = direction && { from: points[direction.from].name };
    return createElement(cluster.name, attributes, [
      ...cluster.items.map((item) => createItemElement(cluster.name, item, network)),
      ...createMatrixElements(cluster, blocks),
    ]);
  });
  const clusters = yield* scaleProgress(clusterJob, 0.2, 0.5);
  const content = createElement('network', { 'axes-xy': 'ne', angles: 'left-handed' }, [
    ...createOptionalElement('description', description),
    createElement('parameters', {
      // At the default of 1000, gama-local drops observations that the user has chosen to keep.
      'tol-abs': '100000',
      'sigma-act': network.varianceScaling === 'always' ? 'aposteriori' : 'apriori',
    }),
    createElement(
      'points-observations',
      {},
      network.points.map(createPointElement).concat(clusters),
    ),
  ]);
  return yield* scaleProgress(
    writeXml(createElement('gama-local', { xmlns: GAMA_NAMESPACE }, [content])),
    0.5,
    1,
  );
}
