import type { JobOptions } from '@/core/job';
import { type Label, msg } from '@/core/message';
import { mapWithProgress } from '@/core/progress';
import { createLength } from '@/core/quantity';
import type { ControlSight } from '@/domain/jobCheck/examineSetup';
import type { DependencyEntry } from '@/model/dependency';
import { EMPTY_GEOMETRY } from '@/model/geometry';
import { isPlotted } from '@/model/point';
import { type Report, type Suggestion } from '@/model/report';
import { skipUnreadable } from '@/storage/errors';

import type { FieldTraverse } from '../fieldBook/fieldTraverses';
import {
  createCalculationLink,
  createLink,
  type Finding,
  type FindingCorrection,
  findPlottedPoints,
  type Remedy,
} from './finding';
import type { JobState } from './jobState';

/** The warnings that put a result in doubt. The others only describe it. */
const DOUBT_CODES = new Set([
  'selfIntersection',
  'crossingSides',
  'noRedundancy',
  'weakGeometry',
  'mirroredControl',
  'unusualScale',
  'steepSight',
  'noInstrumentHeight',
  'baseCrossesGround',
  'partialOverlap',
]);
const OPEN_RUN_CODE = 'noClosure';

interface ResultSubject extends Pick<Finding, 'subjectId' | 'calculationId' | 'marks' | 'lines'> {
  name: Label;
  report: Report;
  suggestions: (Pick<Suggestion, 'title' | 'detail'> & { correction: FindingCorrection | null })[];
  link: Remedy;
}

function listReportFindings({
  name,
  report,
  suggestions,
  link,
  ...subject
}: ResultSubject): Finding[] {
  const findings: Finding[] = [];
  const common = {
    ...subject,
    magnitude: report.points.length + report.levels.length,
    remedies: [link],
  };
  const failedChecks = report.checks.filter(({ isPassed }) => !isPassed);
  if (failedChecks.length > 0) {
    const corrections = suggestions.flatMap(({ title, correction }): Remedy[] =>
      correction
        ? [
            {
              kind: 'correct',
              correction,
              label: suggestions.length === 1 ? msg('Apply correction') : title,
            },
          ]
        : [],
    );
    findings.push({
      ...common,
      kind: 'failedCheck',
      evidence: failedChecks.map(({ key, detail }) => [key, detail]),
      title: msg('{name} {isClosure, select, true {does not close} other {fails a check}}', {
        name,
        isClosure: failedChecks.some(({ key }) => key.endsWith('closure')),
      }),
      details: [
        ...failedChecks.map(({ label, detail }) => msg('{label}: {detail}.', { label, detail })),
        ...suggestions.map(({ title, detail }) => msg('{title}. {detail}', { title, detail })),
      ],
      advice:
        corrections.length > 0
          ? msg('Compare the correction with what was read before you apply it.')
          : msg('Check the entries against what was read. If they are right, measure again.'),
      remedies: [...corrections, link],
    });
  }
  if (report.warnings.some(({ code }) => code === OPEN_RUN_CODE)) {
    findings.push({
      ...common,
      kind: 'openRun',
      evidence: [
        common.magnitude,
        report.values.filter(({ kind }) => kind === 'length').map(({ value }) => value),
      ],
      title: msg('{name} is not closed', { name }),
      details: [msg('It ends on no known point, so a mistake in it would not show.')],
      advice: msg('Carry it on to a known point, or back to its start.'),
    });
  }
  const doubts = report.warnings
    .filter(({ code }) => DOUBT_CODES.has(code))
    .map(({ message }) => message);
  for (const { name: pointName, z, conflictingZ } of report.levels) {
    if (conflictingZ !== undefined)
      doubts.push(
        msg('{pointName} was levelled as both {first} and {second}.', {
          pointName,
          first: createLength(z),
          second: createLength(conflictingZ),
        }),
      );
  }
  if (doubts.length > 0) {
    findings.push({
      ...common,
      kind: 'doubtfulResult',
      evidence: doubts,
      title: msg('{name} is in doubt', { name }),
      details: doubts,
      advice: msg('Correct its entries, or measure what it lacks.'),
    });
  }
  return findings;
}

function hasFinding({ failedCheckCount, warningCodes = [], levels }: DependencyEntry): boolean {
  return (
    Boolean(failedCheckCount) ||
    warningCodes.some((code) => code === OPEN_RUN_CODE || DOUBT_CODES.has(code)) ||
    levels.some(({ conflictingZ }) => conflictingZ !== undefined)
  );
}

/** Decodes only the current results that the dependency index marks. */
export async function listCalculationFindings(
  { reader, project, points, staleness }: JobState,
  options: JobOptions,
): Promise<Finding[]> {
  const entries = (await reader.listDependencies(project.id)).filter(
    (entry) => hasFinding(entry) && !staleness.calculationIds.has(entry.id),
  );
  const findings = await mapWithProgress(entries, options, async ({ id: calculationId }) => {
    const calculation = await skipUnreadable(reader.getCalculation(calculationId));
    if (!calculation?.result) return [];
    const { report, geometry = EMPTY_GEOMETRY } = calculation.result;
    return listReportFindings({
      calculationId,
      report,
      name: calculation.title,
      marks: [
        ...geometry.stations.map(({ e, n, name, pointId }) => ({
          e,
          n,
          name,
          id: pointId ?? undefined,
        })),
        ...report.levels.flatMap(({ name }) => points.findByName(name) ?? []).filter(isPlotted),
      ],
      lines: geometry.lines,
      link: createCalculationLink(calculationId),
      suggestions: report.suggestions.map(({ title, detail, edits }) => ({
        title,
        detail,
        correction: edits.length > 0 ? { kind: 'draft', calculationId, edits } : null,
      })),
    });
  });
  return findings.flat();
}

export function listTraverseFindings(
  { points, staleness }: JobState,
  traverses: readonly FieldTraverse[],
): Finding[] {
  return traverses.flatMap(({ traverse: { id, route }, stationNames, outcome }) => {
    if (!outcome.ok || staleness.calculationIds.has(id)) return [];
    const stations = findPlottedPoints(points, route.stationIds);
    return listReportFindings({
      subjectId: route.stationIds[1],
      name: msg('Traverse {first} to {last}', {
        first: stationNames[0],
        last: stationNames[stationNames.length - 1],
      }),
      report: outcome.value.report,
      marks: [...new Set(stations)],
      lines: [{ vertices: stations, isClosed: false }],
      link: createLink(msg('Open traverse'), 'traverse'),
      suggestions: outcome.value.suggestions.map(({ title, detail, correction }) => ({
        title,
        detail,
        correction: correction && { kind: 'pointing', ...correction },
      })),
    });
  });
}

/** Whether a sight only repeats a misclosure: it joins two points of a failed traverse, or closes any. */
export function isJudgedByTraverse(
  { traverse: { route }, outcome }: FieldTraverse,
  stationId: string,
  { point: { pointId: targetId }, isPlanPassed, planDifference, distanceDifference }: ControlSight,
): boolean {
  const { stationIds, backsightId, closingId, closingSight } = route;
  if (!outcome.ok || !closingId || (stationId === stationIds[0] && targetId === backsightId))
    return false;
  const endIds = [closingId, stationIds.at(-1)];
  const routeIds = [...stationIds, closingId, closingSight?.targetId];
  if (!routeIds.includes(stationId) || !routeIds.includes(targetId)) return false;
  const isBetweenKnownPoints = stationId === closingId && !stationIds.includes(targetId);
  // A traverse tests only the direction of its closing sight.
  if (isBetweenKnownPoints)
    return !isPlanPassed && Math.abs(distanceDifference ?? 0) < planDifference / 2;
  return (
    endIds.includes(stationId) ||
    endIds.includes(targetId) ||
    outcome.value.report.checks.some(({ isPassed }) => !isPassed)
  );
}
