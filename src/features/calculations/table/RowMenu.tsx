import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';

import type { TableEditor } from './useTableEditor';

interface RowMenuProps {
  rowLabel: string;
  rowIndex: number;
  rowCount: number;
  editor: TableEditor;
  /** Set when the row has a point with no Choose button of its own. */
  onChoosePoint?: () => void;
  onClose: () => void;
}

export function RowMenu({
  rowLabel,
  rowIndex,
  rowCount,
  editor,
  onChoosePoint,
  onClose,
}: RowMenuProps): ReactElement {
  const items: MenuItem[] = [];
  if (onChoosePoint)
    items.push({ label: t('Choose a project point'), icon: MapPin, onPress: onChoosePoint });
  if (rowIndex > 0)
    items.push({
      label: t('Move up'),
      icon: ArrowUp,
      onPress: () => editor.moveRow(rowIndex, rowIndex - 1),
    });
  if (rowIndex < rowCount - 1) {
    items.push({
      label: t('Move down'),
      icon: ArrowDown,
      onPress: () => editor.moveRow(rowIndex, rowIndex + 1),
    });
  }
  items.push(
    { label: t('Insert above'), icon: Plus, onPress: () => editor.addBlankRow(rowIndex) },
    {
      label: t('Delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => editor.deleteRow(rowIndex),
    },
  );
  return <MenuSheet title={`${rowLabel} ${rowIndex + 1}`} items={items} onClose={onClose} />;
}
