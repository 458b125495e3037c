import { IntlMessageFormat } from 'intl-messageformat';

import { readCatalog } from '../../scripts/messages/catalogFiles';

const ACCENTED_LETTERS = 'áþçðéƒĝĥíĵķĺмñóрφŕšţúνŵχýž';
/** French and Spanish run about this much longer than English. */
const EXPANSION = 0.3;

function convertWord(word) {
  const letters = word.replace(/[a-z]/g, (letter) => ACCENTED_LETTERS[letter.charCodeAt(0) - 97]);
  return letters + 'é'.repeat(Math.floor(word.length * EXPANSION));
}

function printElement({ type, value, options, pluralType }) {
  if (type === 0)
    return value
      .replace(/[a-z]+/gi, convertWord)
      .replaceAll("'", "''")
      .replace(/[{}]/g, "'$&'");
  if (value === undefined) return '#';
  if (!options) return `{${value}}`;
  const branches = Object.entries(options).map(
    ([key, option]) => `${key} {${option.value.map(printElement).join('')}}`,
  );
  return `{${value}, ${pluralType ? 'plural' : 'select'}, ${branches.join(' ')}}`;
}

/** A translation of every message that is longer than the English and has no lowercase ASCII letter. */
export function buildPseudoCatalog() {
  return Object.fromEntries(
    Object.keys(readCatalog('es')).map((id) => {
      const elements = new IntlMessageFormat(id, 'en', undefined, { ignoreTag: true }).getAst();
      return [id, elements.map(printElement).join('')];
    }),
  );
}
