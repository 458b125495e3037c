import { msg } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import { isPlotted } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { METRES_PER_UNIT } from '@/quantities/units';

import { removeGsiPadding } from '../../instruments/gsiWords';
import { type ExportJob, type ExportRequest } from '../exportRequest';
import { createGridOutcome, describeLimitation, describePointListLimits } from '../limitations';
import { UPLOAD_FIELD_WIDTH, type UploadFormat } from './uploadFormats';

/** Coordinates for an instrument. A name that has to change stays unique, and takes no other point's name. */
export function* writeUploadFile(
  { points, project, time }: ExportRequest,
  format: UploadFormat,
): ExportJob {
  const { lengthUnit } = project.units;
  const metresPerUnit = METRES_PER_UNIT[lengthUnit];
  const plottedPoints = points.filter(isPlotted);
  const fitText = (text: string): string =>
    (format.isZeroPadded ? removeGsiPadding(text) : text)
      .replace(format.invalidCharacters, '_')
      .slice(0, UPLOAD_FIELD_WIDTH)
      .trim();
  const usedKeys = new Set(plottedPoints.map(({ name }) => getNameKey(name)));
  const renamedPoints: { name: string }[] = [];
  const recodedPoints: { name: string }[] = [];
  let suffixNumber = 1;

  function fitName(name: string): string {
    const stem = fitText(name);
    if (stem === name) return name;
    let freeName = stem;
    while (usedKeys.has(getNameKey(freeName))) {
      const suffix = `_${++suffixNumber}`;
      freeName = stem.slice(0, UPLOAD_FIELD_WIDTH - suffix.length) + suffix;
    }
    usedKeys.add(getNameKey(freeName));
    renamedPoints.push({ name: `${name} → ${freeName}` });
    return freeName;
  }

  const lines: string[] = [];
  yield* repeatInSlices(plottedPoints.length, (index) => {
    const { name, code, e, n, z } = plottedPoints[index];
    const point = {
      name: fitName(name),
      code: fitText(code ?? ''),
      e: e / metresPerUnit,
      n: n / metresPerUnit,
      z: z === null ? null : z / metresPerUnit,
    };
    if (point.code !== (code ?? '')) recodedPoints.push({ name });
    lines.push(format.formatPoint(point, index, lengthUnit));
  });
  const allLines =
    format.wrapLines?.(lines, { jobName: fitText(project.name), lengthUnit, time }) ?? lines;
  return createGridOutcome({ points, figures: [] }, `${allLines.join('\r\n')}\r\n`, [
    ...describeLimitation(
      'changedName',
      msg('renamed to fit the format, which holds 16 plain characters'),
      renamedPoints,
    ),
    ...describeLimitation(
      'changedCode',
      msg('the code is changed to fit the format, which holds 16 plain characters'),
      recodedPoints,
    ),
    ...describePointListLimits(points),
  ]);
}
