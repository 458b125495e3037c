import { customAlphabet } from 'nanoid/non-secure';

/** Creates a record identifier with 82 random bits. Identifiers are not secrets. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

const COPY_SUFFIX = /__[^/]*/g;

/** The id that a record had where it was created. `id` can also be several ids joined by `/`. */
export function getOriginalId(id: string): string {
  return id.replace(COPY_SUFFIX, '');
}

/** An id for a copy in `projectId`, from which a merge recognizes the original. */
export function createCopyId(id: string, projectId: string): string {
  return `${getOriginalId(id)}__${projectId}`;
}

const ID_PROPERTY = /(^id|Ids?|^keys?|Keys?)$/;

/** Whether a stored property of this name can hold ids, or keys that are built from ids. */
export function isIdProperty(name: string): boolean {
  return ID_PROPERTY.test(name);
}
