import { normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { placeCurve } from '@/domain/curves/curveSetOut';
import { type HorizontalCurve, solveHorizontalCurve } from '@/domain/curves/horizontalCurve';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import type { AlignmentElement } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { createLineShape } from './alignment';

export interface PiInput {
  point: PlanePoint;
  /** Null at the two ends and at an angle point. */
  radius: number | null;
  /** Transition lengths; null or 0 for none. */
  entryLength: number | null;
  exitLength: number | null;
}

export interface PiBend {
  /** Degrees, positive to the right; 0 at the two ends. */
  deflection: number;
  curve: HorizontalCurve | null;
}

export interface PiLayout {
  elements: AlignmentElement[];
  /** One for each PI. */
  bends: PiBend[];
}

/** 0.0036": a smaller deflection, or one this near 180°, is rounding error. */
const MIN_DEFLECTION_DEGREES = 1e-6;
/** Abutting curves whose PIs are rounded to the millimetre overlap by up to this. */
const MAX_TANGENT_OVERLAP = 0.0015;
const MIN_STRAIGHT_LENGTH = 1e-6;

function solveBend(pi: PiInput, index: number, deflection: number | null): Outcome<PiBend> {
  const entryLength = pi.entryLength ?? 0;
  const exitLength = pi.exitLength ?? 0;
  const path = ['pis', index, 'radius'];
  const delta = Math.abs(deflection ?? 0);
  if (delta > 180 - MIN_DEFLECTION_DEGREES) {
    return createFailure(
      'reversal',
      ['pis', index, 'point', 'e'],
      msg('The line turns straight back here'),
    );
  }
  if (pi.radius === null) {
    return entryLength + exitLength > 0
      ? createFailure('blank', path, msg('A transition needs a radius'))
      : createSuccess({ deflection: deflection ?? 0, curve: null });
  }
  if (deflection === null) {
    return createFailure('curveAtEnd', path, msg('The first and last points have no curve'));
  }
  if (delta < MIN_DEFLECTION_DEGREES) {
    return createFailure('straight', path, msg('The line does not turn here, so it has no curve'));
  }
  const design = { delta, radius: pi.radius, entryLength, exitLength };
  const curve = solveHorizontalCurve(design, ['pis', index, 'entryLength']);
  return curve.ok ? createSuccess({ deflection, curve: curve.value }) : curve;
}

/** Joins two or more PIs by straights and rounds each corner. Error paths start with `pis`. */
export function layOutPis(pis: readonly PiInput[], scaleFactor: number): Outcome<PiLayout> {
  const legs = pis.slice(1).map(({ point }, index) => ({
    bearing: computeBearing(pis[index].point, point),
    length: computeDistance(pis[index].point, point) / scaleFactor,
  }));
  const shortIndex = legs.findIndex(({ length }) => length < LENGTH_TOLERANCE);
  if (shortIndex >= 0) {
    const path = ['pis', shortIndex + 1, 'point', 'e'];
    return createFailure('coincident', path, msg('This is the same as the point before'));
  }
  const elements: AlignmentElement[] = [];
  const bends: PiBend[] = [];
  for (let index = 0; index < pis.length; index++) {
    const isEnd = index === 0 || index === legs.length;
    const turn = isEnd ? null : normalizeSignedAngle(legs[index].bearing - legs[index - 1].bearing);
    const bend = solveBend(pis[index], index, turn);
    if (!bend.ok) return bend;
    bends.push(bend.value);
    if (index === 0) continue;

    const { curve, deflection } = bend.value;
    const { bearing, length } = legs[index - 1];
    const previousTangent = bends[index - 1].curve?.exitTangent ?? 0;
    const straightLength = length - previousTangent - (curve?.entryTangent ?? 0);
    if (straightLength < -MAX_TANGENT_OVERLAP) {
      return createFailure(
        'tangentsOverlap',
        ['pis', curve ? index : index - 1, 'radius'],
        msg('The curve does not fit: its tangent is too long by {length}', {
          length: { kind: 'length', value: -straightLength },
        }),
      );
    }
    if (straightLength > MIN_STRAIGHT_LENGTH) {
      const start = computePolarPoint(pis[index - 1].point, bearing, previousTangent * scaleFactor);
      elements.push({ ...start, bearing, ...createLineShape(straightLength) });
    }
    const placement = {
      pi: pis[index].point,
      bearing,
      turnSign: Math.sign(deflection),
      scaleFactor,
    };
    if (curve) elements.push(...placeCurve(curve, placement));
  }
  return createSuccess({ elements, bends });
}
