import { hashText } from '@/core/hashText';
import type { Job } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { mapInSlices } from '@/core/slices';

import type { Calculation } from './calculation';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  mapCollections,
} from './collections';
import { CREW_ATTRIBUTE, removeCrewSuffix } from './crew';
import type { Dataset } from './dataset';
import { type Draft, type DraftValue } from './draft';
import type { Taping } from './fieldBook';
import { getOriginalId, isIdProperty } from './id';
import type { MergeBaseline } from './mergeBaseline';
import type { Note } from './note';
import { getFollowedId, type OutputLink, type SurveyPoint } from './point';
import type { Project } from './project';
import type { ProjectContents } from './projectContents';

export type RecordKind = 'points' | 'calculations' | 'notes' | 'datasets' | CollectionName;
export type ProjectRecord = { id: string } & Record<string, unknown>;

export interface TaggedRecord {
  kind: RecordKind;
  record: ProjectRecord;
}

export interface RecordVersion extends TaggedRecord {
  /** The same for one record in every copy of its project. */
  key: string;
  /** Of what was measured or typed. It omits times, derived values and the crew's name. */
  hash: number;
}

const UNHASHED_PROPERTIES = new Set(['id', 'projectId', 'createdAt', 'updatedAt', 'crewName']);

const numberView = new Float64Array(1);
const numberWords = new Int32Array(numberView.buffer);
const propertyTraits = new Map<string, { hash: number; isId: boolean }>();

function getPropertyTraits(name: string): { hash: number; isId: boolean } {
  const traits = propertyTraits.get(name) ?? { hash: hashText(name), isId: isIdProperty(name) };
  propertyTraits.set(name, traits);
  return traits;
}

function hashWord(word: number, seed: number): number {
  const product = Math.imul(seed ^ word, 0x9e3779b1);
  return (product ^ (product >>> 15)) >>> 0;
}

/** Independent of the order of properties. A null property equals an absent one. */
function hashValue(value: unknown, isId = false, seed = 1): number {
  if (typeof value === 'number') {
    // JSON does not keep the sign of zero, and adding 0 removes it.
    numberView[0] = value + 0;
    return hashWord(numberWords[1], hashWord(numberWords[0], seed));
  }
  if (typeof value === 'string')
    return hashText('"', hashText(isId ? getOriginalId(value) : value, seed));
  if (typeof value !== 'object' || value === null) return hashText(`${String(value)},`, seed);
  let hash = hashText('{', seed);
  if (Array.isArray(value)) {
    for (const item of value) hash = hashValue(item, isId, hash);
  } else {
    for (const name of Object.keys(value).sort()) {
      const property = (value as ProjectRecord)[name] ?? null;
      if (property === null || UNHASHED_PROPERTIES.has(name)) continue;
      const traits = getPropertyTraits(name);
      hash = hashValue(property, traits.isId, hashWord(traits.hash, hash));
    }
  }
  return hashText('}', hash);
}

function selectPointInput(point: SurveyPoint): object {
  const isDerived = point.observation !== null || getFollowedId(point.positionOrigin) !== null;
  const isLevelDerived = point.levelOrigin
    ? !point.levelOrigin.isDetached
    : point.observation !== null || (isDerived && !point.positionOrigin?.hasOwnLevel);
  const selectLink = (link: OutputLink | null): object | null =>
    link && { ...link, name: null, code: null };
  return {
    ...point,
    e: isDerived ? null : point.e,
    n: isDerived ? null : point.n,
    z: isLevelDerived ? null : point.z,
    positionOrigin: selectLink(point.positionOrigin),
    levelOrigin: selectLink(point.levelOrigin),
    attributes: point.attributes?.filter(([name]) => name !== CREW_ATTRIBUTE) ?? [],
  };
}

/** Reduces each link to its id, because an update rewrites the values that were read through it. */
function selectDraftInput(values: Draft['values']): object {
  const selectValue = (value: DraftValue): unknown => {
    if (typeof value !== 'object') return value;
    switch (value.type) {
      case 'table':
        return value.rows.map(({ cells }) => selectDraftInput(cells));
      case 'dataset':
        return { datasetId: value.link?.datasetId };
      case 'pointSet': {
        const { query, points, absentIds = [], detachedPoints } = value;
        const pointIds = query ? [] : points.map(({ pointId }) => pointId).concat(absentIds);
        return { query, pointIds, detachedPoints };
      }
      case 'point':
        return value.link && !value.isDetached
          ? { pointId: value.link.pointId, z: value.hasOwnElevation && value.z }
          : value;
    }
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, selectValue(value)]),
  );
}

/** Stored points follow a row by its id, so a retyped row is a change even with the same values. */
function listOutputRowIds({ draft, result }: Calculation): string[] {
  const { points = [], levels = [] } = result?.report ?? {};
  const keyParts = new Set([...points, ...levels].flatMap(({ key }) => key.split(/\W/)));
  return Object.values(draft.values)
    .flatMap((value) => (typeof value === 'object' && value.type === 'table' ? value.rows : []))
    .flatMap(({ rowId }) => (keyParts.has(rowId) ? rowId : []))
    .sort();
}

function selectInput(kind: RecordKind, record: ProjectRecord): object {
  switch (kind) {
    case 'points':
      return selectPointInput(record as SurveyPoint);
    case 'calculations': {
      const { type, title, status, draft } = record as Calculation;
      const values = selectDraftInput(draft.values);
      const sourceLine = draft.sourceLine && { datasetId: draft.sourceLine.datasetId };
      const codedLine = draft.codedLine && {};
      const copySources = draft.copySources?.map(({ calculationId }) => ({ calculationId }));
      return {
        type,
        title: removeCrewSuffix(title),
        status,
        draft: { ...draft, values, sourceLine, codedLine, copySources },
        rowIds: listOutputRowIds(record as Calculation),
      };
    }
    case 'notes':
      return { ...record, title: removeCrewSuffix((record as Note).title) };
    case 'datasets': {
      const { calculationId, name, revision } = record as Dataset;
      return calculationId ? { calculationId } : { name: removeCrewSuffix(name), revision };
    }
    case 'setups':
    case 'traverses':
      return { ...record, control: null, combinedFactor: null };
    case 'tapings': {
      const control = (record as Taping).control.map(({ pointId }) => pointId);
      return { ...record, control, combinedFactor: null };
    }
    case 'lineSnaps':
      return { datasetId: record.datasetId, kind: record.kind };
    case 'acceptedNetworks':
      return { settings: record.settings, scope: record.scope };
    default:
      return record;
  }
}

export function createRecordVersion(kind: RecordKind, record: ProjectRecord): RecordVersion {
  // Two crews that compute and store one calculation give its dataset and its output set two ids.
  const isOnePerCalculation = kind === 'datasets' || kind === 'outputSets';
  const id = (isOnePerCalculation && (record.calculationId as string | null)) || record.id;
  const hash = hashValue(selectInput(kind, record));
  return { kind, record, key: `${kind}/${getOriginalId(id)}`, hash };
}

type RecordLists = Omit<ProjectContents, 'project'>;

/** Every record except the merge baselines. */
export function listRecords({ records, ...lists }: RecordLists): TaggedRecord[] {
  const recordsByKind: { [Kind in RecordKind]?: readonly ProjectRecord[] } = {
    ...lists,
    ...records,
    mergeBaselines: [],
  };
  const kinds: RecordKind[] = ['points', 'calculations', 'notes', 'datasets', ...COLLECTION_NAMES];
  return kinds.flatMap((kind) => recordsByKind[kind]?.map((record) => ({ kind, record })) ?? []);
}

/** The inverse of `listRecords`. */
export function groupRecords(records: readonly TaggedRecord[]): RecordLists {
  const groups = new Map<RecordKind, ProjectRecord[]>();
  for (const { kind, record } of records) appendToGroup(groups, kind, record);
  const getGroup = <Item>(kind: RecordKind): Item[] => (groups.get(kind) ?? []) as Item[];
  return {
    points: getGroup('points'),
    calculations: getGroup('calculations'),
    notes: getGroup('notes'),
    datasets: getGroup('datasets'),
    records: mapCollections<Collections>((name) => groups.get(name)),
  };
}

export function listRecordVersions(lists: RecordLists): Job<RecordVersion[]> {
  return mapInSlices(listRecords(lists), ({ kind, record }) => createRecordVersion(kind, record));
}

export function createMergeBaseline(
  id: string,
  source: Project,
  versions: readonly RecordVersion[],
): MergeBaseline {
  return {
    id,
    sourceUpdatedAt: source.updatedAt,
    keys: versions.map(({ key }) => key),
    hashes: versions.map(({ hash }) => hash),
    divergences: [],
    aliases: [],
  };
}
