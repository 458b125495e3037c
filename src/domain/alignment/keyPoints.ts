import type { Alignment, ElementShape } from '@/model/datasets/alignment';

import { computeAlignmentLength, getElementType } from './alignment';
import { findTurningPoint, type GradeChange, listGradeChanges } from './profile';
import type { KeyPoint } from './stations';

const JOINT_LABELS = {
  line: { line: 'PI', arc: 'BC', clothoid: 'TS' },
  arc: { line: 'EC', arc: 'PCC', clothoid: 'CS' },
  clothoid: { line: 'ST', arc: 'SC', clothoid: 'SS' },
};

function getJointLabel(before: ElementShape, after: ElementShape): string {
  const label = JOINT_LABELS[getElementType(before)][getElementType(after)];
  return label === 'PCC' && before.endCurvature * after.startCurvature < 0 ? 'PRC' : label;
}

/** The ends, element joints and station equations. The joints of one curve share a number. */
export function listPlanKeyPoints(alignment: Alignment): KeyPoint[] {
  const { elements, equations } = alignment;
  const keyPoints = [
    { distance: 0, label: 'START' },
    { distance: computeAlignmentLength(alignment), label: 'END' },
  ];
  let distance = 0;
  let curveNumber = getElementType(elements[0]) === 'line' ? 0 : 1;
  const usedLabels = new Set<string>();
  for (let index = 1; index < elements.length; index++) {
    const before = elements[index - 1];
    const joint = getJointLabel(before, elements[index]);
    if (getElementType(before) === 'line' || usedLabels.has(joint + curveNumber)) curveNumber++;
    distance += before.length;
    usedLabels.add(joint + curveNumber);
    keyPoints.push({ distance, label: joint + curveNumber });
  }
  return keyPoints.concat(
    equations.map((equation, index) => ({ distance: equation.distance, label: `EQ${index + 1}` })),
  );
}

/** BVC, EVC and the high or low point of a curve, or the PVI where there is no curve. */
export function listGradeChangeKeyPoints(change: GradeChange, suffix = ''): KeyPoint[] {
  if (!change.pvi.curve) return [{ distance: change.pvi.distance, label: `PVI${suffix}` }];
  const turningPoint = findTurningPoint(change);
  const turningLabel = (change.gradeOut < change.gradeIn ? 'HIGH' : 'LOW') + suffix;
  return [
    { distance: change.startDistance, label: `BVC${suffix}` },
    { distance: change.endDistance, label: `EVC${suffix}` },
    ...(turningPoint ? [{ distance: turningPoint.distance, label: turningLabel }] : []),
  ];
}

export function listProfileKeyPoints({ profile }: Alignment): KeyPoint[] {
  return listGradeChanges(profile)
    .slice(1, -1)
    .flatMap((change, index) => listGradeChangeKeyPoints(change, String(index + 1)));
}
