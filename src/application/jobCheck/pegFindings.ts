import type { AssessedPeg } from '@/calculators/stakeout/pegReport';
import type { JobOptions } from '@/core/job';
import { appendToGroup, includeIf } from '@/core/lists';
import { joinParts, msg } from '@/core/message';
import { createLength, type Quantity } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import {
  type ChainagePosition,
  findSkippedChainages,
} from '@/domain/jobCheck/findSkippedChainages';
import type { ToleranceTest } from '@/domain/stakeout/deviation';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { type DesignLink, type StakedPeg } from '@/model/stakedPeg';
import { describeNameList } from '@/quantities/formatText';

import { readAsStakedReport } from '../stakeout/readAsStakedReport';
import { createLink, type Finding, findPlottedPoints } from './finding';
import type { JobState } from './jobState';

const REPORT_LINK = createLink(msg('As-staked report'), 'as-staked');

const STAKING_ADVICE = msg('Stake each one and store it as staked.');

function getStakeoutPath(design: DesignLink): string {
  const parameters = Object.entries(design.kind === 'line' ? design.line : design).filter(
    ([key, value]) => /(Id|Index)$/.test(key) && value !== undefined,
  );
  return `stakeout?${parameters.map(([key, value]) => `${key}=${encodeURIComponent(value)}`).join('&')}`;
}

function listToleranceFindings(
  record: StakedPeg,
  { name, staked, deviation, tests }: AssessedPeg,
): Finding[] {
  const failedTests = tests.filter(({ isPassed }) => !isPassed);
  if (record.isSuperseded || !staked || !deviation || failedTests.length === 0) return [];
  const getDifference = ({ subject }: ToleranceTest): number =>
    subject === 'position' ? deviation.distance : Math.abs(deviation.deltaZ ?? 0);
  return [
    {
      kind: 'pegOutOfTolerance',
      subjectId: record.id,
      evidence: failedTests.map((test) => [
        test.subject,
        test.tolerance,
        Math.round(getDifference(test) * 1000),
      ]),
      magnitude: computeMaximum(failedTests, getDifference),
      title: msg('Peg {name} is out of tolerance', { name }),
      details: failedTests.map((test) =>
        msg(
          'It is {difference} from its design {subject, select, position {position} other {level}}. The tolerance is {tolerance}.',
          {
            subject: test.subject,
            difference: createLength(getDifference(test)),
            tolerance: createLength(test.tolerance),
          },
        ),
      ),
      advice: msg('Move the peg and store it again.'),
      marks: [{ ...staked, id: record.pointId }],
      remedies: [createLink(msg('Stake again'), getStakeoutPath(record.design)), REPORT_LINK],
    },
  ];
}

/** Design points belong together when one calculation gave them, or one import or code. */
function getDesignGroupKey({
  source,
  code,
  positionOrigin,
  createdAt,
}: SurveyPoint): string | null {
  if (positionOrigin) return positionOrigin.isDesign ? positionOrigin.calculationId : null;
  if (source === 'imported') return `${createdAt}/${code ?? ''}`;
  return source === 'typed' ? code && `/${code}` : null;
}

/** The pegs that a calculation designed, and the rest of any other group of which one point is staked. */
function listUnstakedFindings(
  { points, book, project }: JobState,
  records: readonly StakedPeg[],
): Finding[] {
  const stakedIds = new Set(
    records.flatMap(({ design }) => (design.kind === 'point' ? design.pointId : [])),
  );
  const controlIds = new Set([
    ...book.flatMap(({ setup }) => setup.control.map(({ pointId }) => pointId)),
    ...(project.georeference.calibration?.pairs.map(({ controlPointId }) => controlPointId) ?? []),
  ]);
  const startedKeys = new Set(
    findPlottedPoints(points, [...stakedIds])
      .filter(({ id }) => !controlIds.has(id))
      .map(getDesignGroupKey),
  );
  const groups = new Map<string, PlottedPoint[]>();
  for (const point of points.all) {
    const isDesign = point.positionOrigin?.isDesign;
    const key = (isDesign || startedKeys.size > 0) && getDesignGroupKey(point);
    if (key && (isDesign || startedKeys.has(key)) && isPlotted(point) && !controlIds.has(point.id))
      appendToGroup(groups, key, point);
  }
  return [...groups.values()].flatMap((group): Finding[] => {
    const marks = group.filter(({ id }) => !stakedIds.has(id));
    if (marks.length === 0) return [];
    const [{ id, name }] = marks;
    return [
      {
        kind: 'unstakedPegs',
        subjectId: group[0].id,
        evidence: marks.map((mark) => mark.id),
        magnitude: marks.length,
        title: msg('{count} of {total, plural, one {# peg} other {# pegs}} not staked', {
          count: marks.length,
          total: group.length,
        }),
        details: [
          msg('There is no as-staked record of {names}.', {
            names: describeNameList(marks.map((mark) => mark.name)),
          }),
        ],
        advice: STAKING_ADVICE,
        marks,
        remedies: [
          createLink(
            msg('Stake {name}', { name }),
            getStakeoutPath({ kind: 'point', pointId: id }),
          ),
        ],
      },
    ];
  });
}

/** Gaps in the pegs that were staked at a regular interval along one line, at one offset. */
function listSkippedFindings(
  records: readonly StakedPeg[],
  pegs: readonly AssessedPeg[],
): Finding[] {
  const rows = new Map<string, (ChainagePosition & { record: StakedPeg })[]>();
  records.forEach((record, index) => {
    const [{ design }, position] = [record, pegs[index].design];
    if (design.kind === 'line' && design.station && position)
      appendToGroup(rows, `${getStakeoutPath(design)} ${design.offset}`, {
        ...position,
        chainage: design.station.chainage,
        record,
      });
  });
  return [...rows.values()].flatMap((row) => {
    const skippedPositions = findSkippedChainages(row);
    const chainages = skippedPositions.map(({ chainage: value }): Quantity => ({
      kind: 'chainage',
      value,
    }));
    const [{ record }] = row;
    return includeIf<Finding>(chainages.length > 0, {
      kind: 'unstakedPegs',
      subjectId: record.id,
      evidence: chainages,
      magnitude: chainages.length,
      title: msg('{count, plural, one {# chainage} other {# chainages}} not staked', {
        count: chainages.length,
      }),
      details: [
        msg('The row of pegs that holds {name} skips {chainages}.', {
          name: record.name,
          chainages: joinParts(chainages, ', '),
        }),
      ],
      advice: STAKING_ADVICE,
      marks: skippedPositions.map(({ e, n }) => ({ e, n, name: '' })),
      remedies: [createLink(msg('Stake the line'), getStakeoutPath(record.design))],
    });
  });
}

export async function listPegFindings(job: JobState, options: JobOptions): Promise<Finding[]> {
  const records = await job.reader.listRecords(job.project.id, 'stakedPegs');
  const { pegs } = await readAsStakedReport(job.reader, job.project.id, options);
  return records
    .flatMap((record, index) => listToleranceFindings(record, pegs[index]))
    .concat(listUnstakedFindings(job, records), listSkippedFindings(records, pegs));
}
