import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { createPoint } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';

import { createBuilder, drawPoints, measureLine } from '../../support/fieldCodes';

export function runCase({ input, unit }) {
  const metresPerUnit = METRES_PER_UNIT[unit];
  const template = DEFAULT_CODE_LIBRARY.codes.find(({ kind }) => kind === 'line');
  const codes = input.lineCodes.map((code) => ({ ...template, code, aliases: [] }));
  const points = input.points.map(({ name, code, ...position }) => {
    const [e, n, z] = [position.e, position.n, position.z].map((value) => value * metresPerUnit);
    return createPoint({
      projectId: 'project',
      name,
      code,
      e,
      n,
      z,
      source: 'imported',
      createdAt: 0,
    });
  });
  const builder = createBuilder({ library: { ...DEFAULT_CODE_LIBRARY, codes }, metresPerUnit });
  const lines = listCodedLines(drawPoints(points, builder)).map((line) => ({
    code: line.fieldCode.code,
    vertexCount: line.vertices.length,
    isClosed: line.isClosed,
    length: measureLine(line) / metresPerUnit,
  }));
  return { lineCount: lines.length, lines };
}
