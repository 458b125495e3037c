// Written by `npm run messages -- --write`.
interface CatalogEntry {
  code: string;
  name: string;
  loadCatalog(): Promise<{ default: Record<string, string> }>;
}

export const CATALOGS: CatalogEntry[] = [
  {
    code: 'es',
    name: 'Español',
    loadCatalog: () => import('./catalogs/es.json'),
  },
  {
    code: 'fr',
    name: 'Français',
    loadCatalog: () => import('./catalogs/fr.json'),
  },
];
