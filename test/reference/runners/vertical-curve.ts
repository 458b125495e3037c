import { verticalCurveCalculator } from '@/calculators/roads/verticalCurve';

import { computeCase, getTableRows } from '../../support/roads';

export function runCase({ input, unit }) {
  const { chainages = [] } = input;
  const { report, values, unitLength } = computeCase(
    verticalCurveCalculator,
    {
      pviChainage: input.pviChainage,
      pviLevel: input.pviElevation,
      gradeIn: input.gradeInPercent,
      gradeOut: input.gradeOutPercent,
      length: input.length,
      chainages: chainages.map((chainage) => ({ chainage })),
    },
    unit,
  );
  const convertPoint = ({ chainage, level }) =>
    level === undefined ? null : { chainage: chainage / unitLength, elevation: level / unitLength };
  const getPoint = (key) =>
    convertPoint({ chainage: values[`${key}_chainage`], level: values[`${key}_level`] });
  const points = getTableRows(report, 'levels').map(convertPoint);
  return {
    points: chainages.map((chainage) =>
      points.find((point) => Math.abs(point.chainage - chainage) * unitLength < 0.001),
    ),
    bvc: getPoint('bvc'),
    evc: getPoint('evc'),
    turningPoint: getPoint('turning_point'),
  };
}
