import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { encodeLineEdits } from '@/domain/fieldCodes/encodeLineEdits';
import {
  createBreakEdit,
  createJoinEdit,
  createOrderEdit,
  createReverseEdit,
  findNearestSegment,
  listJoinOptions,
  listPathNodes,
  sortAlongLine,
} from '@/domain/fieldCodes/lineEditing';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import {
  createBuilder,
  createCodedPoints,
  drawPoints,
  measureLine,
} from '../../support/fieldCodes';

function createSurvey(rows) {
  const survey = {
    points: createCodedPoints(rows),
    edits: [],
    getDrawing: () => drawPoints(survey.points, createBuilder({ edits: [...survey.edits] })),
    listLines: () => listCodedLines(survey.getDrawing()),
    listPaths: () => survey.listLines().flatMap(({ path }) => path ?? []),
    describePaths: () =>
      survey.listPaths().map(
        (path) =>
          listPathNodes(path)
            .map(({ point }) => point.name)
            .join('') + (path.isClosed ? ' closed' : ''),
      ),
    breakLine: (index, e, n) =>
      survey.edits.push(createBreakEdit(findNearestSegment(survey.listPaths()[index], { e, n }))),
    joinLine: (index) =>
      survey.edits.push(
        createJoinEdit(listJoinOptions(survey.getDrawing(), survey.listPaths()[index])[0]),
      ),
    reverseLine: (index) => survey.edits.push(createReverseEdit(survey.listPaths()[index])),
  };
  return survey;
}

const createRows = (eastings, code = 'EP') => eastings.map((e) => [e, 0, code]);

test('a break removes one segment, and outlives either of its points', () => {
  const survey = createSurvey(createRows([0, 1, 2, 50, 51, 52]));
  survey.breakLine(0, 20, 1);
  expect(survey.describePaths()).toEqual(['123', '456']);
  survey.points.splice(2, 1);
  expect(survey.describePaths()).toEqual(['12', '456']);
});

test('a closed line opens at a break, and closes again', () => {
  const survey = createSurvey([
    [0, 0, 'BLD'],
    [0, 5, 'BLD'],
    [5, 5, 'BLD'],
    [5, 0, 'BLD CLS'],
  ]);
  survey.breakLine(0, 2, 5);
  expect(survey.describePaths()).toEqual(['3412']);
  survey.joinLine(0);
  expect(survey.describePaths()).toEqual(['3412 closed']);
});

test('lines measured toward each other join at their nearest ends, with their parallels', () => {
  const survey = createSurvey([
    [0, 0, 'KERB1 H1'],
    [10, 0, 'KERB1'],
    [30, 0, 'KERB2 H-1'],
    [12, 0, 'KERB2'],
  ]);
  survey.joinLine(0);
  expect(survey.describePaths()).toEqual(['1243']);
  expect(survey.listLines().map(measureLine)).toEqual([30, 30]);
});

test('reversing keeps the arcs and the side of a parallel', () => {
  const survey = createSurvey([
    [0, -20, 'KERB H2'],
    [0, 0, 'KERB BC'],
    [10, 10, 'KERB EC'],
  ]);
  survey.reverseLine(0);
  expect(survey.describePaths()).toEqual(['321']);
  expect(survey.listLines().map(measureLine)).toEqual([
    expect.closeTo(20 + 5 * Math.PI, 9),
    expect.closeTo(20 + 4 * Math.PI, 9),
  ]);
  survey.reverseLine(0);
  expect(survey.describePaths()).toEqual(['123']);
});

test('a reordered line takes later shots at its end, and follows a corrected point', () => {
  const allPoints = createCodedPoints(createRows([0, 20, 30, 10, 40]));
  const survey = createSurvey([]);
  survey.points = allPoints.slice(0, 4);
  const [path] = survey.listPaths();
  survey.edits.push(createOrderEdit(path, completeJob(sortAlongLine(listPathNodes(path), false))));
  survey.points = [{ ...allPoints[0], e: -5 }, ...allPoints.slice(1)];
  expect(survey.describePaths()).toEqual(['14235']);
  expect(survey.listLines().map(measureLine)).toEqual([45]);
});

describe('the codes of an exported point file', () => {
  function encodeSurvey({ points, edits }) {
    const job = encodeLineEdits(createPagedPoints([points]).list, createBuilder({ edits }).rules);
    const { codes, inexactLineNames } = completeJob(job);
    return [points.map(({ id, code }) => codes.get(id) ?? code), inexactLineNames];
  }

  test('end a line at a break, on the side of the code that its commands use', () => {
    const survey = createSurvey([
      [0, 0, 'EP'],
      [1, 0, 'C EP B FENCE / gate'],
      ...createRows([50, 51]),
    ]);
    survey.breakLine(0, 20, 1);
    expect(encodeSurvey(survey)).toEqual([['EP', 'C END EP B FENCE / gate', 'EP', 'EP'], []]);
  });

  test('keep the closing side of a broken outline', () => {
    const survey = createSurvey([
      [0, 0, 'BLD'],
      [0, 5, 'BLD'],
      [5, 5, 'BLD'],
      [5, 0, 'BLD CLS'],
    ]);
    survey.breakLine(0, 2, 5);
    expect(encodeSurvey(survey)).toEqual([['BLD JPN4', 'BLD END', 'BLD', 'BLD END'], []]);
  });

  test('join the points of a reordered line', () => {
    const survey = createSurvey(createRows([0, 20, 10, 30]));
    const [path] = survey.listPaths();
    survey.edits.push(
      createOrderEdit(path, completeJob(sortAlongLine(listPathNodes(path), false))),
    );
    expect(encodeSurvey(survey)).toEqual([['EP END', 'EP', 'EP JPN1 END', 'EP JPN2'], []]);
  });

  test('cannot hold half of a three-point arc, so the line is named', () => {
    const survey = createSurvey([
      [0, 0, 'KERB BC'],
      [5, 5, 'KERB'],
      [10, 0, 'KERB EC'],
    ]);
    survey.breakLine(0, 9, 4);
    expect(encodeSurvey(survey)[1]).toEqual(['KERB']);
  });
});

const COMMANDS = [
  '',
  '',
  '',
  '',
  '',
  'B',
  'END',
  'CLS',
  'BC',
  'EC',
  'OC',
  'RECT2',
  'RT 1 -2',
  'CIR1',
  'JPN3',
  'RPN300',
  'EP',
];
const coordinateArbitrary = fc.integer({ min: 0, max: 60 });
const createRowArbitrary = (commands) =>
  fc.tuple(
    coordinateArbitrary,
    coordinateArbitrary,
    fc
      .tuple(fc.constantFrom('EP', 'EP1', 'FENCE', 'TREE 1'), fc.constantFrom(...commands))
      .map((words) => words.join(' ')),
  );

test('a break and a join at the same straight segment, or a reversal, keep the total length', () => {
  const sumLengths = (survey) =>
    survey.listLines().reduce((sum, line) => sum + measureLine(line), 0);
  fc.assert(
    fc.property(
      fc.array(createRowArbitrary(COMMANDS), { minLength: 25, maxLength: 40 }),
      fc.nat(),
      (rows, choice) => {
        const survey = createSurvey(rows);
        const paths = survey.listPaths();
        fc.pre(paths.length > 0);
        const expectedLength = sumLengths(survey);
        survey.reverseLine(choice % paths.length);
        const segment = findNearestSegment(survey.listPaths().at(-1), { e: 30, n: 30 });
        const edit = createBreakEdit(segment);
        if (!segment[0].bulge) survey.edits.push(edit, { ...edit, type: 'join' });
        expect(sumLengths(survey)).toBeCloseTo(expectedLength, 6);
      },
    ),
    { seed: 15, numRuns: 60 },
  );
});

test('a builder that has drawn other states draws what a new builder does, with finite coordinates', () => {
  const rowArbitrary = createRowArbitrary([...COMMANDS, 'H0.5 V1']);
  const stepArbitrary = fc.tuple(
    fc.constantFrom('append', 'undo', 'delete', 'replace'),
    fc.nat(),
    rowArbitrary,
  );
  const serializeDrawing = ({ chunks, openLines }) =>
    JSON.stringify([chunks, openLines], (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value))
        throw new Error(`${key} is ${value}`);
      if (['fieldCode', 'node', 'slot', 'path', 'sourcePoints'].includes(key)) return undefined;
      return value instanceof Map ? [...value] : key === 'point' ? value.id : value;
    });
  fc.assert(
    fc.property(
      fc.array(rowArbitrary, { minLength: 508, maxLength: 514 }),
      fc.array(stepArbitrary, { minLength: 8 }),
      (rows, steps) => {
        const survey = createSurvey(rows);
        survey.breakLine(0, 0, 0);
        survey.reverseLine(survey.listPaths().length - 3);
        const builder = createBuilder({ edits: survey.edits });
        drawPoints(survey.points, builder);
        steps.forEach(([action, choice, [e, n, code]], stepIndex) => {
          const { points } = survey;
          const index = choice % 3 === 0 ? 299 : choice % points.length;
          if (action === 'append')
            points.push({
              ...points[0],
              id: `new${stepIndex}`,
              name: `new${stepIndex}`,
              e,
              n,
              code,
            });
          if (action === 'undo') points.pop();
          if (action === 'delete') points.splice(index, 1);
          if (action === 'replace') points[index] = { ...points[index], e, n, code };
          expect(serializeDrawing(drawPoints(points, builder))).toBe(
            serializeDrawing(survey.getDrawing()),
          );
        });
      },
    ),
    { seed: 15, numRuns: 3, endOnFailure: true },
  );
});
