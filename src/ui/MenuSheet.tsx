import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label } from '@/core/message';

import { IconButton } from './Button';
import { runAfterDismissal } from './dialogQueue';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: Label;
  detail?: Label;
  icon?: IconSource;
  isDestructive?: boolean;
  /** Disables the item and is shown under its label. */
  disabledReason?: string | null;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  const selectItem = (item: MenuItem): void => {
    onClose();
    runAfterDismissal(item.onPress);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={formatLabel(item.label)}
            detail={item.disabledReason ?? formatLabel(item.detail)}
            icon={item.icon}
            isDestructive={item.isDestructive}
            isDisabled={Boolean(item.disabledReason)}
            onPress={() => selectItem(item)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** An overflow button that opens a menu. `label` is its name for screen readers. */
export function MenuButton({
  label,
  ...menu
}: Omit<MenuSheetProps, 'onClose'> & { label: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}
