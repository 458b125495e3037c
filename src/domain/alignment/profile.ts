import { type Label, msg } from '@/core/message';
import type { Pvi } from '@/model/datasets/alignment';

import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import { findSpanIndex } from './alignment';

/** A stretch of a profile that one formula describes. Grades are rise ÷ run. */
export interface ProfileSpan {
  startDistance: number;
  startLevel: number;
  startGrade: number;
  /** Change of grade per metre on a parabola, otherwise 0. */
  gradeRate: number;
  /** 1 ÷ radius on a circle, positive in a sag, otherwise 0. */
  curvature: number;
}

export interface ProfilePoint {
  distance: number;
  z: number;
  grade: number;
}

/** The geometry at one PVI. Without a curve, it starts and ends at the PVI. */
export interface GradeChange {
  pvi: Pvi;
  gradeIn: number;
  gradeOut: number;
  startDistance: number;
  endDistance: number;
  spans: ProfileSpan[];
}

/** Plans state a profile's ends to the millimetre, so they can miss the alignment's ends by that. */
const END_TOLERANCE = 4 * LENGTH_TOLERANCE;

function computeGrade(from: Pvi, to: Pvi): number {
  return (to.z - from.z) / (to.distance - from.distance);
}

function computeGradeChange(pvi: Pvi, gradeIn: number, gradeOut: number): GradeChange {
  const { curve, distance, z } = pvi;
  const createTangent = (run: number, grade: number): ProfileSpan => ({
    startDistance: distance + run,
    startLevel: z + grade * run,
    startGrade: grade,
    gradeRate: 0,
    curvature: 0,
  });
  const spans: ProfileSpan[] = [];
  let outLength = 0;
  if (curve?.type === 'parabola') {
    const { inLength } = curve;
    outLength = curve.outLength;
    // Two parabolas share a tangent below the PVI; equal lengths make them one parabola.
    const middleGrade = (gradeIn * inLength + gradeOut * outLength) / (inLength + outLength);
    spans.push(
      { ...createTangent(-inLength, gradeIn), gradeRate: (middleGrade - gradeIn) / inLength },
      {
        ...createTangent(0, middleGrade),
        startLevel: z + ((middleGrade - gradeIn) * inLength) / 2,
        gradeRate: (gradeOut - middleGrade) / outLength,
      },
    );
  } else if (curve?.type === 'circle') {
    const angleIn = Math.atan(gradeIn);
    const angleOut = Math.atan(gradeOut);
    const tangentLength = curve.radius * Math.tan(Math.abs(angleOut - angleIn) / 2);
    outLength = tangentLength * Math.cos(angleOut);
    spans.push({
      ...createTangent(-tangentLength * Math.cos(angleIn), gradeIn),
      curvature: Math.sign(gradeOut - gradeIn) / curve.radius,
    });
  }
  spans.push(createTangent(outLength, gradeOut));
  const { startDistance } = spans[0];
  return { pvi, gradeIn, gradeOut, startDistance, endDistance: distance + outLength, spans };
}

/** One entry for each PVI. `profile` is empty, or has two or more PVIs at increasing distances. */
export function listGradeChanges(profile: readonly Pvi[]): GradeChange[] {
  const grades = profile.slice(1).map((pvi, index) => computeGrade(profile[index], pvi));
  return profile.map((pvi, index) =>
    computeGradeChange(pvi, grades[index - 1] ?? grades[index], grades[index] ?? grades[index - 1]),
  );
}

function evaluateSpan(span: ProfileSpan, distance: number): ProfilePoint {
  const run = distance - span.startDistance;
  if (span.curvature === 0) {
    const grade = span.startGrade + span.gradeRate * run;
    return { distance, z: span.startLevel + ((span.startGrade + grade) / 2) * run, grade };
  }
  const startCos = 1 / Math.hypot(1, span.startGrade);
  const startSin = span.startGrade * startCos;
  const sin = startSin + span.curvature * run;
  const cos = Math.sqrt(1 - sin * sin);
  // The chord's slope is the tangent of the mean angle, so no large radii are subtracted.
  const z = span.startLevel + (run * (startSin + sin)) / (startCos + cos);
  return { distance, z, grade: sin / cos };
}

/** Returns null outside the profile: a design level is never extrapolated. */
export function evaluateProfile(
  changes: readonly GradeChange[],
  distance: number,
): ProfilePoint | null {
  if (changes.length === 0 || distance < changes[0].startDistance - END_TOLERANCE) return null;
  if (distance > changes[changes.length - 1].endDistance + END_TOLERANCE) return null;
  const { spans } = changes[findSpanIndex(changes, distance)];
  return evaluateSpan(spans[findSpanIndex(spans, distance)], distance);
}

/** The high or low point of a vertical curve; null when the grade is nowhere 0 on it. */
export function findTurningPoint({
  pvi,
  gradeIn,
  gradeOut,
  spans,
}: GradeChange): ProfilePoint | null {
  if (!pvi.curve || gradeIn === gradeOut || gradeIn * gradeOut > 0) return null;
  if (pvi.curve.type === 'circle') {
    const run = -Math.sin(Math.atan(gradeIn)) / spans[0].curvature;
    return evaluateSpan(spans[0], spans[0].startDistance + run);
  }
  const span = gradeIn * spans[1].startGrade <= 0 ? spans[0] : spans[1];
  return evaluateSpan(span, span.startDistance - span.startGrade / span.gradeRate);
}

export interface ProfileError {
  code: 'tooFewPvis' | 'notIncreasing' | 'curveAtEnd' | 'curvesOverlap';
  index: number;
  message: Label;
}

/** Rounded PVIs make abutting curves overlap slightly; 10 mm changes no level by 0.1 mm. */
const MAX_CURVE_OVERLAP = 0.01;

/** The first reason why `profile` cannot be evaluated, or null. */
export function findProfileError(profile: readonly Pvi[]): ProfileError | null {
  if (profile.length === 1) {
    return { code: 'tooFewPvis', index: 0, message: msg('A profile needs at least 2 levels') };
  }
  let index = profile.findIndex(
    (pvi, pviIndex) => pviIndex > 0 && pvi.distance <= profile[pviIndex - 1].distance,
  );
  if (index >= 0) return { code: 'notIncreasing', index, message: msg('Chainage must increase') };
  index = profile.findIndex(
    (pvi, pviIndex) => pvi.curve && (pviIndex === 0 || pviIndex === profile.length - 1),
  );
  if (index >= 0) {
    return {
      code: 'curveAtEnd',
      index,
      message: msg('A vertical curve needs a grade on both sides'),
    };
  }
  const changes = listGradeChanges(profile);
  index = changes.findIndex(
    (change, pviIndex) =>
      pviIndex > 0 && change.startDistance < changes[pviIndex - 1].endDistance - MAX_CURVE_OVERLAP,
  );
  if (index < 0) return null;
  const message = msg('The vertical curve is too long to fit between its neighbours');
  return { code: 'curvesOverlap', index: profile[index].curve ? index : index - 1, message };
}
