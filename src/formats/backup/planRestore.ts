import { type Job, scaleProgress } from '@/core/job';
import { t } from '@/core/message';
import { mapInSlices } from '@/core/slices';
import { transferPoint } from '@/model/crew';
import { MAX_PROJECT_NAME_LENGTH } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { truncateText } from '@/quantities/formatText';
import type { AngleFormat } from '@/quantities/units';

import type { Backup } from './backupFormat';
import { copyProject } from './copyProject';

export interface RestoredProject extends ProjectContents {
  /** The device already has the project, so this one has new ids and another name. */
  isCopy: boolean;
}

function findCopyName(name: string, takenNames: ReadonlySet<string>): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const formatCopyName = (baseName: string): string =>
      t('{baseName} {copyNumber, plural, =1 {(restored)} other {(restored #)}}', {
        baseName,
        copyNumber,
      });
    const maxLength = MAX_PROJECT_NAME_LENGTH - formatCopyName('').length;
    const candidate = formatCopyName(truncateText(name, maxLength).trimEnd());
    if (!takenNames.has(candidate)) return candidate;
  }
}

/** A project that followed the settings keeps their angle format on a device that has another. */
export function pinAngleFormat(
  { projects, angleFormat }: Backup,
  deviceFormat: AngleFormat,
): readonly ProjectContents[] {
  if (!angleFormat || angleFormat === deviceFormat) return projects;
  return projects.map(({ project, ...records }) => ({
    ...records,
    project: project.hasOwnAngleFormat
      ? project
      : { ...project, hasOwnAngleFormat: true, units: { ...project.units, angleFormat } },
  }));
}

/** Labels the points of another crew's backup, so that this crew's shots do not continue their lines. */
export function* labelRestoredPoints(
  contents: ProjectContents,
  sourceName: string | undefined,
  localName: string | undefined,
): Job<ProjectContents> {
  if (!sourceName || !localName || sourceName === localName) return contents;
  const points = yield* mapInSlices(contents.points, (point) =>
    transferPoint(point, sourceName, localName),
  );
  return { ...contents, points };
}

/** Returns `projects` in a form that can be added without replacing anything. */
export function* planRestore(
  projects: readonly ProjectContents[],
  existingProjects: { ids: readonly string[]; names: readonly string[] },
): Job<RestoredProject[]> {
  const takenIds = new Set(existingProjects.ids);
  const takenNames = new Set(
    existingProjects.names.concat(projects.map(({ project }) => project.name)),
  );
  const restoredProjects: RestoredProject[] = [];
  for (const [index, contents] of projects.entries()) {
    if (!takenIds.has(contents.project.id)) {
      restoredProjects.push({ ...contents, isCopy: false });
      continue;
    }
    const name = findCopyName(contents.project.name, takenNames);
    takenNames.add(name);
    const [start, end] = [index / projects.length, (index + 1) / projects.length];
    const copy = yield* scaleProgress(copyProject(contents, name), start, end);
    restoredProjects.push({ ...copy, isCopy: true });
    yield end;
  }
  return restoredProjects;
}
