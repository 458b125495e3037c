// Lists the errors of each catalog. `--write` first removes unused messages, sorts each file and
// rewrites the index.
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
  INDEX_PATH,
  listCatalogCodes,
  readCatalog,
  renderCatalogIndex,
  writeCatalog,
} from './catalogFiles';
import { extractMessageIds } from './extractMessageIds';
import { listCatalogErrors } from './listCatalogErrors';

const { write: shouldWrite } = parseArgs({ options: { write: { type: 'boolean' } } }).values;
const ids = extractMessageIds('src');
const codes = listCatalogCodes();

if (shouldWrite) {
  writeFileSync(INDEX_PATH, renderCatalogIndex(codes));
  for (const code of codes) {
    const catalog = readCatalog(code);
    const translatedIds = ids.filter((id) => Object.hasOwn(catalog, id));
    writeCatalog(code, Object.fromEntries(translatedIds.map((id) => [id, catalog[id]])));
  }
}

for (const code of codes) {
  const errors = listCatalogErrors(ids, readCatalog(code));
  for (const { kind, id } of errors) console.log(`${code} ${kind} ${JSON.stringify(id)}`);
  console.log(`${code}: ${errors.length} errors in ${ids.length} messages`);
  if (errors.length > 0) process.exitCode = 1;
}
