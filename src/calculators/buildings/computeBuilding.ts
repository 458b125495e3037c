import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { buildGridPlan } from '@/domain/buildings/buildGrid';
import type { BuildingPlan } from '@/domain/buildings/buildingPlan';
import {
  buildOutlinePlan,
  computeOutlineMisclosure,
  type OutlineWall,
} from '@/domain/buildings/buildOutline';
import { listCornerPegs, listProfileMarks, type OffsetMark } from '@/domain/buildings/offsetMarks';
import { convertLinework } from '@/domain/geodesy/change/gridConversion';
import { applySimilarity } from '@/domain/geometry/similarity';
import type { Linework } from '@/model/datasets/linework';

import type { CalculationContext } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { warnByName } from '../core/reportParts';
import { type BuildingInput, DEFAULT_CLOSURE_LIMIT } from './buildingFields';
import { type BuildingPlacement, computeBuildingPlacement } from './computePlacement';
import { readDrawingPlan } from './readDrawingPlan';

/** Only `linework` is in project coordinates. */
export interface BuildingResult extends BuildingPlacement {
  plan: BuildingPlan;
  /** Null except for an outline. */
  misclosure: number | null;
  pegs: OffsetMark[];
  profileMarks: OffsetMark[];
  linework: Linework;
}

function readWalls({ walls }: BuildingInput): OutlineWall[] {
  return (walls ?? []).map(({ rowId, length, turn, angle }) => ({
    key: rowId,
    length,
    deflection: (angle ?? 90) * (turn === 'right' ? 1 : -1),
  }));
}

/** The plan of an outline or a grid. */
export function buildTypedPlan(input: BuildingInput): Outcome<BuildingPlan> {
  const { letterBays, numberBays } = input;
  if (letterBays && numberBays) {
    const isMirrored = input.letterSide === 'left';
    return buildGridPlan({
      letterBays,
      numberBays,
      isMirrored,
      omitsIAndO: input.omitsIAndO === true,
    });
  }
  const walls = readWalls(input);
  const reversalIndex = walls.findIndex(({ deflection }) => Math.abs(deflection) >= 180);
  if (reversalIndex >= 0)
    return createFailure(
      'range',
      ['walls', reversalIndex, 'angle'],
      msg('Must be less than half a circle'),
    );
  return buildOutlinePlan(
    walls,
    input.namePrefix ?? '',
    input.closureLimit ?? DEFAULT_CLOSURE_LIMIT,
  );
}

export function* computeBuilding(
  input: BuildingInput,
  { scale }: CalculationContext,
): Job<Outcome<BuildingResult>> {
  const planOutcome = input.drawing
    ? yield* scaleProgress(readDrawingPlan(input.drawing.content, input), 0, 0.7)
    : buildTypedPlan(input);
  if (!planOutcome.ok) return planOutcome;
  const plan = planOutcome.value;
  const placement = computeBuildingPlacement(plan, input, getAppliedFactor(scale));
  if (!placement.ok) return placement;
  const conversionJob = convertLinework(plan.linework, (point) =>
    applySimilarity(placement.value.similarity, point),
  );
  const linework = requireValue(yield* scaleProgress(conversionJob, 0.7, 1), 'linework');
  const pegs = input.pegOffset ? listCornerPegs(plan.corners, input.pegOffset) : [];
  const unpeggedNames = plan.corners
    .filter((corner) => input.pegOffset && !pegs.some(({ reference }) => reference === corner))
    .map(({ name }) => name);
  return createSuccess(
    {
      ...placement.value,
      plan,
      misclosure: input.walls && computeOutlineMisclosure(readWalls(input)),
      pegs,
      profileMarks: input.profileOffset ? listProfileMarks(plan, input.profileOffset) : [],
      linework,
    },
    [
      ...placement.warnings,
      ...warnByName('omittedPeg', msg('No room for an offset peg'), unpeggedNames),
    ],
  );
}
