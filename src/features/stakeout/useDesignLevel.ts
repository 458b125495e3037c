import { useCalculation } from '@/features/data';
import type { SurveyPoint } from '@/model/point';

/**
 * The level to cut or fill to. A level run replaces a peg's elevation with the measured one, so its
 * design level is read from the calculation that set it out. Null while that is unavailable.
 */
export function useDesignLevel({ z, positionOrigin, levelOrigin }: SurveyPoint): number | null {
  const designOrigin = levelOrigin && positionOrigin?.isDesign ? positionOrigin : null;
  const calculation = useCalculation(designOrigin?.calculationId ?? null).data;
  if (!designOrigin) return z;
  return calculation?.result?.report.points.find(({ key }) => key === designOrigin.key)?.z ?? null;
}
