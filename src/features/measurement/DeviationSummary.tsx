import type { ReactElement } from 'react';

import { isAccuracyWithin } from '@/domain/gnss/fix';
import { type Deviation, isWithinTolerance } from '@/domain/stakeout/deviation';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import type { GnssObservation } from '@/model/observation';
import { formatQuantity } from '@/quantities/formatQuantity';
import { type DisplayFormat, orderAxes } from '@/quantities/units';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';
import { Notice } from '@/ui/Notice';
import { Readout, ValueList } from '@/ui/Readout';

export interface DeviationResult {
  deviation: Deviation;
  observation: GnssObservation;
  /** The labels of a level above and of a level below the design. */
  levelLabels: readonly [string, string];
  /** The design has no position, so the tolerance applies to the level. */
  isLevelOnly?: boolean;
}

export function describeDeviation(
  { deviation, observation, levelLabels, isLevelOnly }: DeviationResult,
  format: DisplayFormat,
): { headline: LabelledValue[]; details: LabelledValue[] } {
  const describeLength = (label: string, value: number): LabelledValue =>
    labelQuantity(label, { kind: 'length', value }, format);
  const { distance, deltaE, deltaN, deltaZ } = deviation;
  const accuracy = observation.horizontalAccuracy;
  return {
    headline: [
      ...(isLevelOnly ? [] : [describeLength('Off by', distance)]),
      ...(deltaZ === null
        ? []
        : [describeLength(levelLabels[deltaZ < 0 ? 1 : 0], Math.abs(deltaZ))]),
    ],
    details: [
      ...(isLevelOnly
        ? []
        : orderAxes(format.axisOrder, describeLength('ΔE', deltaE), describeLength('ΔN', deltaN))),
      describeLength('Pole height', observation.poleHeight),
      {
        label: 'GPS accuracy',
        value: accuracy === null ? 'Unknown' : formatAccuracy(accuracy, format),
      },
    ],
  };
}

/** A measured position against a known or design position, with the verdict on the tolerance. */
export function DeviationSummary(result: DeviationResult): ReactElement {
  const { stakeTolerance } = useCurrentProject().capture;
  const format = useDisplayFormat();
  const { headline, details } = describeDeviation(result, format);
  const difference = result.isLevelOnly ? result.deviation.deltaZ : result.deviation.distance;
  if (difference === null) {
    return (
      <Notice status="warning" message="Without a calibrated height there is no cut or fill." />
    );
  }
  const isPassed = isWithinTolerance(difference, stakeTolerance);
  const isConclusive = isAccuracyWithin(result.observation.horizontalAccuracy, stakeTolerance);
  const toleranceText = formatQuantity({ kind: 'length', value: stakeTolerance }, format);
  return (
    <>
      <Readout values={headline} />
      <Notice
        status={isPassed ? (isConclusive ? 'success' : 'warning') : 'danger'}
        title={`${isPassed ? 'Within' : 'Outside'} the ${toleranceText} tolerance`}
        message={isConclusive ? undefined : 'This fix is less accurate than the tolerance.'}
      />
      <ValueList values={details} />
    </>
  );
}
