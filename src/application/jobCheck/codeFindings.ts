import { appendToGroup, sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import { listCodeWarnings, listUnknownCodes } from '@/domain/fieldCodes/drawingQueries';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import type { BreaklineCrossing } from '@/domain/jobCheck/breaklineCrossings';
import { isPlotted } from '@/model/point';
import { describeNameList } from '@/quantities/formatText';

import { createLink, createPointLink, type Finding } from './finding';
import type { JobState } from './jobState';

const CODES_LINK = createLink(msg('Open codes'), 'codes');
const MAX_DETAIL_COUNT = 3;

/** One finding for each pair of line names. */
export function listCrossingFindings(crossings: readonly BreaklineCrossing[]): Finding[] {
  const groups = new Map<string, BreaklineCrossing[]>();
  for (const crossing of crossings)
    appendToGroup(groups, [...crossing.lineNames].sort().join(' '), crossing);
  return Array.from(groups, ([subjectId, group]): Finding => {
    const [name, otherName] = group[0].lineNames;
    const magnitude = computeMaximum(group, ({ levelDifference }) => levelDifference);
    const ends = group.flatMap((crossing) => crossing.ends);
    // A point on the wrong line takes that line across the other and back, so it ends two of the sides.
    const points = sortByKey(
      [...new Set(ends)],
      (point) => -ends.filter((end) => end === point).length,
    );
    return {
      kind: 'crossingBreaklines',
      subjectId,
      magnitude,
      evidence: [ends.map(({ id }) => id).sort(), Math.round(magnitude * 1000)],
      title:
        name === otherName
          ? msg('Breakline {name} crosses itself', { name })
          : msg('Breaklines {name} and {otherName} cross', { name, otherName }),
      details: [
        msg(
          '{count, plural, one {The crossing is} other {# crossings are}} near {names}. The levels there differ by up to {difference}.',
          {
            count: group.length,
            difference: createLength(magnitude),
            names: describeNameList(points.map((point) => point.name)),
          },
        ),
      ],
      advice: msg(
        'A point probably has the wrong code or string number, or a line was not ended. Correct the code, or break the line on the map.',
      ),
      marks: [...points, ...group.map(({ e, n }) => ({ e, n, name: '' }))],
      remedies: points.slice(0, MAX_DETAIL_COUNT).map(createPointLink),
    };
  });
}

export function listCodeFindings({ drawing, points }: JobState): Finding[] {
  const findings: Finding[] = [];
  const codes = listUnknownCodes(drawing).map(({ code }) => code);
  if (codes.length > 0) {
    const codedPoints = points.all.filter(
      ({ code }) => parseCode(drawing.library, code).unknownCodes.length > 0,
    );
    findings.push({
      kind: 'unknownCodes',
      evidence: [...codes].sort(),
      magnitude: codedPoints.length,
      title: msg('{count, plural, one {Unknown code} other {Unknown codes}} {codes}', {
        count: codes.length,
        codes: describeNameList(codes),
      }),
      details: [
        msg('No line or symbol is drawn for {names}.', {
          names: describeNameList(codedPoints.map(({ name }) => name)),
        }),
      ],
      advice: msg('Say what each code means while you can still see the feature.'),
      marks: codedPoints.filter(isPlotted),
      remedies: [CODES_LINK, ...codedPoints.slice(0, 1).map(createPointLink)],
    });
  }
  const warnings = listCodeWarnings(drawing);
  if (warnings.length > 0) {
    findings.push({
      kind: 'ignoredCommands',
      evidence: warnings.map(({ point }) => [point.id, point.code]),
      magnitude: warnings.length,
      title: msg('{count, plural, one {# code problem} other {# code problems}}', {
        count: warnings.length,
      }),
      details: warnings
        .slice(0, MAX_DETAIL_COUNT)
        .map(({ point, message }) =>
          msg('{label}: {detail}.', { label: point.name, detail: message }),
        ),
      advice: msg('Correct the codes, so that the lines are drawn as you meant.'),
      marks: [...new Set(warnings.map(({ point }) => point))],
      remedies: [CODES_LINK],
    });
  }
  return findings;
}
