import { includeIf } from '@/core/lists';
import type { Warning } from '@/core/outcome';
import type { ReducedPointing } from '@/domain/fieldBook/reducePointing';
import {
  type CoordinateRole,
  type Dimension,
  excludeObservations,
  type Network,
} from '@/domain/network/network';
import { type InstrumentSetup, type Pointing } from '@/model/fieldBook';
import type { NetworkSettings } from '@/model/network';
import type { SurveyPoint } from '@/model/point';

/** The pointings of one setup to one mark. */
export interface NetworkSight {
  setup: InstrumentSetup;
  pointings: readonly Pointing[];
  /** The index of the observation that each reduced value became. */
  indices: { direction: number } & Partial<Record<keyof ReducedPointing, number>>;
}

/** Where an observation comes from. */
export interface ObservationSource {
  /** Its entry in `NetworkSettings.excludedKeys`. */
  key: string;
  sight?: NetworkSight;
  /** Of its level run. */
  calculationId?: string;
}

/** The given coordinates of one point in one dimension. */
export interface Control {
  index: number;
  dimension: Dimension;
  position: Partial<Record<'e' | 'n' | 'z', number>>;
  /** Set for a GNSS point, which is weighted also on a fixed datum. */
  sigma: number | null;
}

/** A network with the origin of each of its points and observations. */
export interface NetworkModel {
  network: Network;
  /** One for each point: the id of its project point, if it has one. */
  markIds: readonly string[];
  /** One for each observation. */
  sources: readonly ObservationSource[];
  /** The points that a wrongly named mark could be. */
  projectPoints: readonly SurveyPoint[];
  /** Empty for a file, whose initial coordinates need not be given ones. */
  control: readonly Control[];
  /** The points that only carry a level run, which the report and the findings omit. */
  changePointIndices: ReadonlySet<number>;
  warnings: Warning[];
}

/** The sights of `setups`, by default of all. */
export function listSights(
  { sources }: Pick<NetworkModel, 'sources'>,
  setups?: readonly InstrumentSetup[],
): NetworkSight[] {
  return [
    ...new Set(
      sources.flatMap(({ sight }) =>
        sight && (setups?.includes(sight.setup) ?? true) ? sight : [],
      ),
    ),
  ];
}

/** The key with which a control point is released. */
export function getControlKey(markId: string, dimension: Dimension): string {
  return `${markId}/${dimension}`;
}

/** The key of the held bearing of a setup. */
export function getBearingKey(setupId: string): string {
  return `${setupId}/azimuth`;
}

/** The model of a network that was read from a file. */
export function buildFileModel(network: Network, excludedKeys: readonly string[]): NetworkModel {
  const keys = new Set(excludedKeys);
  const sources = network.observations.map((_, index) => ({ key: String(index) }));
  const points = network.points.map((point) => {
    const getRole = (dimension: Dimension): CoordinateRole | null =>
      keys.has(getControlKey(point.name, dimension)) ? 'adjusted' : point[dimension];
    return { ...point, horizontal: getRole('horizontal'), vertical: getRole('vertical') };
  });
  return {
    network: excludeObservations({ ...network, points }, new Set(excludedKeys.map(Number))),
    markIds: points.map(({ name }) => name),
    sources,
    projectPoints: [],
    control: [],
    changePointIndices: new Set(),
    warnings: [],
  };
}

export interface ControlRow {
  key: string;
  name: string;
  dimension: Dimension;
  /** Null once the user has released it. */
  datum: NetworkSettings['datum'] | null;
}

export function listControlRows(
  { network, markIds, sources }: NetworkModel,
  excludedKeys: readonly string[],
): ControlRow[] {
  const observedKeys = new Set(sources.map(({ key }) => key));
  return network.points.flatMap((point, index) =>
    (['horizontal', 'vertical'] as const).flatMap((dimension): ControlRow[] => {
      const row = { key: getControlKey(markIds[index], dimension), name: point.name, dimension };
      if (excludedKeys.includes(row.key)) return [{ ...row, datum: null }];
      if (observedKeys.has(row.key)) return [{ ...row, datum: 'weighted' }];
      const role = point[dimension];
      return includeIf(role === 'fixed' || role === 'datum', {
        ...row,
        datum: role === 'fixed' ? 'fixed' : 'free',
      });
    }),
  );
}
