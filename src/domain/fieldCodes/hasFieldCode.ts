import type { SurveyPoint } from '@/model/point';

/**
 * False for a peg with the code that its calculation gave it, or a point of a drawing coded with its
 * layer. Such points are not in the order of any line.
 */
export function hasFieldCode(point: SurveyPoint): point is SurveyPoint & { code: string } {
  const { code, source, positionOrigin } = point;
  if (!code || positionOrigin?.code !== code) return Boolean(code);
  return !positionOrigin.isDesign && source !== 'imported';
}
