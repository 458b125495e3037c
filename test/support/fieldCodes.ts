import { completeJob } from '@/core/job';
import { CodedDrawingBuilder } from '@/domain/fieldCodes/CodedDrawingBuilder';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { resolveLineEdit } from '@/domain/fieldCodes/resolveLineEdit';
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
  const [library] = codeLibraries;
  const { list } = createPagedPoints([points]);
  const edits = lineEdits.map((edit) => resolveLineEdit(library, list, edit));
  return drawPoints(points, createBuilder({ library, edits, metresPerUnit }));
}

const SECTION_CODES = [
  'FENCE1',
  'GR',
  'TB1',
  'KERB1',
  'CL',
  'KERB2',
  'TB2',
  'GR',
  'TREE 0.3 4',
  'FENCE2',
];
const SECTIONS_PER_STREET = 50;

/** Rows for `createCodedPoints`: streets of 500 points, measured by cross-sections. The last stays open. */
export function listStreetRows(pointCount, origin = { e: 0, n: 0 }) {
  const lastStreet = Math.ceil(pointCount / SECTION_CODES.length / SECTIONS_PER_STREET) - 1;
  return Array.from({ length: pointCount }, (_, index) => {
    const column = index % SECTION_CODES.length;
    const sectionIndex = Math.floor(index / SECTION_CODES.length);
    const [street, section] = [
      Math.floor(sectionIndex / SECTIONS_PER_STREET),
      sectionIndex % SECTIONS_PER_STREET,
    ];
    const code = SECTION_CODES[column];
    const kerbCommand = { 0: ' B H0.15 V0.12', 10: ' BC', 15: ' EC' }[section] ?? '';
    const command = code.startsWith('KERB')
      ? kerbCommand
      : section === 0 && !/^(GR|TREE)/.test(code)
        ? ' B'
        : '';
    const e = origin.e + 40 * (street - lastStreet) + 3 * column + 5 * Math.sin(section / 6);
    return [
      e,
      origin.n + 10 * (section - SECTIONS_PER_STREET),
      code + command,
      50 + Math.sin(index),
    ];
  });
}
