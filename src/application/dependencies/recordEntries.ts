import { dequal } from 'dequal/lite';

import { type DependencyEntry, type PointSources } from '@/model/dependency';

/** Sources that use only the values in `columns`. With none, the points only have to exist. */
export function createPartialSources(
  pointIds: string[],
  columns: Partial<Pick<PointSources, 'e' | 'n' | 'z'>> = {},
): PointSources {
  const unusedColumns = {
    e: null,
    n: null,
    z: null,
    isDesign: null,
    sigma: null,
    name: null,
    code: null,
  };
  return { ...unusedColumns, ...columns, pointIds, query: null, absentIds: [] };
}

/** Returns a builder of the entry `id`, which has no outputs. Equal sources give the same object. */
export function createEntryBuilder(
  id: string,
): (
  pointSources: PointSources[],
  datasetSources?: DependencyEntry['datasetSources'],
) => DependencyEntry {
  let lastEntry: DependencyEntry | undefined;
  return (pointSources, datasetSources = []) => {
    const context = { tolerances: null, scale: null };
    const entry = {
      id,
      isEdited: false,
      pointSources,
      datasetSources,
      context,
      outputs: [],
      levels: [],
    };
    if (!lastEntry || !dequal(lastEntry, entry)) lastEntry = entry;
    return lastEntry;
  };
}
