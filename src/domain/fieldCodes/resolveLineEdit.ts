import type { CodeLibrary } from '@/model/codeLibrary';
import type { LineEdit, NodeLink } from '@/model/lineEdit';
import type { PointList } from '@/model/pointList';

import { listEditedNodes } from './applyLineEdits';
import { parseCode } from './parseCode';

/** Returns `edit` itself, unless every point that it refers to now has one other line code. */
export function resolveLineEdit(library: CodeLibrary, points: PointList, edit: LineEdit): LineEdit {
  if (edit.type === 'restart') return edit;
  const findNewKey = ({ pointId, key }: NodeLink): string | null => {
    const { entries } = parseCode(library, points.findById(pointId)?.code ?? null);
    const lineEntries = entries.filter(({ fieldCode }) => fieldCode.kind === 'line');
    return lineEntries.length === 1 && lineEntries[0].key !== key ? lineEntries[0].key : null;
  };
  if (!listEditedNodes(edit).every(findNewKey)) return edit;
  const updateLink = <Link extends NodeLink>(link: Link): Link => ({
    ...link,
    key: findNewKey(link),
  });
  return edit.type === 'order'
    ? { ...edit, oldOrder: edit.oldOrder.map(updateLink), newOrder: edit.newOrder.map(updateLink) }
    : { ...edit, ends: [updateLink(edit.ends[0]), updateLink(edit.ends[1])] };
}
