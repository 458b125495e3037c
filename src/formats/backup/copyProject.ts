import type { Job } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';
import type { OutputLink } from '@/model/point';
import type { ProjectContents } from '@/model/projectContents';

type IdMapper = (id: string) => string;

/** Also maps the id of a deleted record, so that no link can lead into the original project. */
function createIdMapper(): IdMapper {
  const newIds = new Map<string, string>();
  return (id) => {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  };
}

function copyOutputLink(link: OutputLink | null, mapId: IdMapper): OutputLink | null {
  return link && { ...link, calculationId: mapId(link.calculationId) };
}

function copyDraft(draft: Draft, mapId: IdMapper): Draft {
  const values = { ...draft.values };
  for (const [key, value] of Object.entries(values)) {
    if (typeof value !== 'object' || value.type !== 'dataset' || !value.link) continue;
    values[key] = { ...value, link: { ...value.link, datasetId: mapId(value.link.datasetId) } };
  }
  return { ...draft, values };
}

/**
 * Gives the project and its records new ids, and redirects the links between them. A point's id is
 * unique only within its project, so points keep theirs and links to points need no change.
 */
export function* copyProject(contents: ProjectContents, name: string): Job<ProjectContents> {
  const mapId = createIdMapper();
  const projectId = mapId(contents.project.id);
  const points = yield* mapInSlices(contents.points, (point) => ({
    ...point,
    projectId,
    positionOrigin: copyOutputLink(point.positionOrigin, mapId),
    levelOrigin: copyOutputLink(point.levelOrigin, mapId),
  }));
  return {
    project: { ...contents.project, id: projectId, name },
    points,
    notes: contents.notes.map((note) => ({ ...note, id: mapId(note.id), projectId })),
    calculations: contents.calculations.map((calculation) => ({
      ...calculation,
      id: mapId(calculation.id),
      projectId,
      draft: copyDraft(calculation.draft, mapId),
    })),
    datasets: contents.datasets.map((dataset) => ({
      ...dataset,
      id: mapId(dataset.id),
      projectId,
      calculationId: dataset.calculationId && mapId(dataset.calculationId),
    })),
  };
}
