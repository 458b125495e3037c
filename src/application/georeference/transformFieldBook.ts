import { reinterpretOnGrid } from '@/domain/geodesy/change/reinterpretRecords';
import type { ChangeSet } from '@/model/changeSet';
import type { CollectionItem, CollectionName, RecordPage } from '@/model/collections';
import { editDeletedItem } from '@/storage/records/pages';

import { convertSetup } from '../fieldBook/convertSetup';
import { type FieldBook, groupBySetup } from '../fieldBook/readFieldBook';
import { reinterpretFieldBook } from '../fieldBook/reinterpretFieldBook';
import type { ProjectReader } from '../projectReader';
import type { GridTransform } from './transformDraft';

type FieldBookCollection = 'setups' | 'pointings' | 'tapings';

/** By collection. Each returns its argument when the record does not change. */
export type FieldBookTransform = {
  [Name in FieldBookCollection]: (item: CollectionItem<Name>) => CollectionItem<Name>;
};

function listPageItems<Name extends CollectionName>(
  pages: readonly RecordPage[],
  name: Name,
): CollectionItem<Name>[] {
  return pages.flatMap(({ collection, items }) =>
    collection === name ? (items as CollectionItem<Name>[]) : [],
  );
}

export function createFieldBookTransform(
  book: FieldBook,
  deletedPages: readonly RecordPage[],
  { convertPoint, reinterpretation, grid, keptIds }: GridTransform,
): FieldBookTransform {
  const deletedPointings = groupBySetup(listPageItems(deletedPages, 'pointings'));
  const deletedBook = listPageItems(deletedPages, 'setups').map((setup) => ({
    setup,
    pointings: deletedPointings.get(setup.id) ?? [],
  }));
  const { reinterpretSetup, reinterpretPointing, reinterpretTaping } = reinterpretFieldBook(
    book.concat(deletedBook),
    reinterpretation.unitRatio,
    (point) => {
      if (keptIds?.has(point.pointId)) return point;
      return convertPoint?.(point) ? null : reinterpretOnGrid(point, reinterpretation, grid);
    },
  );
  return {
    setups: (setup) => reinterpretSetup(convertPoint ? convertSetup(setup, convertPoint) : setup),
    pointings: reinterpretPointing,
    tapings: reinterpretTaping,
  };
}

/** The review of the change then reduces the records on their new control. */
export async function planFieldBookTransform(
  reader: ProjectReader,
  projectId: string,
  transform: FieldBookTransform,
): Promise<ChangeSet> {
  const planCollection = async <Name extends FieldBookCollection>(
    name: Name,
  ): Promise<{ put: CollectionItem<Name>[] }> => {
    const items = await reader.listRecords(projectId, name);
    return { put: items.map(transform[name]).filter((item, index) => item !== items[index]) };
  };
  return {
    records: {
      setups: await planCollection('setups'),
      pointings: await planCollection('pointings'),
      tapings: await planCollection('tapings'),
    },
  };
}

export function transformDeletedPage(page: RecordPage, transform: FieldBookTransform): RecordPage {
  if (!(page.collection in transform)) return page;
  const transformItem = transform[page.collection as FieldBookCollection] as (
    item: CollectionItem,
  ) => CollectionItem;
  return { ...page, items: page.items.map((item) => editDeletedItem(item, transformItem(item))) };
}
