import { addCrewSuffix, CREW_ATTRIBUTE, removeCrewSuffix } from '@/model/crew';
import { createPoint, type SurveyPoint } from '@/model/point';
import type { ProjectRecord } from '@/model/recordVersions';

import type { AcceptedRecord } from './resolveMerge';

function labelPoint(
  point: SurveyPoint,
  previous: SurveyPoint | undefined,
  crewName: string,
): SurveyPoint {
  const attributes = new Map(point.attributes);
  const name = previous
    ? new Map(previous.attributes).get(CREW_ATTRIBUTE)
    : (attributes.get(CREW_ATTRIBUTE) ?? crewName);
  if (name) attributes.set(CREW_ATTRIBUTE, name);
  else attributes.delete(CREW_ATTRIBUTE);
  return createPoint({ ...point, attributes: [...attributes] });
}

/** Names the crew on a new record, unless an earlier merge has. A replaced record keeps its crew. */
export function labelWithCrew(
  { kind, record, previous }: AcceptedRecord,
  crewName: string,
): ProjectRecord {
  if (kind === 'points')
    return labelPoint(record as SurveyPoint, previous as SurveyPoint | undefined, crewName);
  if (kind === 'setups')
    return { ...record, crewName: previous ? previous.crewName : (record.crewName ?? crewName) };
  if (kind !== 'calculations' && kind !== 'notes' && kind !== 'datasets') return record;
  const property = kind === 'datasets' ? 'name' : 'title';
  const title = record[property] as string;
  if (!previous) return { ...record, [property]: addCrewSuffix(title, crewName) };
  const previousTitle = previous[property] as string;
  const suffix = previousTitle.slice(removeCrewSuffix(previousTitle).length);
  return { ...record, [property]: removeCrewSuffix(title) + suffix };
}
