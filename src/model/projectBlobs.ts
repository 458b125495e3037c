import type { Project } from './project';

function listBlobIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === 'blobId' && typeof child === 'string' ? [child] : listBlobIds(child),
  );
}

/** A project refers to a shared blob through a property named `blobId`, at any depth. */
export function listSharedBlobIds(project: Project): string[] {
  return listBlobIds(project);
}
