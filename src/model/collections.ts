import * as z from 'zod/mini';

import { codeLibrarySchema } from './codeLibrary';
import {
  adjustedTraverseSchema,
  instrumentSetupSchema,
  pointingSchema,
  tapingSchema,
} from './fieldBook';
import { findingAcceptanceSchema } from './findingAcceptance';
import { lineEditSchema } from './lineEdit';
import { lineSnapSchema } from './lineSnap';
import { mergeBaselineSchema } from './mergeBaseline';
import { acceptedNetworkSchema, networkSettingsSchema } from './network';
import { deletedOutputsSchema, outputSetSchema } from './outputSet';
import { photoSchema } from './photo';
import { stakedPegSchema } from './stakedPeg';

/**
 * The kinds of small, numerous records, such as measurements. Each is stored in pages, written
 * through `ChangeSet.records` and included in backups. An `id` is unique within its project. A link
 * to a calculation or dataset must be named `calculationId` or `datasetId`: copying a project
 * redirects those properties.
 */
const COLLECTION_SCHEMAS = {
  outputSets: outputSetSchema,
  deletedOutputs: deletedOutputsSchema,
  codeLibraries: codeLibrarySchema,
  lineEdits: lineEditSchema,
  lineSnaps: lineSnapSchema,
  stakedPegs: stakedPegSchema,
  setups: instrumentSetupSchema,
  pointings: pointingSchema,
  tapings: tapingSchema,
  traverses: adjustedTraverseSchema,
  networkSettings: networkSettingsSchema,
  acceptedNetworks: acceptedNetworkSchema,
  findingAcceptances: findingAcceptanceSchema,
  mergeBaselines: mergeBaselineSchema,
  photos: photoSchema,
} satisfies Record<string, z.ZodMiniType<{ id: string }>>;

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export type CollectionItem<Name extends CollectionName = CollectionName> = z.infer<
  (typeof COLLECTION_SCHEMAS)[Name]
>;

/** Each list is in order of creation. An empty collection is omitted. */
export type Collections = { [Name in CollectionName]?: readonly CollectionItem<Name>[] };

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export interface RecordPage {
  collection: CollectionName;
  items: readonly CollectionItem[];
}

const [firstPageSchema, ...otherPageSchemas] = COLLECTION_NAMES.map((name) =>
  z.object({ collection: z.literal(name), items: z.array(COLLECTION_SCHEMAS[name]) }),
);

export const recordPageSchema: z.ZodMiniType<RecordPage> = z.discriminatedUnion('collection', [
  firstPageSchema,
  ...otherPageSchemas,
]);

/** Builds an object by collection name. `getValue` keeps each item in its own collection. */
export function mapCollections<Result extends { [Name in CollectionName]?: unknown }>(
  getValue: (name: CollectionName) => object | undefined,
): Result {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}
