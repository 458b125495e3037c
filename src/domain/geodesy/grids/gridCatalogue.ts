import { sortByKey } from '@/core/lists';
import { computeMean } from '@/core/statistics';
import {
  type CoordinateSystem,
  type GeographicArea,
  type Georeference,
  type GridKind,
} from '@/model/georeference';

import { computeAreaSize, containsPosition, interpolateArea } from '../geographicArea';
import {
  type GridCatalogueFile,
  type GridOperation,
  type PublishedGrid,
} from './gridCatalogueFile';

/** A published grid, with its operation that best fits a project. */
export type GridOffer = PublishedGrid & GridOperation;

const DOWNLOAD_ADDRESS = 'https://cdn.proj.org/';
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
/** Degrees. The site is rounded down to 0.01°. */
const SITE_MARGIN = 0.02;

export async function loadGridCatalogue(): Promise<GridCatalogueFile> {
  return (await import('./grids.json')).default as GridCatalogueFile;
}

export function getDownloadAddress({ fileNames }: PublishedGrid): string {
  return DOWNLOAD_ADDRESS + fileNames[0];
}

/** The fraction of the system's area of use that lies in `area`; 1 when the system states none. */
function computeCoverage(system: CoordinateSystem, area: GeographicArea): number {
  const systemArea = system.kind === 'projected' && system.area;
  if (!systemArea) return 1;
  const positions = SAMPLE_FRACTIONS.flatMap((east) =>
    SAMPLE_FRACTIONS.map((north) => interpolateArea(systemArea, east, north)),
  );
  return computeMean(positions, (position) => Number(containsPosition(area, position)));
}

/** Whether `area` holds the site or, until that is known, overlaps the system's area of use. */
export function coversProject({ system, site }: Georeference, area: GeographicArea): boolean {
  if (site) return containsPosition(area, site, SITE_MARGIN);
  if (computeCoverage(system, area) > 0) return true;
  return (
    system.kind === 'projected' &&
    system.area !== null &&
    containsPosition(system.area, interpolateArea(area))
  );
}

/** Whether the shift `grid` starts from the datum of `system`. */
export function fitsSystem(
  { systemCodes }: GridCatalogueFile,
  { sourceCodes }: PublishedGrid,
  system: CoordinateSystem,
): boolean {
  return (
    system.kind === 'projected' &&
    sourceCodes.some((code) => systemCodes[code]?.includes(system.epsgCode ?? 0))
  );
}

/** One file can serve a mainland and its islands: the site selects the most local datum. */
export function createGridOffer(grid: PublishedGrid, georeference: Georeference): GridOffer {
  const operations = grid.operations.filter(({ area }) => coversProject(georeference, area));
  const byAccuracy = sortByKey(operations, ({ accuracy }) => accuracy ?? Infinity);
  const [operation] = georeference.site
    ? sortByKey(byAccuracy, ({ area }) => computeAreaSize(area))
    : byAccuracy;
  return { ...grid, ...(operation ?? grid.operations[0]) };
}

/** Those that cover most of the system come first. */
export function listGridOffers(
  catalogue: GridCatalogueFile,
  georeference: Georeference,
  kind: GridKind,
): GridOffer[] {
  const { system, site } = georeference;
  if (!site && !(system.kind === 'projected' && system.area)) return [];
  const offers = catalogue.grids
    .filter(
      (grid) => grid.kind === kind && (kind === 'geoid' || fitsSystem(catalogue, grid, system)),
    )
    .map((grid) => createGridOffer(grid, georeference))
    .filter(({ area }) => coversProject(georeference, area));
  return sortByKey(offers, ({ area }) => -computeCoverage(system, area));
}

/** Recognizes a file by its name, also with the suffix that a repeated download gets. */
export function findPublishedGrid(
  { grids }: GridCatalogueFile,
  kind: GridKind,
  fileName: string,
): PublishedGrid | undefined {
  const getStem = (name: string): string =>
    name.toLowerCase().replace(/( ?\(\d+\))?(\.(tiff?|gsb|gtx|bin))*$/, '');
  return grids.find(
    (grid) =>
      grid.kind === kind && grid.fileNames.some((name) => getStem(name) === getStem(fileName)),
  );
}
