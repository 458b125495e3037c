import type { SurveyPoint } from '@/model/point';

/**
 * False for a peg with the code that its calculation gave it. That code names a layer or a string, and
 * the pegs are not in the order of any line.
 */
export function hasFieldCode(point: SurveyPoint): point is SurveyPoint & { code: string } {
  const { code, positionOrigin } = point;
  return Boolean(code) && !(positionOrigin?.isDesign && positionOrigin.code === code);
}
