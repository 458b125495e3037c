import type { Deletion } from '@/model/deletion';
import type { StakedPeg } from '@/model/stakedPeg';

type RecordPages = Deletion['contents']['recordPages'];

export function listDeletedPegs({ contents }: Deletion): StakedPeg[] {
  return contents.recordPages.flatMap(({ collection, items }) =>
    collection === 'stakedPegs' ? (items as StakedPeg[]) : [],
  );
}

export function mapDeletedPegs(
  pages: RecordPages,
  mapPeg: (peg: StakedPeg) => StakedPeg,
): RecordPages {
  return pages.map((page) =>
    page.collection === 'stakedPegs'
      ? { ...page, items: (page.items as StakedPeg[]).map(mapPeg) }
      : page,
  );
}
