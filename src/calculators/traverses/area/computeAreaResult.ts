import type { CalculationContext } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { computeArea, type Parcel } from '@/domain/area/area';
import { computeCutOff, type CutOff, type CutOffRule } from '@/domain/area/cutOff';

import { createCorner } from '../../core/arcSides';
import type { AreaInput } from './areaFields';
import { findCornerIndex } from './cutCorner';
import { describeUncertainty } from './describeUncertainty';

export interface Division extends CutOff {
  rule: CutOffRule;
}

export interface AreaResult {
  parcel: Parcel;
  division: Division | null;
  /** Grid distance ÷ a distance of the radii, the cut-off and the description. */
  scaleFactor: number;
}

/** Null when `cutCorner` is not a corner of the parcel. */
function createCutOffRule(input: AreaInput, { corners, ring }: Parcel): CutOffRule | null {
  const { cutBearing, cutPoint } = input;
  const partSide = input.partSide ?? 'left';
  if (cutBearing !== null) return { type: 'bearing', bearing: cutBearing, partSide };
  if (cutPoint !== null) return { type: 'pivot', pivot: cutPoint, partSide };
  const index = findCornerIndex(corners, requireValue(input.cutCorner, 'cutCorner'));
  if (index < 0) return null;
  return input.cutRule === 'parallel'
    ? { type: 'parallel', sideIndex: index }
    : { type: 'pivot', pivot: ring[index], partSide };
}

export function* computeAreaResult(
  input: AreaInput,
  context: CalculationContext,
): Job<Outcome<AreaResult>> {
  const scaleFactor = getAppliedFactor({ ...context.scale, basis: input.basis });
  const outcome = computeArea(input.points.map(createCorner), scaleFactor);
  if (!outcome.ok) return outcome;
  const parcel = outcome.value;
  const warnings = [...outcome.warnings];
  const uncertainty = describeUncertainty(parcel, context);
  if (uncertainty?.isWarning) warnings.push({ code: 'uncertainArea', message: uncertainty.text });
  if (input.cutArea === null)
    return createSuccess({ parcel, division: null, scaleFactor }, warnings);

  const rule = createCutOffRule(input, parcel);
  if (!rule) {
    const message = msg(
      'Enter the name of one of the points, or a row number from 1 to {cornerCount}',
      { cornerCount: parcel.corners.length },
    );
    return createFailure('unknownCorner', ['cutCorner'], message);
  }
  const cut = yield* computeCutOff(parcel, input.cutArea * scaleFactor ** 2, rule);
  if (!cut.ok) return cut;
  return createSuccess({ parcel, division: { ...cut.value, rule }, scaleFactor }, [
    ...warnings,
    ...cut.warnings,
  ]);
}
