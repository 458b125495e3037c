import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import {
  computeFreeStation,
  DEFAULT_SIGHT_PRECISION,
  type FreeStation,
} from '@/domain/cogo/freeStation';
import { type ReducedSight, reduceSights } from '@/domain/cogo/sight';
import { computeStationHeight, type StationHeight } from '@/domain/cogo/stationHeight';
import { addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';

import type { CalculationContext } from '../../core/definition';
import { getAppliedFactor } from '../../core/distanceScale';
import { readRowPoint } from '../../core/outputNames';
import { findTransformationError } from '../transformationError';
import { type FreeStationInput } from './freeStationFields';

export interface StationResult {
  station: FreeStation;
  reducedSights: ReducedSight[];
  height: StationHeight | null;
}

export function computeStationResult(
  input: FreeStationInput,
  context: CalculationContext,
): Outcome<StationResult> {
  if (input.method === 'resection' && input.sights.length !== 3) {
    return createFailure(
      'sightCount',
      ['sights'],
      msg('A resection takes exactly 3 sights. For any other number, choose Free station.'),
    );
  }
  const reductionOutcome = reduceSights(input.sights, input.instrumentHeight, 'sights');
  if (!reductionOutcome.ok) return reductionOutcome;
  const precision = {
    ...DEFAULT_SIGHT_PRECISION,
    direction: input.directionSigma ?? DEFAULT_SIGHT_PRECISION.direction,
    distance: input.distanceSigma ?? DEFAULT_SIGHT_PRECISION.distance,
    point: input.pointSigma ?? DEFAULT_SIGHT_PRECISION.point,
  };
  const scaleFactor = getAppliedFactor(context.scale);
  const points = input.sights.map((row, index) => readRowPoint(row, index));
  const transformationError = findTransformationError(points, context);
  const sights = input.sights.map((row, index) => {
    const sight = reductionOutcome.value[index];
    const point = points[index];
    const gridDistance = sight.horizontalDistance && sight.horizontalDistance * scaleFactor;
    return {
      ...sight,
      point,
      z: point.z,
      pointSigma: addInQuadrature(point.sigma, transformationError.pointSigma),
      direction: row.direction,
      gridDistance,
    };
  });
  const station = computeFreeStation(sights, precision);
  if (!station.ok) return station;
  const height = computeStationHeight(sights, precision);
  const warnings = [
    ...station.warnings,
    ...reductionOutcome.warnings,
    ...transformationError.warnings,
  ];
  if (input.hasHeights && !height) {
    warnings.push({
      code: 'noElevation',
      message: msg(
        'No sight has both a zenith angle and a known elevation, so the station has no elevation.',
      ),
    });
  }
  const { sigma } = station.value;
  const [e, n] = [sigma.e, sigma.n].map((value) =>
    Math.hypot(value, transformationError.positionSigma),
  );
  return createSuccess(
    {
      station: { ...station.value, sigma: { ...sigma, e, n } },
      reducedSights: reductionOutcome.value,
      height,
    },
    warnings,
  );
}
