import { completeReport } from '@/calculators/core/computeCalculation';
import { createValue, omitEmptyValues, warnByName } from '@/calculators/core/reportParts';
import { type Job, scaleProgress } from '@/core/job';
import { includeIf, sortByKey } from '@/core/lists';
import { joinSentences, type Label, msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { createLength } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import type { Adjustment } from '@/domain/network/adjustNetwork';
import type { Network } from '@/domain/network/network';
import {
  computeRelativePrecisions,
  type RelativePrecision,
} from '@/domain/network/relativePrecision';
import { exceedsGlobalTest, type GlobalTest } from '@/domain/network/residuals';
import { type InstrumentPrecision, type NetworkSettings } from '@/model/network';
import { type Check, type Report, type ReportValue } from '@/model/report';

import { describeNetworkObservation } from './describeObservation';
import { listSuspectIndices } from './diagnosis/diagnoseBlunder';
import { drawNetwork } from './networkSketch';
import {
  buildControlTable,
  buildPairTable,
  buildPointTable,
  buildResidualTables,
} from './networkTables';
import type { NetworkAnalysis } from './readNetworkAnalysis';

export const DATUM_LABELS: Record<NetworkSettings['datum'], Label> = {
  fixed: msg('Fixed'),
  weighted: msg('Weighted'),
  free: msg('Free'),
};

export const PRECISION_FIELDS = {
  angleSeconds: { label: msg('Angle, in seconds'), kind: 'number', sign: 'positive' },
  distance: { label: msg('Distance'), kind: 'length', sign: 'positive' },
  distancePpm: { label: msg('Distance, ppm'), kind: 'number', sign: 'nonNegative' },
  centring: { label: msg('Centring'), kind: 'length', sign: 'nonNegative' },
  height: { label: msg('Taped height'), kind: 'length', sign: 'nonNegative' },
  levelling: { label: msg('Level, one setup'), kind: 'length', sign: 'positive' },
} as const satisfies Record<keyof InstrumentPrecision, object>;

export const PRECISION_KEYS = Object.keys(PRECISION_FIELDS) as (keyof InstrumentPrecision)[];

/** An error factor below the range shows that the stated accuracy is pessimistic, which moves no point. */
function checkGlobalTest(test: GlobalTest): Check {
  const [factor, min, max] = [test.referenceVariance, test.minVariance, test.maxVariance].map(
    (variance) => Math.sqrt(variance).toFixed(2),
  );
  const detail =
    test.referenceVariance < test.minVariance
      ? msg(
          'Error factor {factor}, below the 95% range of {min} to {max}. The work is better than the stated accuracy.',
          { factor, min, max },
        )
      : msg('Error factor {factor}; the 95% range is {min} to {max}', { factor, min, max });
  return {
    key: 'global_test',
    label: msg('Global test'),
    isPassed: !exceedsGlobalTest(test),
    detail,
  };
}

function checkResiduals(network: Network, adjustment: Adjustment): Check[] {
  return listSuspectIndices(adjustment)
    .slice(0, 1)
    .map((index) => {
      const value = adjustment.residuals[index]?.standardized ?? 0;
      const detail = msg('{observation} has the largest, {value}; the limit is {limit}', {
        observation: describeNetworkObservation(network.observations[index], network),
        value: value.toFixed(2),
        limit: adjustment.residualLimit.toFixed(2),
      });
      return {
        key: 'residual_test',
        label: msg('Standardized residuals'),
        isPassed: value <= adjustment.residualLimit,
        detail,
      };
    });
}

function checkRelativePrecision(
  { from, to, ellipse, allowedPrecision }: RelativePrecision,
  hasEveryPair: boolean,
): Check {
  const detail = msg(
    '{hasEveryPair, select, true {Weakest pair} other {Weakest observed line}}: {from} to {to}, {precision}; {allowed} is allowed',
    {
      hasEveryPair,
      from: from.name,
      to: to.name,
      precision: createLength(ellipse.semiMajor),
      allowed: createLength(allowedPrecision),
    },
  );
  return {
    key: 'alta_nsps',
    label: msg('ALTA/NSPS relative precision'),
    isPassed: ellipse.semiMajor <= allowedPrecision,
    detail,
  };
}

function listSettingValues({ datum, controlSigma, precision }: NetworkSettings): ReportValue[] {
  return [
    createValue('datum', msg('Control'), 'text', DATUM_LABELS[datum]),
    ...includeIf(
      datum === 'weighted',
      createValue('control_sigma', msg('Accuracy of control'), 'length', controlSigma),
    ),
    ...PRECISION_KEYS.map((key) => {
      const { label, kind } = PRECISION_FIELDS[key];
      return createValue(
        `sigma_${key.replace(/[A-Z]/g, '_$&').toLowerCase()}`,
        msg('σ {label}', { label }),
        kind === 'length' ? 'smallLength' : kind,
        precision[key],
      );
    }),
  ];
}

function listWarnings(
  { model: { network, warnings }, undetermined }: NetworkAnalysis,
  { residuals }: Adjustment,
): Warning[] {
  const setSizes = new Map<number | undefined, number>();
  for (const { setIndex } of network.observations)
    setSizes.set(setIndex, (setSizes.get(setIndex) ?? 0) + 1);
  // A held bearing and the only direction of a setup position no point by measurement.
  const uncheckedCount = network.observations.filter(
    ({ kind, setIndex }, index) =>
      residuals[index]?.redundancy != null &&
      residuals[index].standardized === null &&
      kind !== 'azimuth' &&
      (kind !== 'direction' || setSizes.get(setIndex) !== 1),
  ).length;
  const message = msg(
    'Nothing checks {count, plural, one {# observation} other {# observations}}, so a mistake there would not show.',
    { count: uncheckedCount },
  );
  return [
    ...warnByName('undetermined', msg('Not fully determined'), [
      ...new Set(undetermined.map(({ pointIndex }) => network.points[pointIndex].name)),
    ]),
    ...includeIf(uncheckedCount > 0, { code: 'unchecked', message }),
    ...warnings,
  ];
}

/** Without the residuals, which `buildResidualTables` gives. `settings` is null for a network from a file. */
function* buildNetworkReport(
  analysis: NetworkAnalysis,
  adjustment: Adjustment,
  settings: NetworkSettings | null,
): Job<Report> {
  const { network } = analysis.model;
  const points = adjustment.points.filter(
    (_, index) => !analysis.model.changePointIndices.has(index),
  );
  const { globalTest, confidenceFactor, observationCount, degreesOfFreedom, datumDefect } =
    adjustment;
  const { pairs, hasEveryPair } = yield* computeRelativePrecisions(adjustment);
  const weakestPairs = sortByKey(
    pairs.filter(({ from, to }) => from.ellipse ?? to.ellipse),
    ({ ellipse, allowedPrecision }) => -ellipse.semiMajor / allowedPrecision,
  );
  const [maxSemiMajor, maxHeightSigma] = [
    computeMaximum(points, ({ ellipse }) => ellipse?.semiMajor ?? -1),
    computeMaximum(points, ({ sigma }) => sigma.z ?? -1),
  ];
  const precisions = [
    ...includeIf(
      maxSemiMajor >= 0,
      createValue(
        'largest_ellipse',
        msg('Largest 95% ellipse'),
        'smallLength',
        maxSemiMajor * confidenceFactor,
      ),
    ),
    ...includeIf(
      maxHeightSigma >= 0,
      createValue(
        'largest_height_sigma',
        msg('Largest σ of a level'),
        'smallLength',
        maxHeightSigma,
      ),
    ),
  ];
  const isScaled =
    network.varianceScaling === 'always' ||
    (network.varianceScaling === 'onFailure' && exceedsGlobalTest(globalTest));
  const content = {
    headline: [
      ...precisions.slice(0, 1),
      createValue(
        'adjusted_point_count',
        msg('Points adjusted'),
        'count',
        points.filter(({ sigma }) => (sigma.e ?? sigma.z) !== null).length,
      ),
      createValue('degrees_of_freedom', msg('Redundancy'), 'count', degreesOfFreedom),
    ],
    values: omitEmptyValues([
      ...precisions.slice(1),
      createValue(
        'reference_variance',
        msg('Reference variance'),
        'number',
        globalTest?.referenceVariance ?? null,
      ),
      createValue('observation_count', msg('Observations used'), 'count', observationCount),
      createValue(
        'excluded_count',
        msg('Observations excluded'),
        'count',
        network.observations.filter(({ isExcluded }) => isExcluded).length,
      ),
      createValue('datum_defect', msg('Datum defect'), 'count', datumDefect || null),
      ...(settings ? listSettingValues(settings) : []),
    ]),
    checks: [
      ...(globalTest ? [checkGlobalTest(globalTest)] : []),
      ...checkResiduals(network, adjustment),
      ...weakestPairs.slice(0, 1).map((pair) => checkRelativePrecision(pair, hasEveryPair)),
    ],
    sketches: drawNetwork(adjustment, pairs),
    tables: [
      buildPointTable(analysis.model, adjustment),
      buildControlTable(analysis.model, adjustment),
      buildPairTable(weakestPairs),
    ].filter(({ rows }) => rows.length > 0),
    method: joinSentences([
      msg(
        'Weighted least squares by observation equations, with a χ² test at 95% and Baarda’s test of each residual.',
      ),
      isScaled
        ? msg('Precisions are scaled by the error factor.')
        : msg('Precisions follow from the stated accuracy.'),
    ]),
  };
  return completeReport(content, listWarnings(analysis, adjustment));
}

export interface NetworkResult extends NetworkAnalysis {
  /** Null when the adjustment fails. */
  report: Report | null;
}

/** Whether the observations contradict each other. The ALTA/NSPS limit applies only to some surveys. */
export function hasFailedTest({ report }: NetworkResult): boolean {
  return report?.checks.some(({ key, isPassed }) => !isPassed && key !== 'alta_nsps') ?? false;
}

/** The report to print, with the findings and residuals. */
export function buildNetworkSheet(
  { model, findings }: NetworkAnalysis,
  adjustment: Adjustment,
  report: Report,
  isProvisional: boolean,
): Report {
  return {
    ...report,
    warnings: [
      ...includeIf(isProvisional, {
        code: 'notAccepted',
        message: msg('Not accepted: the project’s points do not have these coordinates.'),
      }),
      ...findings
        .filter(({ isAlternative }) => !isAlternative)
        .map(({ kind, title, detail }) => ({
          code: kind,
          message: msg('{title}. {detail}', { title, detail }),
        })),
      ...report.warnings,
    ],
    tables: [...report.tables, ...buildResidualTables(model.network, adjustment)],
  };
}

export function* addNetworkReport(
  analysisJob: Job<NetworkAnalysis>,
  settings: NetworkSettings | null,
): Job<NetworkResult> {
  const analysis = yield* scaleProgress(analysisJob, 0, 0.9);
  const { outcome } = analysis;
  return {
    ...analysis,
    report: outcome.ok
      ? yield* scaleProgress(buildNetworkReport(analysis, outcome.value, settings), 0.9, 1)
      : null,
  };
}
