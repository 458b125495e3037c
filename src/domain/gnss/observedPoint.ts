import type { GnssObservation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';

export function isObserved(
  point: SurveyPoint,
): point is SurveyPoint & { observation: GnssObservation } {
  return point.observation !== null;
}
