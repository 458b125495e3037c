import { buildTable, createPointColumns, NAME_COLUMN } from '@/calculators/core/reportTables';
import { chooseEnlargement, createPath } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { msg, t } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { findMaximum } from '@/core/statistics';
import type { HelmertFit } from '@/domain/cogo/transformation';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import type { Geometry } from '@/model/geometry';
import type { Check, ReportTable } from '@/model/report';
import type { Sketch } from '@/model/sketch';

import { createKnownStation } from '../../core/geometryParts';
import type { TransformationInput } from './transformationFields';

type Pairs = NonNullable<TransformationInput['pairs']>;
type PairRow = Pairs[number] & { name: string; residual: HelmertFit['residuals'][number] };

export interface FitReport {
  checks: Check[];
  table: ReportTable;
  /** The control points. */
  stations: Geometry['stations'];
  deviations: Geometry['deviations'];
  sketch: Pick<Sketch, 'shapes' | 'caption'>;
}

/** The project's closure ratio, applied to the longest line between control points. */
function buildFitCheck(rows: PairRow[], span: number, closureDenominator: number): Check {
  const { name, residual } = findMaximum(
    rows.filter((row) => row.isUsed),
    (row) => row.residual.length,
  );
  const limit = span / closureDenominator;
  const isPassed = isWithinLimit(residual.length, limit);
  return {
    key: 'fit',
    label: msg('Fit'),
    isPassed,
    detail: msg(
      'The largest residual is {residual} at {name}, {isPassed, select, true {within} other {outside}} {limit} ({ratio} across the control)',
      {
        isPassed,
        residual: { kind: 'length', value: residual.length },
        name,
        limit: { kind: 'length', value: limit },
        ratio: { kind: 'ratio', value: closureDenominator },
      },
    ),
  };
}

function drawResiduals(rows: PairRow[], span: number): FitReport['sketch'] {
  const largest = findMaximum(rows, (row) => row.residual.length).residual.length;
  if (largest < LENGTH_TOLERANCE) return { shapes: [] };
  const enlargement = chooseEnlargement(span, largest);
  const vectors = rows.map(({ target, residual }) =>
    createPath('error', [
      target,
      { e: target.e + residual.e * enlargement, n: target.n + residual.n * enlargement },
    ]),
  );
  return {
    shapes: vectors,
    caption:
      enlargement === 1
        ? msg('Residuals are drawn to scale.')
        : msg('Residuals are drawn {enlargement} times their size.', { enlargement }),
  };
}

export function buildFitReport(
  fit: HelmertFit,
  pairs: Pairs,
  closureDenominator: number,
): FitReport {
  const rows = pairs.map((pair, index): PairRow => ({
    ...pair,
    name: pair.target.name || pair.source.name || t('Pair {number}', { number: index + 1 }),
    residual: fit.residuals[index],
  }));
  return {
    checks: includeIf(fit.redundancy > 0, buildFitCheck(rows, fit.span, closureDenominator)),
    table: buildTable('residuals', msg('Residuals'), rows, [
      NAME_COLUMN,
      ['residual', msg('Residual'), 'length', (row) => row.residual.length],
      ...createPointColumns<PairRow>('residual', [msg('ΔE'), msg('ΔN')], (row) => row.residual),
      ['note', msg('Note'), 'text', (row) => (row.isUsed ? null : msg('Not in the fit'))],
      ...createPointColumns<PairRow>('old', [msg('Old E'), msg('Old N')], (row) => row.source),
      ...createPointColumns<PairRow>(
        'control',
        [msg('Control E'), msg('Control N')],
        (row) => row.target,
      ),
    ]),
    stations: rows.map(({ target, name }) => createKnownStation(target, name)),
    deviations: rows.map(({ target: { e, n }, residual }) => ({
      e,
      n,
      deltaE: residual.e,
      deltaN: residual.n,
    })),
    sketch: drawResiduals(rows, fit.span),
  };
}
