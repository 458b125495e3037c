import {
  addCrewSuffix,
  getCrewName,
  removeCrewSuffix,
  setCrewName,
  transferPoint,
} from '@/model/crew';
import type { SurveyPoint } from '@/model/point';
import type { ProjectRecord } from '@/model/recordVersions';

import type { MergeRequest } from './analyseMerge';
import type { AcceptedRecord } from './resolveMerge';

/** Names the crew on a new record, unless an earlier merge has. A replaced or restored record keeps its crew. */
export function labelWithCrew(
  { kind, record, deleted, previous = deleted }: AcceptedRecord,
  { crewName, localCrew }: MergeRequest,
): ProjectRecord {
  if (kind === 'points')
    return previous
      ? setCrewName(record as SurveyPoint, getCrewName(previous as SurveyPoint))
      : transferPoint(record as SurveyPoint, crewName, localCrew?.name);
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
