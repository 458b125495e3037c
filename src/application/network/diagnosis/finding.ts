import { type Correction, listCorrections } from '@/calculators/traverses/blunders/entryErrors';
import { RADIANS_PER_DEGREE } from '@/core/angles';
import { sortByKey } from '@/core/lists';
import type { RichText } from '@/core/message';
import { computeDistance } from '@/domain/geometry/plane';
import type { Adjustment } from '@/domain/network/adjustNetwork';
import type { BiasPattern } from '@/domain/network/estimateBias';
import {
  hasPlanPosition,
  isAngular,
  type NetworkObservation,
  type NetworkPosition,
} from '@/domain/network/network';
import type { PlanePoint } from '@/model/geometry';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import {
  type PointingCorrection,
  type SetupCorrection,
} from '../../fieldBook/planFieldBookCorrection';
import type { NetworkModel } from '../networkModel';

/** Corrections of the field book that remove a mistake. */
export interface NetworkFix {
  /** Of the button that applies it. */
  label: RichText;
  pointings: PointingCorrection[];
  setups: SetupCorrection[];
}

export interface NetworkFinding {
  kind:
    | 'reading'
    | 'targetHeight'
    | 'instrumentHeight'
    | 'prismConstant'
    | 'wrongName'
    | 'control'
    | 'observation'
    | 'undetermined';
  /** The same for as long as the same mistake is found in the same records. */
  key: string;
  title: RichText;
  detail: RichText;
  pointIds: string[];
  setupId: string | null;
  /** Of the level run that holds the mistake. */
  calculationId: string | null;
  position: PlanePoint | null;
  /** Metres, at the target. */
  size: number;
  /** It explains the same residuals as the first finding, and the observations cannot rule it out. */
  isAlternative: boolean;
  /** Excluding these removes the mistake from the adjustment. */
  observationKeys: string[];
  fix: NetworkFix | null;
}

export interface DiagnosisContext {
  model: NetworkModel;
  /** Linearized at `positions`. */
  adjustment: Adjustment;
  /** The best estimates, without the effect of a gross mistake. */
  positions: readonly NetworkPosition[];
  /** The format in which readings were typed. */
  format: EntryFormat;
}

export interface Explanation
  extends
    Pick<NetworkFinding, 'kind' | 'title' | 'detail' | 'size'>,
    Partial<Pick<NetworkFinding, 'fix' | 'observationKeys' | 'setupId' | 'calculationId'>> {
  /** The point at which the mistake is, then any others that it involves. */
  pointIndices: number[];
}

/** A mistake that could explain the residuals. */
export interface Hypothesis {
  /** Hypotheses with one key are variants of one mistake. */
  key: string;
  patterns: BiasPattern[];
  /** Its relative frequency. An ordinary mistake has 1. With 0, only its variants count. */
  prior: number;
  /**
   * `unknown` is estimated from the residuals. `exact` is one unit of the only pattern. `confirmed`
   * is estimated, and agrees with something else, such as the position of another mark.
   */
  size: 'unknown' | 'exact' | 'confirmed';
  explainSizes(sizes: number[]): Explanation;
  /** More specific hypotheses, given the estimated size. */
  listVariants?(sizes: number[]): Hypothesis[];
}

export function createFinding(
  key: string,
  { pointIndices, ...explanation }: Explanation,
  { model, positions }: Pick<DiagnosisContext, 'model' | 'positions'>,
): NetworkFinding {
  const position = pointIndices.map((index) => positions[index]).find(hasPlanPosition);
  return {
    key,
    pointIds: pointIndices.map((index) => model.markIds[index]),
    position: position ? { e: position.e, n: position.n } : null,
    setupId: null,
    calculationId: null,
    isAlternative: false,
    observationKeys: [],
    fix: null,
    ...explanation,
  };
}

/** The metres that an error of `value` in `observation` moves its target. */
export function convertToMetres(
  { kind, from, to }: NetworkObservation,
  value: number,
  positions: readonly NetworkPosition[],
): number {
  const [start, end] = [positions[from], positions[to]];
  const isScaled = isAngular(kind) && hasPlanPosition(start) && hasPlanPosition(end);
  return Math.abs(value) * (isScaled ? computeDistance(start, end) * RADIANS_PER_DEGREE : 1);
}

const MAX_TYPING_ERROR_COUNT = 2;

/** The texts that one typing error turns into `value`, and whose values are nearest to `expectedValue`. */
export function listTypingErrors(
  kind: 'length' | 'angle',
  value: number,
  expectedValue: number,
  format: EntryFormat,
): Correction[] {
  // A stored value has lost the trailing zeros of its text, and a wrong digit can be one of them.
  const [whole, fraction = ''] = formatEntry(value, kind, format).split('.');
  const corrections = listCorrections(
    { kind, text: `${whole}.${fraction.padEnd(kind === 'angle' ? 4 : 3, '0')}`, format },
    value,
  );
  return sortByKey(corrections, (correction) => Math.abs(correction.value - expectedValue))
    .slice(0, 4 * MAX_TYPING_ERROR_COUNT)
    .filter(
      (correction) => correction.value !== value && parseEntry(correction.text, kind, format).ok,
    )
    .slice(0, MAX_TYPING_ERROR_COUNT);
}
