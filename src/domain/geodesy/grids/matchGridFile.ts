import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import {
  type Georeference,
  type GridKind,
  type GridReference,
  type ProjectedSystem,
} from '@/model/georeference';

import { WGS84 } from '../ellipsoid';
import { getSystemName } from '../systemNames';
import {
  coversProject,
  createGridOffer,
  findPublishedGrid,
  fitsSystem,
  loadGridCatalogue,
} from './gridCatalogue';
import { type GridCatalogueFile, type PublishedGrid } from './gridCatalogueFile';
import { getSubgridArea, type GridDatum, type GridFile } from './gridFile';

export interface GridFileRequest {
  kind: GridKind;
  fileName: string;
}

/** Metres. Publishers round the axes of an ellipsoid differently. */
const AXIS_TOLERANCE = 1;

/** Null when `file` relates other datums than that of `system`. */
async function findShiftDirection(
  catalogue: GridCatalogueFile,
  publishedGrid: PublishedGrid | undefined,
  { source, target }: GridFile,
  system: ProjectedSystem,
): Promise<Pick<GridReference, 'isReversed'> | null> {
  const knownGrid = catalogue.grids.find(({ sourceCodes }) =>
    sourceCodes.includes(source.epsgCode ?? 0),
  );
  const grid = publishedGrid ?? knownGrid;
  if (grid && system.epsgCode !== null) return fitsSystem(catalogue, grid, system) ? {} : null;

  const { createProjection } = await import('../projection');
  const { semiMajorAxis } = createProjection(system.definition).ellipsoid;
  const isSystemDatum = (datum: GridDatum): boolean =>
    Math.abs((datum.semiMajorAxis || semiMajorAxis) - semiMajorAxis) < AXIS_TOLERANCE;
  if (isSystemDatum(source)) return {};
  // A file that ends on GRS 80 would move a modern system back onto an old datum.
  const startsAtReceiver =
    Math.abs((source.semiMajorAxis ?? 0) - WGS84.semiMajorAxis) < AXIS_TOLERANCE;
  return startsAtReceiver && isSystemDatum(target) ? { isReversed: true } : null;
}

/** Checks that `file` is a grid for `georeference`, and names it from the catalogue or its header. */
export async function matchGridFile(
  georeference: Georeference,
  file: GridFile,
  { kind, fileName }: GridFileRequest,
): Promise<Outcome<Omit<GridReference, 'blobId'>>> {
  if (file.kind !== kind) {
    const message =
      kind === 'shift'
        ? msg('{fileName} is a geoid, not a shift grid.', { fileName })
        : msg('{fileName} is a shift grid, not a geoid.', { fileName });
    return createFailure('wrongKind', [], message);
  }
  const { system } = georeference;
  const catalogue = await loadGridCatalogue();
  const publishedGrid = findPublishedGrid(catalogue, kind, fileName);
  const direction: Pick<GridReference, 'isReversed'> | null | false =
    kind === 'geoid'
      ? {}
      : system.kind === 'projected' &&
        (await findShiftDirection(catalogue, publishedGrid, file, system));
  if (!direction) {
    const message = msg('{fileName} is for another datum than {system}.', {
      fileName,
      system: getSystemName(system),
    });
    return createFailure('wrongDatum', [], message);
  }
  if (!file.subgrids.some((subgrid) => coversProject(georeference, getSubgridArea(subgrid)))) {
    return createFailure(
      'wrongArea',
      [],
      msg('{fileName} does not cover the area of this project.', { fileName }),
    );
  }

  const [datum, frame] =
    kind === 'geoid' || direction.isReversed
      ? [file.target, file.source]
      : [file.source, file.target];
  const { name, datumName, frameName, accuracy } = publishedGrid
    ? createGridOffer(publishedGrid, georeference)
    : { name: fileName, datumName: datum.name ?? '', frameName: frame.name ?? '', accuracy: null };
  return createSuccess({ ...direction, fileName, name, datumName, frameName, accuracy });
}
