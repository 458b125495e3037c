import { readFileSync } from 'node:fs';

import {
  INDEX_PATH,
  listCatalogCodes,
  readCatalog,
  renderCatalogIndex,
} from '../../../scripts/messages/catalogFiles';
import { extractMessageIds } from '../../../scripts/messages/extractMessageIds';
import { listCatalogErrors } from '../../../scripts/messages/listCatalogErrors';

const ids = extractMessageIds('src');

test.each(listCatalogCodes())('the %s catalog translates exactly the messages of src', (code) => {
  expect(ids).toContain('Settings');
  expect(listCatalogErrors(ids, readCatalog(code))).toEqual([]);
});

test('the index lists every catalog', () => {
  expect(readFileSync(INDEX_PATH, 'utf8')).toBe(renderCatalogIndex(listCatalogCodes()));
});

const SIDE_ID = '{isLeft, select, true {Left} other {Right}}';

test.each([
  ['Peg', {}, ['missing']],
  ['Peg', { Peg: '' }, ['missing']],
  ['Peg', { Peg: 'Piquet', Stake: 'Piquet' }, ['unused']],
  ['Peg {name}', { 'Peg {name}': 'Piquet {nom}' }, ['placeholders']],
  ['Peg of {name}', { 'Peg of {name}': "Piquet d'{name}" }, ['placeholders']],
  ['Peg {name}', { 'Peg {name}': 'Piquet {name' }, ['invalid']],
  [SIDE_ID, { [SIDE_ID]: '{isLeft, select, vrai {Gauche} other {Droite}}' }, ['placeholders']],
  ['{count} left', { '{count} left': '{count, plural, one {# restant} other {# restants}}' }, []],
])('%s with %j gives the errors %j', (id, catalog, expectedKinds) => {
  expect(listCatalogErrors([id], catalog).map(({ kind }) => kind)).toEqual(expectedKinds);
});
