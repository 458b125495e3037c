import { hashText } from '@/core/hashText';
import { type Label, msg, type RichText } from '@/core/message';
import type { FindingAcceptance } from '@/model/findingAcceptance';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { DraftEdit } from '@/model/report';

import type { PointingCorrection } from '../fieldBook/planFieldBookCorrection';
import type { NetworkFix } from '../network/diagnosis/finding';

/** `mistake`: stored values are wrong. `unproved`: nothing shows that they are right. */
export type Severity = 'mistake' | 'unproved' | 'unfinished';

/** Worst first: what displaces a whole setup or site precedes what affects a run, and then one point. */
export const FINDING_SEVERITIES = {
  misnamedMark: 'mistake',
  instrumentHeight: 'mistake',
  prismConstant: 'mistake',
  drift: 'mistake',
  setOutlier: 'mistake',
  controlConflict: 'mistake',
  failedCheck: 'mistake',
  networkBlunder: 'mistake',
  calibrationConflict: 'mistake',
  step: 'mistake',
  unfixedSolution: 'mistake',
  repeatedMark: 'mistake',
  pegOutOfTolerance: 'mistake',
  spike: 'mistake',
  crossingBreaklines: 'mistake',
  staleResults: 'unproved',
  marginalControl: 'unproved',
  unprovedCalibration: 'unproved',
  weakTransformation: 'unproved',
  openRun: 'unproved',
  undeterminedPoint: 'unproved',
  uncheckedBacksight: 'unproved',
  poorFix: 'unproved',
  doubtfulResult: 'unproved',
  unstakedPegs: 'unfinished',
  unknownCodes: 'unfinished',
  ignoredCommands: 'unfinished',
  noBackup: 'unfinished',
} as const satisfies Record<string, Severity>;

export type FindingKind = keyof typeof FINDING_SEVERITIES;

/** `value` is an estimate in metres, which the user can replace with the known one. */
export type ValueCorrection = { value: number; bookedValue: number } & (
  | { kind: 'targetHeight'; setupId: string; pointingIds: string[] }
  | { kind: 'poleHeight'; pointIds: string[] }
  | { kind: 'instrumentHeight' | 'prismConstant'; setupId: string }
);

export type FindingCorrection =
  | ValueCorrection
  | { kind: 'mark'; setupId: string; bookedId: string; pointId: string }
  | ({ kind: 'pointing' } & PointingCorrection)
  | { kind: 'network'; fix: NetworkFix }
  | { kind: 'draft'; calculationId: string; edits: DraftEdit[] }
  | { kind: 'calibrationMark'; pairId: string; usage: 'usesHorizontal' | 'usesVertical' };

export type Remedy = { label: RichText } & (
  | { kind: 'correct'; correction: FindingCorrection }
  | { kind: 'delete'; pointIds: string[]; subject: Label }
  /** `path` is a route within the project. */
  | { kind: 'open'; path: string }
  | { kind: 'backUp' }
);

export interface FindingMark extends PlanePoint {
  /** Set for a project point. */
  id?: string;
  name: string;
}

export interface Finding extends Pick<FindingAcceptance, 'subjectId' | 'calculationId'> {
  kind: FindingKind;
  /** What was found, as JSON without grid coordinates. An acceptance lapses when it changes. */
  evidence: unknown;
  /** Orders the findings of one kind, the largest first. */
  magnitude: number;
  title: RichText;
  /** What shows it, in one or more sentences. */
  details: RichText[];
  advice: RichText;
  marks: readonly FindingMark[];
  lines?: readonly Polyline[];
  /** Of the failed sights that show it. */
  pointingIds?: readonly string[];
  /** The most likely first. */
  remedies: Remedy[];
}

export function getFindingKey({
  kind,
  calculationId,
  subjectId,
}: Pick<FindingAcceptance, 'kind' | 'subjectId' | 'calculationId'>): string {
  return [kind, calculationId, subjectId].join(':');
}

/** Numbers count to four decimals, because JavaScript engines differ in their last digits. */
export function hashEvidence({ evidence }: Finding): number {
  return hashText(
    JSON.stringify(evidence, (_, value: unknown) =>
      typeof value === 'number' ? Math.round(value * 1e4) : value,
    ),
  );
}

export function createLink(label: RichText, path: string): Remedy {
  return { kind: 'open', label, path };
}

export function findPlottedPoints(points: PointList, pointIds: readonly string[]): PlottedPoint[] {
  return pointIds.flatMap((id) => points.findById(id) ?? []).filter(isPlotted);
}

/** "101" or "101 to 140". `items` must not be empty. */
export function describeNameRange(items: readonly { name: string }[]): Label {
  const [first, last] = [items[0].name, items[items.length - 1].name];
  return items.length === 1 ? first : msg('{first} to {last}', { first, last });
}

export function createPointLink({ id, name }: Pick<SurveyPoint, 'id' | 'name'>): Remedy {
  return createLink(msg('Open {name}', { name }), `point/${id}`);
}

export function createCalculationLink(calculationId: string): Remedy {
  return createLink(msg('Open calculation'), `calculation/${calculationId}`);
}
