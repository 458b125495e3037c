import { scalePointCode } from '@/domain/fieldCodes/scaleCode';
import type { ChangeSet } from '@/model/changeSet';
import type { CollectionItem, RecordPage } from '@/model/collections';
import type { SurveyPoint } from '@/model/point';
import { editDeletedItem } from '@/storage/records/pages';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { readCodeLibrary } from './readCodedDrawing';

/** The records that give a point its code. */
type CodedCollection = 'pointings' | 'tapings' | 'outputSets';

/** By collection. Each returns its argument when no code changes. */
type RecordScalers = {
  [Name in CodedCollection]: (item: CollectionItem<Name>) => CollectionItem<Name>;
};

/** Returns `item` itself when it already has `value`. */
function replaceValue<Item extends object, Key extends keyof Item>(
  item: Item,
  key: Key,
  value: Item[Key],
): Item {
  return item[key] === value ? item : editDeletedItem(item, { ...item, [key]: value });
}

function listChangedItems<Item>(items: readonly Item[], scaleItem: (item: Item) => Item): Item[] {
  return items.map(scaleItem).filter((item, index) => item !== items[index]);
}

/** `originId` is the id of the setup, taping or calculation that the code belongs to. */
function createRecordScalers(scaleCode: (code: string, originId: string) => string): RecordScalers {
  const scaleRecord = <Item extends { code: string | null }>(item: Item, originId: string): Item =>
    replaceValue(item, 'code', item.code && scaleCode(item.code, originId));
  return {
    pointings: (pointing) => {
      const { setupId, original } = pointing;
      const scaledOriginal = original && scaleRecord(original, setupId);
      return replaceValue(scaleRecord(pointing, setupId), 'original', scaledOriginal);
    },
    tapings: (taping) => {
      const { id, lastCode } = taping;
      return replaceValue(scaleRecord(taping, id), 'lastCode', lastCode && scaleCode(lastCode, id));
    },
    outputSets: (outputSet) => scaleRecord(outputSet, outputSet.calculationId),
  };
}

/**
 * Multiplies the distances in the code of each point, deleted or not, by its `getFactor`. A record
 * that gives points their codes takes the factor of the first of them, or of undefined without any.
 */
export async function planCodeScaling(
  reader: ProjectReader,
  projectId: string,
  getFactor: (point: SurveyPoint | undefined) => number,
): Promise<ChangeSet> {
  const library = await readCodeLibrary(reader, projectId);
  const { all } = await reader.getPoints(projectId);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const firstFollowers = new Map<string | undefined, SurveyPoint>();
  for (const point of all.concat(deletions.flatMap(({ contents }) => contents.points))) {
    const originId = point.positionOrigin?.calculationId;
    if (!firstFollowers.has(originId)) firstFollowers.set(originId, point);
  }
  const scaleCode = (code: string, point: SurveyPoint | undefined): string =>
    /\d/.test(code) ? scalePointCode(library, { code }, getFactor(point)).code : code;
  const scaleOriginCode = (code: string, originId: string): string =>
    scaleCode(code, firstFollowers.get(originId));
  const scalers = createRecordScalers(scaleOriginCode);

  const scalePoint = (point: SurveyPoint): SurveyPoint => {
    const { id, code, positionOrigin: link } = point;
    const scaledPoint = replaceValue(point, 'code', code && scaleCode(code, point));
    // The field book keys its outputs by point id. A link whose code differs from its record's is stale.
    if (!link?.code || link.key !== id) return scaledPoint;
    const scaledLink = replaceValue(link, 'code', scaleOriginCode(link.code, link.calculationId));
    return replaceValue(scaledPoint, 'positionOrigin', scaledLink);
  };
  const getItemScaler = ({ collection }: RecordPage): ((item: CollectionItem) => CollectionItem) =>
    collection in scalers
      ? (scalers[collection as CodedCollection] as (item: CollectionItem) => CollectionItem)
      : (item) => item;
  const planCollection = async <Name extends CodedCollection>(
    name: Name,
  ): Promise<{ put: CollectionItem<Name>[] }> => ({
    put: listChangedItems(await reader.listRecords(projectId, name), scalers[name]),
  });
  const changedDeletions = deletions
    .filter(
      ({ contents: { points, recordPages } }) =>
        listChangedItems(points, scalePoint).length > 0 ||
        recordPages.some((page) => listChangedItems(page.items, getItemScaler(page)).length > 0),
    )
    .map(({ contents, ...summary }) => ({
      ...summary,
      contents: {
        ...contents,
        points: contents.points.map(scalePoint),
        recordPages: contents.recordPages.map((page) => ({
          ...page,
          items: page.items.map(getItemScaler(page)),
        })),
      },
    }));
  return {
    points: { put: listChangedItems(all, scalePoint) },
    records: {
      pointings: await planCollection('pointings'),
      tapings: await planCollection('tapings'),
      outputSets: await planCollection('outputSets'),
    },
    deletions: { put: changedDeletions },
  };
}
