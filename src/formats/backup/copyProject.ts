import type { Job } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { createCopyId, createId } from '@/model/id';
import type { ProjectContents } from '@/model/projectContents';
import { groupRecords, listRecords } from '@/model/recordVersions';
import { COPIED_ID_KINDS, createIdMapper, redirectIds } from '@/model/redirectIds';

/**
 * Gives the project and its records new ids, and redirects the links between them. A point's id is
 * unique only within its project, so points keep theirs and links to points need no change.
 */
export function* copyProject(contents: ProjectContents, name: string): Job<ProjectContents> {
  const projectId = createId();
  const records = listRecords(contents);
  const newIds = new Map([[contents.project.id, projectId]]);
  for (const { kind, record } of records)
    if (COPIED_ID_KINDS.includes(kind)) newIds.set(record.id, createCopyId(record.id, projectId));
  const mapId = createIdMapper(projectId, (id) => newIds.get(id));
  const copy = groupRecords(
    yield* mapInSlices(records, ({ kind, record }) => ({
      kind,
      record: redirectIds(record, mapId),
    })),
  );
  const { mergeBaselines } = contents.records ?? {};
  return {
    ...copy,
    project: { ...redirectIds(contents.project, mapId), name },
    records: contents.records && { ...copy.records, ...(mergeBaselines && { mergeBaselines }) },
  };
}
