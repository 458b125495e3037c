import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import type { Alignment, ProfileCurve, Pvi, StationEquation } from '@/model/datasets/alignment';

import { computeAlignmentLength, createAlignment } from './alignment';
import { type ChainageEntry, listChainageZones, resolveDistances } from './chainage';
import { layOutPis, type PiBend, type PiInput } from './piLayout';
import { evaluateProfile, findProfileError, listGradeChanges } from './profile';

/** At most one of `length`, for a parabola, and `radius`, for a circle, is set. */
export interface PviInput extends ChainageEntry {
  level: number;
  length: number | null;
  radius: number | null;
}

export interface AlignmentInput {
  /** Takes the place of `pis`, `startChainage` and `equations`, and of an empty `profile`. */
  alignment: { content: Alignment } | null;
  pis: PiInput[] | null;
  startChainage: number | null;
  equations: { backChainage: number; aheadChainage: number }[] | null;
  profile: PviInput[];
}

export interface AlignmentDesign {
  alignment: Alignment;
  bends: PiBend[];
}

function locateEquations(
  input: AlignmentInput,
  startChainage: number,
  length: number,
): Outcome<StationEquation[]> {
  const equations: StationEquation[] = [];
  let previous = { distance: 0, aheadChainage: startChainage };
  for (const { backChainage, aheadChainage } of input.equations ?? []) {
    const distance = previous.distance + (backChainage - previous.aheadChainage);
    if (distance <= previous.distance || distance >= length) {
      return createFailure(
        'range',
        ['equations', equations.length, 'backChainage'],
        msg('Must be between {minimum} and {maximum}', {
          minimum: { kind: 'chainage', value: previous.aheadChainage },
          maximum: { kind: 'chainage', value: previous.aheadChainage + length - previous.distance },
        }),
      );
    }
    previous = { distance, aheadChainage };
    equations.push(previous);
  }
  return createSuccess(equations);
}

function createProfileCurve({ length, radius }: PviInput): ProfileCurve | null {
  if (length) return { type: 'parabola', inLength: length / 2, outLength: length / 2 };
  return radius ? { type: 'circle', radius } : null;
}

function locateProfile(rows: PviInput[], alignment: Alignment): Outcome<Pvi[]> {
  const zones = listChainageZones(alignment);
  const distances = resolveDistances(zones, rows, 'profile', { allowsBeyondEnds: true });
  if (!distances.ok) return distances;
  const profile = rows.map((row, index) => ({
    distance: distances.value[index],
    z: row.level,
    curve: createProfileCurve(row),
  }));
  const error = findProfileError(profile);
  if (error) {
    const isCurveError = error.code === 'curveAtEnd' || error.code === 'curvesOverlap';
    const curveKey = rows[error.index].radius ? 'radius' : 'length';
    const path = ['profile', error.index, isCurveError ? curveKey : 'chainage'];
    return createFailure(error.code, path, error.message);
  }
  const changes = listGradeChanges(profile);
  const ends = [0, computeAlignmentLength(alignment)];
  const warnings: Warning[] = [];
  if (profile.length > 0 && ends.some((distance) => !evaluateProfile(changes, distance))) {
    const message = msg('The profile does not cover the whole alignment. The rest has no levels.');
    warnings.push({ code: 'shortProfile', message });
  }
  return createSuccess(profile, warnings);
}

function designPlan(input: AlignmentInput, scaleFactor: number): Outcome<AlignmentDesign> {
  if (input.alignment) return createSuccess({ alignment: input.alignment.content, bends: [] });
  const layout = layOutPis(requireValue(input.pis, 'pis'), scaleFactor);
  if (!layout.ok) return layout;
  const { elements, bends } = layout.value;
  const startChainage = requireValue(input.startChainage, 'startChainage');
  const equations = locateEquations(input, startChainage, computeAlignmentLength({ elements }));
  if (!equations.ok) return equations;
  const alignment = createAlignment({
    elements,
    startChainage,
    scaleFactor,
    equations: equations.value,
  });
  return createSuccess({ alignment, bends });
}

/** Builds an alignment from tables of PIs, station equations and PVIs. */
export function designAlignment(
  input: AlignmentInput,
  scaleFactor: number,
): Outcome<AlignmentDesign> {
  const plan = designPlan(input, scaleFactor);
  if (!plan.ok || input.profile.length === 0) return plan;
  const { alignment, bends } = plan.value;
  const profile = locateProfile(input.profile, alignment);
  if (!profile.ok) return profile;
  return createSuccess(
    { alignment: { ...alignment, profile: profile.value }, bends },
    profile.warnings,
  );
}
