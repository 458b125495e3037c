import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';
import { renameCodePoints } from '@/domain/fieldCodes/composeCode';
import type { Calculation } from '@/model/calculation';
import type { CodeLibrary } from '@/model/codeLibrary';
import type { DatasetSummary } from '@/model/dataset';
import { type OutputLink, type SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import type { ProjectRecord } from '@/model/recordVersions';

import type { MergePair } from './groupDifferences';
import { type AcceptedRecord, type MergeResolution } from './resolveMerge';

interface PointRename {
  /** As in the backup. */
  point: SurveyPoint;
  newName: string;
}

/** By the name key in the backup. */
type PointRenames = ReadonlyMap<string, PointRename>;

/** Each property that holds a point's name, with the properties beside it that can hold the point's id. */
const NAME_PROPERTIES = new Map([
  ['name', ['pointId', 'key']],
  ['stationName', ['stationPointId']],
]);

/** A name changes where its point's id is beside it, and otherwise only if `isMeant`. */
export function replaceNames<Value>(
  value: Value,
  renames: PointRenames,
  isMeant: (point: SurveyPoint) => boolean,
): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value))
    return value.map((item) => replaceNames(item, renames, isMeant)) as Value;
  const copy: Record<string, unknown> = { ...(value as object) };
  for (const [name, property] of Object.entries(copy)) {
    const idNames = NAME_PROPERTIES.get(name);
    const rename = idNames && typeof property === 'string' && renames.get(getNameKey(property));
    const isRenamed =
      rename &&
      (isMeant(rename.point) || idNames.some((idName) => copy[idName] === rename.point.id));
    copy[name] = isRenamed ? rename.newName : replaceNames(property, renames, isMeant);
  }
  return copy as Value;
}

/** A level book finds its points by name. Any other calculation names the points that it stored. */
function renameInCalculation(calculation: Calculation, renames: PointRenames): Calculation {
  return replaceNames(
    calculation,
    renames,
    ({ name, positionOrigin: origin }) =>
      calculation.type === levelBookCalculator.type ||
      (origin?.calculationId === calculation.id && origin.name === name),
  );
}

/** Returns a function that gives an accepted record the names that its points have after the merge. */
export function createReferenceRenamer(
  pairs: readonly MergePair[],
  { names, accepted }: MergeResolution,
  library: CodeLibrary,
): (item: AcceptedRecord) => ProjectRecord {
  const renames = new Map<string, PointRename>();
  for (const { kind, local, incoming } of pairs) {
    if (kind !== 'points' || !incoming) continue;
    const point = incoming.record as SurveyPoint;
    const newName = names.get(point.id) ?? (local?.record as SurveyPoint | undefined)?.name;
    if (newName && newName !== point.name) renames.set(getNameKey(point.name), { point, newName });
  }
  const calculationIds = new Set(
    accepted.flatMap(({ kind, record }) => (kind === 'calculations' ? record.id : [])),
  );

  return ({ kind, record: original }) => {
    if (kind === 'datasets' || (kind !== 'points' && renames.size === 0)) return original;
    if (kind === 'calculations') return renameInCalculation(original as Calculation, renames);
    const record =
      typeof original.code === 'string' && renames.size > 0
        ? {
            ...original,
            code: renameCodePoints(library, original.code, (key) => renames.get(key)?.newName),
          }
        : original;
    if (kind !== 'points') return replaceNames(record, renames, () => false);
    const { id, positionOrigin, levelOrigin } = record as SurveyPoint;
    const renameLink = (link: OutputLink | null): OutputLink | null =>
      link && calculationIds.has(link.calculationId)
        ? replaceNames(link, renames, (point) => point.id === id)
        : link;
    return {
      ...record,
      name: names.get(id),
      positionOrigin: renameLink(positionOrigin),
      levelOrigin: renameLink(levelOrigin),
    };
  };
}

/** Gives the dataset links of `calculation` the names that `datasets` have. */
export function renameDatasetLinks(
  calculation: Calculation,
  datasets: readonly DatasetSummary[],
): Calculation {
  const values = { ...calculation.draft.values };
  for (const [key, value] of Object.entries(values)) {
    if (typeof value !== 'object' || value.type !== 'dataset' || !value.link) continue;
    const { link } = value;
    const { name } = datasets.find(({ id }) => id === link.datasetId) ?? link;
    values[key] = { ...value, link: { ...link, name } };
  }
  return { ...calculation, draft: { ...calculation.draft, values } };
}
