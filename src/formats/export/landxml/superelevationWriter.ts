import { getTemplatedRoad } from '@/domain/roads/roadSection';
import type { Alignment } from '@/model/datasets/alignment';
import type { SuperelevationStation } from '@/model/datasets/road';
import { formatTrimmed } from '@/quantities/formatNumber';
import type { LengthUnit } from '@/quantities/units';

import { computeCurveSweep } from '../../landxml/superelevationReader';
import { createElement, type XmlElement } from '../../xml/element';
import { formatLength } from './writeDocument';

/**
 * The imported superelevation of an alignment that has no template, and so no cross-sections to hold
 * it. Each curve has two stations of full superelevation, with up to two more on either side.
 */
export function buildSuperelevation(alignment: Alignment, unit: LengthUnit): XmlElement[] {
  const { road, startChainage, scaleFactor } = alignment;
  if (!road || getTemplatedRoad(alignment)) return [];
  const stations = [...road.superelevation];
  // Null at normal crossfall, 0 where the outer lane is level, and NaN at full superelevation.
  const getOuterRate = ({ left, right }: SuperelevationStation): number | null =>
    left !== null && right !== null ? NaN : (left ?? right);
  const takeStation = (name: string, rate?: number | null): XmlElement[] =>
    stations
      .splice(
        0,
        stations.length > 0 && (rate === undefined || getOuterRate(stations[0]) === rate) ? 1 : 0,
      )
      .map(({ startDistance }) =>
        createElement(name, {}, formatLength(startChainage + startDistance * scaleFactor, unit)),
      );
  const elements: XmlElement[] = [];
  while (stations.length > 0) {
    const entry = [...takeStation('BeginRunoutSta', null), ...takeStation('BeginRunoffSta', 0)];
    const [start, end] = stations;
    const leftRate = start.left ?? 0;
    const sweep = computeCurveSweep(alignment, start.startDistance, end.startDistance);
    elements.push(
      createElement('Superelevation', {}, [
        ...entry,
        ...takeStation('FullSuperSta'),
        createElement('FullSuperelev', {}, formatTrimmed(Math.abs(leftRate), 4)),
        ...takeStation('RunoffSta'),
        ...takeStation('StartofRunoutSta', 0),
        ...takeStation('EndofRunoutSta', null),
        createElement('AdverseSE', {}, leftRate * sweep < 0 ? 'adverse' : 'non-adverse'),
      ]),
    );
  }
  return elements;
}
