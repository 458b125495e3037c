import type { Job } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { type CollectionName, type Collections, mapCollections } from '@/model/collections';
import { createCopyId, createId } from '@/model/id';
import { NETWORK_ID } from '@/model/network';
import type { ProjectContents } from '@/model/projectContents';

type IdMapper = (id: string) => string;

/** Also maps the id of a deleted record, so that no link can lead into the original project. */
function createIdMapper(projectId: string): IdMapper {
  // The network has the same id in every project.
  return (id) => (id === NETWORK_ID ? id : createCopyId(id, projectId));
}

const LINK_KEYS = new Set(['calculationId', 'figureId', 'datasetId', 'setupId', 'noteId']);

/** Copies `value`, with each link to a calculation, dataset, setup or note redirected. */
function copyLinks<Value>(value: Value, mapId: IdMapper): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => copyLinks(item, mapId)) as Value;
  const entries = Object.entries(value).map(([key, property]) => [
    key,
    LINK_KEYS.has(key) && typeof property === 'string'
      ? mapId(property)
      : copyLinks(property, mapId),
  ]);
  return Object.fromEntries(entries);
}

/** Points follow these records as they follow a calculation, so their ids change with those links. */
const ORIGIN_COLLECTIONS: readonly CollectionName[] = ['setups', 'tapings', 'traverses'];

function copyRecords(records: Collections, mapId: IdMapper): Collections {
  return mapCollections<Collections>((name) => {
    const items = copyLinks(records[name], mapId);
    return ORIGIN_COLLECTIONS.includes(name)
      ? items?.map((item) => ({ ...item, id: mapId(item.id) }))
      : items;
  });
}

/**
 * Gives the project and its records new ids, and redirects the links between them. A point's id is
 * unique only within its project, so points keep theirs and links to points need no change.
 */
export function* copyProject(contents: ProjectContents, name: string): Job<ProjectContents> {
  const projectId = createId();
  const mapId = createIdMapper(projectId);
  const points = yield* mapInSlices(contents.points, (point) => ({
    ...point,
    projectId,
    positionOrigin: copyLinks(point.positionOrigin, mapId),
    levelOrigin: copyLinks(point.levelOrigin, mapId),
  }));
  return {
    project: { ...copyLinks(contents.project, mapId), id: projectId, name },
    points,
    ...(contents.records && { records: copyRecords(contents.records, mapId) }),
    notes: contents.notes.map((note) => ({ ...note, id: mapId(note.id), projectId })),
    calculations: contents.calculations.map((calculation) => ({
      ...calculation,
      id: mapId(calculation.id),
      projectId,
      draft: copyLinks(calculation.draft, mapId),
    })),
    datasets: contents.datasets.map((dataset) => ({
      ...dataset,
      id: mapId(dataset.id),
      projectId,
      calculationId: dataset.calculationId && mapId(dataset.calculationId),
    })),
  };
}
