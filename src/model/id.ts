import { customAlphabet } from 'nanoid/non-secure';

/** Creates a record identifier with 82 random bits. Identifiers are not secrets. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
