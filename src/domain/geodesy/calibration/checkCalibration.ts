import { msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { computeMaximum } from '@/core/statistics';
import type { Calibration, CalibrationPair, Georeference } from '@/model/georeference';

import type { ProjectGrid } from '../projectGrid';
import {
  EMPTY_CALIBRATION,
  getHorizontalSigma,
  isHorizontalPair,
  isVerticalPair,
} from './fitCalibration';
import type { HorizontalFit } from './horizontalFit';
import type { VerticalFit } from './verticalFit';

/** Calibrated GNSS minus known coordinates, in metres; null where either is missing. */
export interface PairResidual {
  pair: CalibrationPair;
  e: number | null;
  n: number | null;
  z: number | null;
  distance: number | null;
  /** The residual is larger than the accuracy of the observation explains. */
  isHorizontalOutlier: boolean;
  isVerticalOutlier: boolean;
}

export interface CalibrationCheck {
  horizontal: HorizontalFit | null;
  vertical: VerticalFit | null;
  /** One for each pair. That of a pair which is switched off is an independent check. */
  residuals: PairResidual[];
  /** The largest residual of the pairs in use; null when the fit has no redundancy. */
  maxHorizontalResidual: number | null;
  maxVerticalResidual: number | null;
  warnings: Warning[];
}

const OUTLIER_SIGMA_RATIO = 3;
/** Centring and the control's own error, which a receiver's accuracy does not include. */
const MIN_OUTLIER_METRES = 0.03;
/** GNSS heights are about half as accurate as positions. */
const VERTICAL_SIGMA_RATIO = 2;
/** Beyond the difference between UTM and ground distances anywhere below 3,500 m. */
const MAX_SCALE_DEVIATION = 0.001;
/** About 10 cm in 100 m. */
const MAX_ROTATION_DEGREES = 0.06;
/** Larger than the error of any published datum shift. */
const MAX_SHIFT_METRES = 100;
/** About 40″, more than the deflection of the vertical outside high mountains. */
const MAX_TILT = 0.0002;

function computeResidual(pair: CalibrationPair, grid: ProjectGrid): PairResidual {
  const reducedPosition = grid.reduceObservation(pair.observation);
  const [e, n, z] = (['e', 'n', 'z'] as const).map((axis) =>
    reducedPosition[axis] === null || pair[axis] === null
      ? null
      : reducedPosition[axis] - pair[axis],
  );
  const distance = e === null || n === null ? null : Math.hypot(e, n);
  const horizontalSigma = getHorizontalSigma(pair.observation);
  const verticalSigma = pair.observation.verticalAccuracy ?? VERTICAL_SIGMA_RATIO * horizontalSigma;
  const isOutlier = (residual: number | null, sigma: number): boolean =>
    Math.abs(residual ?? 0) > Math.max(OUTLIER_SIGMA_RATIO * sigma, MIN_OUTLIER_METRES);
  return {
    pair,
    e,
    n,
    z,
    distance,
    isHorizontalOutlier: isOutlier(distance, horizontalSigma),
    isVerticalOutlier: isOutlier(z, verticalSigma),
  };
}

function findHorizontalWarnings(fit: HorizontalFit, isLocalGrid: boolean): Warning[] {
  const warnings: Warning[] = [];
  if (isLocalGrid && fit.model === 'shift') {
    warnings.push({
      code: 'unoriented',
      message: msg('Grid north is taken as true north. Add a second mark to orient the grid.'),
    });
  }
  if (!isLocalGrid && Math.hypot(fit.shift.e, fit.shift.n) > MAX_SHIFT_METRES) {
    warnings.push({
      code: 'large-shift',
      message: msg(
        'Positions move by {length}. The marks may be on another grid: try Identify the grid, or choose Local grid for site coordinates.',
        { length: { kind: 'length', value: Math.hypot(fit.shift.e, fit.shift.n) } },
      ),
    });
  } else if (!isLocalGrid && Math.abs(fit.rotation) > MAX_ROTATION_DEGREES) {
    warnings.push({
      code: 'large-rotation',
      message: msg('The rotation is large for a national grid. Check the known coordinates.'),
    });
  }
  if (fit.rotationSigma > MAX_ROTATION_DEGREES) {
    warnings.push({
      code: 'weak-rotation',
      message: msg(
        'The rotation is uncertain by ±{rotationSigma} (1σ). Use marks farther apart, or a more accurate receiver.',
        { rotationSigma: { kind: 'angle', value: fit.rotationSigma } },
      ),
    });
  }
  if (Math.abs(fit.scale - 1) > MAX_SCALE_DEVIATION) {
    warnings.push({
      code: 'large-scale',
      message: msg('The scale is far from 1. Check the known coordinates and their unit.'),
    });
  }
  return warnings;
}

function findVerticalWarnings(fit: VerticalFit, { verticalModel }: Calibration): Warning[] {
  if (fit.model !== verticalModel) {
    const message = msg(
      'A tilt needs three benchmarks that are not in line. Heights are only shifted.',
    );
    return [{ code: 'no-plane', message }];
  }
  if (fit.tilt <= MAX_TILT) return [];
  return [
    { code: 'large-tilt', message: msg('The tilt is steep. Check the levels and pole heights.') },
  ];
}

function findMaxMagnitude(values: (number | null)[], requiredCount: number): number | null {
  if (values.length <= requiredCount) return null;
  return computeMaximum(values, (value) => Math.abs(value ?? 0));
}

/** Residuals and plausibility of the calibration of `georeference`, whose grid is `grid`. */
export function checkCalibration(georeference: Georeference, grid: ProjectGrid): CalibrationCheck {
  const { system, calibration = EMPTY_CALIBRATION } = georeference;
  const { horizontal, vertical: verticalFits } = grid.calibrationFit;
  const vertical = verticalFits.ellipsoid ?? verticalFits.seaLevel ?? verticalFits.projectDatum;
  const residuals = calibration.pairs.map((pair) => computeResidual(pair, grid));
  const horizontalResiduals = residuals.filter(({ pair }) => isHorizontalPair(pair));
  const verticalResiduals = residuals.filter(({ pair }) => isVerticalPair(pair));

  const warnings = [
    ...(horizontal ? findHorizontalWarnings(horizontal, system.kind === 'local') : []),
    ...(vertical ? findVerticalWarnings(vertical, calibration) : []),
  ];
  if (horizontalResiduals.some((residual) => residual.distance === null)) {
    const message = msg('A mark was measured outside the area of {name} and is not used.', {
      name: grid.name,
    });
    warnings.push({ code: 'off-grid', message });
  }
  if (
    horizontalResiduals.some((residual) => residual.isHorizontalOutlier) ||
    verticalResiduals.some((residual) => residual.isVerticalOutlier)
  ) {
    warnings.unshift({
      code: 'outlier',
      message: msg(
        'The marks disagree by more than the GPS accuracy explains. Switch them off one at a time to find the wrong one.',
      ),
    });
  }
  return {
    horizontal,
    vertical,
    residuals,
    maxHorizontalResidual: findMaxMagnitude(
      horizontalResiduals.map((residual) => residual.distance),
      horizontal?.model === 'similarity' ? 2 : 1,
    ),
    maxVerticalResidual: findMaxMagnitude(
      verticalResiduals.map((residual) => residual.z),
      vertical?.model === 'plane' ? 3 : 1,
    ),
    warnings,
  };
}
