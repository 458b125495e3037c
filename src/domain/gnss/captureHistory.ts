import { type Crew, getCrewName, isSuffixedName, suggestPointName } from '@/model/crew';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { STAKED_POINT_CODE } from '../stakeout/pointOrder';

/** What the earlier captures on this device suggest for the next one. */
export interface CaptureHistory {
  nextName: string;
  lastCapture: SurveyPoint | undefined;
  /** Distinct, most recent first. */
  recentCodes: string[];
}

const MAX_HISTORY_LENGTH = 300;

function listRecentCaptures({ all }: PointList): SurveyPoint[] {
  const captures: SurveyPoint[] = [];
  for (let index = all.length - 1; index >= 0 && captures.length < MAX_HISTORY_LENGTH; index--) {
    const point = all[index];
    if (point.source === 'gnss' && point.code !== STAKED_POINT_CODE && !getCrewName(point))
      captures.push(point);
  }
  return captures;
}

/** The series continues from the last numbered name; `BM` or the duplicate `P1_2` does not end it. */
export function readCaptureHistory(points: PointList, crew?: Crew): CaptureHistory {
  const captures = listRecentCaptures(points);
  const previous = captures.find(({ name }) => /\d$/.test(name) && !isSuffixedName(name, points));
  return {
    nextName: suggestPointName(points, crew, previous?.name ?? null),
    lastCapture: captures.at(0),
    recentCodes: [...new Set(captures.flatMap((point) => point.code ?? []))],
  };
}
