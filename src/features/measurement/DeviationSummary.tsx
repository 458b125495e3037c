import { type ReactElement, type ReactNode } from 'react';

import type { Shot } from '@/application/measurement/planCapture';
import { includeIf } from '@/core/lists';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { type Deviation, type ToleranceTest } from '@/domain/stakeout/deviation';
import {
  findInconclusiveReason,
  getFixQuality,
  type InconclusiveReason,
} from '@/domain/stakeout/fixQuality';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { formatQuantity } from '@/quantities/formatQuantity';
import { type DisplayFormat, orderAxes } from '@/quantities/units';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';
import { Notice } from '@/ui/Notice';
import { Readout, ValueList } from '@/ui/Readout';

export interface DeviationResult {
  deviation: Deviation;
  tests: readonly ToleranceTest[];
  /** Null for a total station, whose accuracy is not in doubt. */
  shot: Shot | null;
  /** The labels of a level above and of a level below the design. */
  levelLabels: readonly [string, string];
  /** The design has no position. */
  isLevelOnly: boolean;
}

const INCONCLUSIVE_MESSAGES: Record<InconclusiveReason, Label> = {
  poorAccuracy: msg('This fix is less accurate than the tolerance.'),
  unknownAccuracy: msg('The accuracy of this fix is unknown.'),
  float: msg('A float solution can be decimetres out.'),
};

export function describeDeviation(
  { deviation, shot, levelLabels, isLevelOnly }: DeviationResult,
  format: DisplayFormat,
): { headline: LabelledValue[]; details: LabelledValue[] } {
  const describeLength = (label: string, value: number): LabelledValue =>
    labelQuantity(label, { kind: 'length', value }, format);
  const { distance, deltaE, deltaN, deltaZ } = deviation;
  const describeAccuracy = (label: string, accuracy: number | null): LabelledValue => ({
    label,
    value: accuracy === null ? t('Unknown') : formatAccuracy(accuracy, format),
  });
  const quality = shot && getFixQuality(shot.grid, shot.observation);
  return {
    headline: [
      ...includeIf(!isLevelOnly, describeLength(t('Off by'), distance)),
      ...(deltaZ === null
        ? []
        : [describeLength(levelLabels[deltaZ < 0 ? 1 : 0], Math.abs(deltaZ))]),
    ],
    details: [
      ...(isLevelOnly
        ? []
        : orderAxes(
            format.axisOrder,
            describeLength(t('ΔE'), deltaE),
            describeLength(t('ΔN'), deltaN),
          )),
      ...(quality
        ? [
            describeLength(t('Pole height'), shot.observation.poleHeight),
            ...includeIf(!isLevelOnly, describeAccuracy(t('GPS accuracy'), quality.horizontal)),
            ...includeIf(deltaZ !== null, describeAccuracy(t('Height accuracy'), quality.vertical)),
          ]
        : []),
    ],
  };
}

export function describeToleranceTest(
  { subject, tolerance, isPassed }: ToleranceTest,
  format: DisplayFormat,
): string {
  const values = {
    subject,
    tolerance: formatQuantity({ kind: 'length', value: tolerance }, format),
  };
  return isPassed
    ? t(
        '{subject, select, level {Height} other {Position}} within the {tolerance} tolerance',
        values,
      )
    : t(
        '{subject, select, level {Height} other {Position}} outside the {tolerance} tolerance',
        values,
      );
}

/** A measured position against a known or design position. Any failed test hides those that pass. */
export function DeviationSummary({
  children,
  ...result
}: DeviationResult & { children?: ReactNode }): ReactElement {
  const format = useDisplayFormat();
  const { headline, details } = describeDeviation(result, format);
  const quality = result.shot && getFixQuality(result.shot.grid, result.shot.observation);
  const failedTests = result.tests.filter(({ isPassed }) => !isPassed);
  return (
    <>
      {headline.length > 0 ? (
        <Readout values={headline} />
      ) : (
        <Notice
          status="warning"
          message={t('Without a calibrated height there is no cut or fill.')}
        />
      )}
      {(failedTests.length > 0 ? failedTests : result.tests).map((test) => {
        const reason = quality && findInconclusiveReason(quality, test);
        return (
          <Notice
            key={test.subject}
            status={test.isPassed ? (reason ? 'warning' : 'success') : 'danger'}
            title={describeToleranceTest(test, format)}
            message={reason ? formatLabel(INCONCLUSIVE_MESSAGES[reason]) : undefined}
          />
        );
      })}
      {children}
      <ValueList values={details} />
    </>
  );
}
