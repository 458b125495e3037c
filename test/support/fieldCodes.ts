import { completeJob } from '@/core/job';
import { CodedDrawingBuilder } from '@/domain/fieldCodes/CodedDrawingBuilder';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { createPoint } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';
import { createPagedPoints } from '@/storage/points/pagedPoints';

/** Points named 1, 2 and so on, from rows of `[e, n, code, z]`. */
export function createCodedPoints(rows, projectId = 'project') {
  return rows.map(([e, n, code, z = 10], index) => {
    const name = String(index + 1);
    return createPoint({
      id: `id${name}`,
      projectId,
      name,
      e,
      n,
      z,
      code,
      source: 'typed',
      createdAt: 0,
    });
  });
}

export function createBuilder(rules = {}) {
  return new CodedDrawingBuilder({
    library: DEFAULT_CODE_LIBRARY,
    edits: [],
    metresPerUnit: 1,
    ...rules,
  });
}

export function drawPoints(points, builder = createBuilder()) {
  return completeJob(builder.buildDrawing(createPagedPoints([points]).list));
}

/** Plan length with exact arcs: an arc is its chord × (θ/2) ÷ sin(θ/2). */
export function measureLine({ vertices, isClosed }) {
  return (isClosed ? vertices : vertices.slice(0, -1)).reduce((length, start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const halfSweep = 2 * Math.atan(start.bulge ?? 0);
    const chord = Math.hypot(end.e - start.e, end.n - start.n);
    return length + (halfSweep ? (chord * halfSweep) / Math.sin(halfSweep) : chord);
  }, 0);
}

/** With a new builder, so that it shares no state with the app. */
export function drawProject({
  points,
  records: { codeLibraries = [DEFAULT_CODE_LIBRARY], lineEdits = [] },
  units,
}) {
  const metresPerUnit = METRES_PER_UNIT[units.lengthUnit];
  return drawPoints(
    points,
    createBuilder({ library: codeLibraries[0], edits: lineEdits, metresPerUnit }),
  );
}
