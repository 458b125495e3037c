import type { Alignment, ProfileCurve } from '@/model/datasets/alignment';

function scaleCurve(curve: ProfileCurve, factor: number): ProfileCurve {
  // Levels are not scaled, so a vertical radius changes by the square of the factor.
  return curve.type === 'circle'
    ? { ...curve, radius: curve.radius * factor ** 2 }
    : { ...curve, inLength: curve.inLength * factor, outLength: curve.outLength * factor };
}

/** The same positions and levels with grid lengths. Chainages change by the scale factor. */
export function convertToGrid(alignment: Alignment): Alignment {
  const factor = alignment.scaleFactor;
  return {
    startChainage: alignment.startChainage,
    scaleFactor: 1,
    elements: alignment.elements.map((element) => ({
      ...element,
      length: element.length * factor,
      startCurvature: element.startCurvature / factor,
      endCurvature: element.endCurvature / factor,
    })),
    equations: alignment.equations.map((equation) => ({
      ...equation,
      distance: equation.distance * factor,
    })),
    profile: alignment.profile.map(({ distance, z, curve }) => ({
      distance: distance * factor,
      z,
      curve: curve && scaleCurve(curve, factor),
    })),
  };
}
