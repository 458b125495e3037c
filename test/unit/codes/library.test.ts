import { formatLabel } from '@/core/message';
import {
  findFreeStringName,
  getFollowingCode,
  listQuickCodes,
  toggleCommand,
} from '@/domain/fieldCodes/composeCode';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import {
  addAlias,
  compareLibraries,
  createFieldCode,
  mergeCodes,
  mergeLibraries,
  replaceCode,
} from '@/domain/fieldCodes/editLibrary';
import { findFieldCode, listSpellings } from '@/domain/fieldCodes/grammar';
import { readLibraryCsv } from '@/formats/codes/readLibraryCsv';
import { writeLibraryCsv } from '@/formats/codes/writeLibraryCsv';

import { createCodedPoints, drawPoints } from '../../support/fieldCodes';

const library = DEFAULT_CODE_LIBRARY;
const readText = (text) => readLibraryCsv(new TextEncoder().encode(text));

test('no default spelling is used twice, or overrides a command', () => {
  const spellings = library.codes.flatMap(listSpellings);
  expect(new Set(spellings).size).toBe(spellings.length);
  expect(
    Object.values(library.commands)
      .flat()
      .filter((word) => findFieldCode(library, word)),
  ).toEqual([]);
});

test('a saved code styles its layer, and a merged one takes its spelling from another', () => {
  const kerb = { ...findFieldCode(library, 'KERB'), code: 'K', color: 'red' };
  expect(compareLibraries(library, replaceCode(library, 'KERB', kerb))).toMatchObject({
    addedCodes: ['K'],
    changedCodes: ['GUT'],
    removedCodes: ['KERB'],
  });
  const mergedLibrary = mergeLibraries(library, {
    codes: [createFieldCode('FW')],
    commands: { close: ['C'] },
  });
  expect(findFieldCode(mergedLibrary, 'FENCE').aliases).toEqual(['FNC']);
  expect(mergedLibrary.commands).toMatchObject({ close: ['C'], continue: [] });
  expect(findFieldCode(addAlias(library, 'KERB', 'XK'), 'XK12').code).toBe('KERB');
});

describe('library CSV', () => {
  test('keeps every code and command, and text that a spreadsheet would evaluate', () => {
    const editedLibrary = mergeCodes(library, [
      { ...createFieldCode('=Ż'), description: '@Mur, "stary"' },
    ]);
    const text = writeLibraryCsv(editedLibrary);
    expect(text).toContain(`'=Ż,,"'@Mur, ""stary""",point`);
    expect(readText(text)).toEqual({
      ok: true,
      value: { codes: editedLibrary.codes, commands: editedLibrary.commands },
      warnings: [],
    });
  });

  test('reads a typed file, and names what it does not use', () => {
    const { value, warnings } = readText(
      'Firm codes\r\n\r\nLayer;Feature Code;COLOR;Geometry;Linetype;Block\r\nWalls; rw ;Gray;Polyline;Dash-dot;\r\n;;\r\nWALLS;pil;yellow;;;PILLAR',
    );
    expect(value.codes).toMatchObject([
      { code: 'RW', layer: 'Walls', color: 'grey', kind: 'line', lineType: 'dashDot' },
      { code: 'PIL', kind: 'point' },
    ]);
    expect(warnings.map(({ message }) => formatLabel(message))).toEqual([
      'Columns not used: Block',
      'Not understood, so the default is used: yellow',
      'Drawn in the colour and line style of the first code on their layer: PIL',
    ]);
  });

  test.each([
    ['1,100,200,10,EP', 'The file needs a header row with a column called Code.'],
    ['code,type\nEP,line\nep,point', 'Row 3: EP is in an earlier row too.'],
    [
      'code,type\nTOP BANK,line',
      'Row 2: “TOP BANK” must be one word, without a slash, comma or semicolon.',
    ],
    ['code,description\nEP,"Edge\nCL,Centre', 'Row 2: A quotation mark is not closed.'],
    ['code,type', 'The file has no codes.'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(formatLabel(readText(text).errors[0].message)).toBe(expectedMessage);
  });
});

describe('the code of the next shot', () => {
  test('takes commands in a spelling that no code overrides', () => {
    expect(toggleCommand(library, 'EP1 ST / wet', 'end')).toBe('EP1 END / wet');
    expect(toggleCommand(library, 'EP1 e pc', 'end')).toBe('EP1 pc');
    expect(
      toggleCommand(mergeCodes(library, [createFieldCode('BC', 'line')]), 'EP', 'beginCurve'),
    ).toBe('EP PC');
  });

  test('repeats the last without its commands and sizes', () => {
    expect(getFollowingCode(library, 'BLD2 RT 4 -7 TREE 0.3 4 / Oak')).toBe('BLD2 TREE / Oak');
    expect(getFollowingCode(library, '5/8" rebar')).toBe('5/8" rebar');
  });

  test('is offered from open lines and recent codes, or is a new string', () => {
    const codes = ['EP', 'EP1', 'SIGN', 'WALL END', 'TREE 1 5', 'old post'];
    const points = createCodedPoints(codes.map((code, index) => [index, 0, code]));
    const drawing = drawPoints(points);
    expect(listQuickCodes(drawing, points, null, 4)).toEqual(['EP', 'EP1', 'old post', 'TREE']);
    expect(
      ['EP', 'WALL'].map((code) => findFreeStringName(drawing, findFieldCode(library, code))),
    ).toEqual(['EP2', 'WALL']);
  });
});
