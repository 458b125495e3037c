import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LinkIcon from 'lucide-react-native/icons/link';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';

import { listPathEdits, planLineEdit, planLineReset } from '@/application/codes/planCodeChanges';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import type { StringPath } from '@/domain/fieldCodes/codedDrawing';
import {
  createBreakEdit,
  createJoinEdit,
  createOrderEdit,
  createReverseEdit,
  findNearestSegment,
  listJoinOptions,
  listPathNodes,
} from '@/domain/fieldCodes/lineEditing';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { PlanePoint } from '@/model/geometry';
import type { LineEdit } from '@/model/lineEdit';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { ChangeSource } from '@/storage/store';
import { Button } from '@/ui/Button';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';

import { useCodedDrawing } from '../useCodedDrawing';
import { ReorderSheet } from './ReorderSheet';
const MAX_JOIN_OPTION_COUNT = 8;

interface LineEditActionsProps {
  path: StringPath;
  name: string;
  /** Where the line was tapped. */
  position: PlanePoint;
  /** Called once an edit is saved, when `path` no longer describes the line. */
  onEdit: () => void;
}

/** Joins, breaks, reverses and reorders a coded line that is selected on the map. */
export function LineEditActions({
  path,
  name,
  position,
  onEdit,
}: LineEditActionsProps): ReactElement {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const format = useDisplayFormat();
  const drawing = useCodedDrawing();
  const writeCorrection = useCorrectionWriter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'join' | 'order' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveChanges(changes: ChangeSource, undoMessage: string): Promise<void> {
    if (await writeCorrection(changes, { undoMessage })) onEdit();
  }
  const saveEdit = (edit: LineEdit, undoMessage: string): Promise<void> =>
    saveChanges(planLineEdit(edit), undoMessage);

  function listJoinItems(): MenuItem[] {
    const options = drawing ? listJoinOptions(drawing, path) : [];
    return options
      .filter(({ isClosing }, index) => isClosing || index < MAX_JOIN_OPTION_COUNT)
      .map((option) => {
        const { from, to, gap, isClosing } = option;
        const names = { from: from.node.point.name, to: to.node.point.name };
        const target = isClosing ? t('Closes this line') : to.node.entry.stringName;
        return {
          label: t('{from} to {to}', names),
          detail: `${target} · ${formatQuantity({ kind: 'length', value: gap }, format)}`,
          onPress: () => saveEdit(createJoinEdit(option), t('Joined {from} to {to}', names)),
        };
      });
  }

  function listMenuItems(): MenuItem[] {
    const segment = findNearestSegment(path, position);
    const [from, to] = segment.map(({ node }) => node.point.name);
    const nodes = listPathNodes(path);
    const joinReason = path.isClosed
      ? t('This line is closed')
      : t('No other open line has this code');
    return [
      {
        label: t('Break here'),
        detail:
          from === to
            ? t('Removes the side that you tapped')
            : t('Removes the side from {from} to {to}', { from, to }),
        icon: Scissors,
        onPress: () => saveEdit(createBreakEdit(segment), t('{name} broken', { name })),
      },
      {
        label: t('Join'),
        detail: t('To another line, or to its own start'),
        icon: LinkIcon,
        disabledReason: listJoinItems().length === 0 ? joinReason : null,
        onPress: () => setOpenSheet('join'),
      },
      {
        label: t('Reverse'),
        detail: t('It now runs from {from} towards {to}', { from, to }),
        icon: ArrowLeftRight,
        onPress: () => saveEdit(createReverseEdit(path), t('{name} reversed', { name })),
      },
      {
        label: t('Reorder points'),
        icon: ListOrdered,
        disabledReason: nodes.length < 3 ? t('This line has fewer than 3 measured points') : null,
        onPress: () => setOpenSheet('order'),
      },
      ...includeIf(listPathEdits(drawing?.edits ?? [], path).length > 0, {
        label: t('Draw as coded'),
        detail: t('Removes the edits of this line'),
        icon: RotateCcw,
        onPress: () =>
          saveChanges(
            () => planLineReset(store, projectId, path),
            t('{name} is drawn as coded', { name }),
          ),
      }),
    ];
  }

  return (
    <>
      <Button
        label={t('Edit line')}
        icon={Pencil}
        isExpanded
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={name} items={listMenuItems()} onClose={closeSheet} />
      )}
      {openSheet === 'join' && (
        <MenuSheet
          title={t('Join {name}', { name })}
          items={listJoinItems()}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'order' && (
        <ReorderSheet
          path={path}
          name={name}
          initialNode={findNearestSegment(path, position)[1].node}
          onSave={(nodes) =>
            saveEdit(createOrderEdit(path, nodes), t('{name} reordered', { name }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
