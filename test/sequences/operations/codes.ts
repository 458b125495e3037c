import { planLibraryEdit, planLineEdit } from '@/application/codes/planCodeChanges';
import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { mergeCodes } from '@/domain/fieldCodes/editLibrary';
import { findFieldCode } from '@/domain/fieldCodes/grammar';
import {
  createBreakEdit,
  createJoinEdit,
  createOrderEdit,
  createReverseEdit,
  findNearestSegment,
  listJoinOptions,
  listPathNodes,
} from '@/domain/fieldCodes/lineEditing';

export async function editCodeLibrary({ store, projectId, pickItem }) {
  const values = pickItem([
    { kind: 'line', surfaceRole: 'breakline' },
    { kind: 'line', surfaceRole: 'breakline' },
    { kind: 'line', surfaceRole: 'ground' },
    { kind: 'point', surfaceRole: 'excluded' },
  ]);
  const editLibrary = (library) =>
    mergeCodes(library, [{ ...findFieldCode(library, 'GND'), ...values }]);
  return { changes: await planLibraryEdit(store, projectId, editLibrary) };
}

export async function editCodedLine({ store, projectId, pickItem }) {
  const drawing = await readCodedDrawing(store, projectId);
  const path = pickItem(listCodedLines(drawing))?.path;
  if (!path) return null;
  const edit = pickItem([
    createBreakEdit(findNearestSegment(path, pickItem(path.vertices))),
    createReverseEdit(path),
    createOrderEdit(
      path,
      listPathNodes(path).sort((first, second) => first.point.e - second.point.e),
    ),
    ...listJoinOptions(drawing, path).slice(0, 1).map(createJoinEdit),
  ]);
  return { changes: planLineEdit(edit) };
}
