import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export type Catalog = Record<string, string>;

const CATALOG_DIRECTORY = 'src/locales/catalogs';
export const INDEX_PATH = 'src/locales/catalogIndex.ts';

export function listCatalogCodes(): string[] {
  return readdirSync(CATALOG_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

export function readCatalog(code: string): Catalog {
  return JSON.parse(readFileSync(`${CATALOG_DIRECTORY}/${code}.json`, 'utf8'));
}

export function writeCatalog(code: string, catalog: Catalog): void {
  writeFileSync(`${CATALOG_DIRECTORY}/${code}.json`, `${JSON.stringify(catalog, null, 2)}\n`);
}

/** The source of `INDEX_PATH`. A bundler needs a literal `import()` for each lazy chunk. */
export function renderCatalogIndex(codes: readonly string[]): string {
  const entries = codes.map((code) => {
    const name = new Intl.DisplayNames(code, { type: 'language' }).of(code) ?? code;
    return `  {
    code: '${code}',
    name: '${name[0].toLocaleUpperCase(code)}${name.slice(1)}',
    loadCatalog: () => import('./catalogs/${code}.json'),
  },
`;
  });
  return `// Written by \`npm run messages -- --write\`.
interface CatalogEntry {
  code: string;
  name: string;
  loadCatalog(): Promise<{ default: Record<string, string> }>;
}

export const CATALOGS: CatalogEntry[] = [
${entries.join('')}];
`;
}
