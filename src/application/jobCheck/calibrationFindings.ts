import { dequal } from 'dequal/lite';

import { includeIf, sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import {
  type CalibrationCheck,
  checkCalibration,
  type PairResidual,
} from '@/domain/geodesy/calibration/checkCalibration';
import { EMPTY_CALIBRATION } from '@/domain/geodesy/calibration/fitCalibration';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { type Calibration, type CalibrationPair, type Georeference } from '@/model/georeference';
import { describeNameList } from '@/quantities/formatText';

import { createLink, type Finding, type FindingMark, type Remedy } from './finding';
import type { JobState } from './jobState';

export const CALIBRATION_LINK = createLink(msg('Open calibration'), 'calibration');

const COMPONENTS = [
  {
    usage: 'usesHorizontal',
    fit: 'horizontal',
    maxResidual: 'maxHorizontalResidual',
    residual: 'distance',
    outlier: 'isHorizontalOutlier',
  },
  {
    usage: 'usesVertical',
    fit: 'vertical',
    maxResidual: 'maxVerticalResidual',
    residual: 'z',
    outlier: 'isVerticalOutlier',
  },
] as const;

type CalibrationComponent = (typeof COMPONENTS)[number];

function locatePairs(pairs: readonly CalibrationPair[], grid: ProjectGrid): FindingMark[] {
  return pairs.flatMap(({ observation, name, controlPointId }) => {
    const position = grid.convertToGrid(observation);
    return position ? { ...position, name, id: controlPointId } : [];
  });
}

/** The mark without which the others agree best, with its residual against them. Null unless they then prove each other. */
async function findWrongMark(
  georeference: Georeference,
  calibration: Calibration,
  { usage, maxResidual, outlier }: CalibrationComponent,
): Promise<PairResidual | null> {
  const trials: { residual: PairResidual; misfit: number }[] = [];
  for (const [index, omittedPair] of calibration.pairs.entries()) {
    const pairs = calibration.pairs.map((pair) =>
      pair === omittedPair ? { ...pair, [usage]: false } : pair,
    );
    const trialGeoreference = { ...georeference, calibration: { ...calibration, pairs } };
    const check = checkCalibration(trialGeoreference, await loadProjectGrid(trialGeoreference));
    const misfit = check[maxResidual];
    if (
      misfit !== null &&
      !check.residuals.some((residual) => residual.pair[usage] && residual[outlier])
    )
      trials.push({ residual: check.residuals[index], misfit });
  }
  const [best, second] = sortByKey(trials, ({ misfit }) => misfit);
  return best && (!second || second.misfit > 2 * best.misfit) ? best.residual : null;
}

async function findComponentFinding(
  { project: { georeference }, grid }: JobState,
  calibration: Calibration,
  check: CalibrationCheck,
  component: CalibrationComponent,
): Promise<Finding | null> {
  const { usage, fit, maxResidual, residual, outlier } = component;
  if (!check[fit]) return null;
  const residuals = check.residuals.filter((item) => item[residual] !== null);
  // A mark that is switched off is the only check of a fit that has no redundancy.
  const testedResiduals = residuals.filter(
    ({ pair }) => pair[usage] === (check[maxResidual] !== null),
  );
  const pairs = residuals.map(({ pair }) => pair);
  const common = {
    subjectId: fit,
    evidence: residuals.map((item) => [item.pair.id, item[residual]]),
    magnitude: check[maxResidual] ?? 0,
    marks: locatePairs(pairs, grid),
    remedies: [CALIBRATION_LINK],
  };
  if (testedResiduals.length === 0) {
    return {
      ...common,
      kind: 'unprovedCalibration',
      title: msg(
        'Nothing proves the calibration in {fit, select, horizontal {plan} other {height}}',
        { fit },
      ),
      details: [
        msg('It rests on {names}, and would fit as well with a wrong value or the wrong mark.', {
          names: describeNameList(pairs.map(({ name }) => name)),
        }),
      ],
      advice: msg('Measure one more known mark and add it to the calibration.'),
    };
  }
  const outliers = testedResiduals.filter((item) => item[outlier]);
  if (outliers.length === 0) return null;
  const wrongMark = await findWrongMark(georeference, calibration, component);
  const details = (wrongMark ? [wrongMark] : outliers).map((item) =>
    msg('{name} is {difference} out in {fit, select, horizontal {plan} other {height}}.', {
      fit,
      name: item.pair.name,
      difference: createLength(Math.abs(item[residual] ?? 0)),
    }),
  );
  if (!wrongMark) {
    return {
      ...common,
      details,
      kind: 'calibrationConflict',
      title: msg('The calibration marks disagree'),
      advice: msg('Check their known values. One more mark would show which is wrong.'),
    };
  }
  const { id: pairId, name } = wrongMark.pair;
  // Applying the correction would also apply the user's unfinished edits.
  const remedies = includeIf<Remedy>(!georeference.calibrationDraft, {
    kind: 'correct',
    label: msg('Calibrate without {name}', { name }),
    correction: { kind: 'calibrationMark', pairId, usage },
  });
  return {
    ...common,
    kind: 'calibrationConflict',
    title: msg('{name} disagrees with the other calibration marks', { name }),
    details: [...details, msg('Without it, the others agree.')],
    advice: msg('Check its known values and the mark, then measure it again or leave it out.'),
    marks: locatePairs([wrongMark.pair], grid),
    remedies: [...remedies, CALIBRATION_LINK],
  };
}

export async function listCalibrationFindings(job: JobState): Promise<Finding[]> {
  const {
    project: { georeference },
    grid,
    points,
  } = job;
  const { calibration = EMPTY_CALIBRATION, calibrationDraft } = georeference;
  const check = checkCalibration(georeference, grid);
  const findings: Finding[] = [];
  for (const component of COMPONENTS) {
    const finding = await findComponentFinding(job, calibration, check, component);
    if (finding) findings.push(finding);
  }
  const details = [
    ...includeIf(
      grid.needsCalibration && points.all.some(({ source }) => source === 'gnss'),
      msg('GPS points have no grid coordinates until the site is calibrated.'),
    ),
    ...includeIf(
      calibrationDraft !== undefined && !dequal(calibrationDraft, calibration),
      msg('It has changes that are not applied.'),
    ),
    ...check.warnings.filter(({ code }) => code !== 'outlier').map(({ message }) => message),
  ];
  return findings.concat(
    includeIf<Finding>(details.length > 0, {
      kind: 'unprovedCalibration',
      evidence: details,
      magnitude: 1,
      title: msg('The calibration needs attention'),
      details,
      advice: msg('Settle it while you can still measure the marks.'),
      marks: locatePairs((calibrationDraft ?? calibration).pairs, grid),
      remedies: [CALIBRATION_LINK],
    }),
  );
}
