import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { Badge } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';

const PAGE_SIZE = 25;

export interface ChecklistItem {
  key: string;
  title: string;
  detail: string;
  warning?: string;
}

interface OutputChecklistProps<Item> {
  items: readonly Item[];
  describeItem: (item: Item) => ChecklistItem;
  omittedKeys: readonly string[];
  onChange: (omittedKeys: string[]) => void;
}

/** Every value that a write would store, each of which the user can leave out. */
export function OutputChecklist<Item>({
  items,
  describeItem,
  omittedKeys,
  onChange,
}: OutputChecklistProps<Item>): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const renderItem = ({ key, title, detail, warning }: ChecklistItem): ReactElement => {
    const isChecked = !omittedKeys.includes(key);
    const toggleItem = (): void =>
      onChange(
        isChecked ? [...omittedKeys, key] : omittedKeys.filter((omittedKey) => omittedKey !== key),
      );
    return (
      <OptionRow key={key} title={title} detail={detail} isChecked={isChecked} onPress={toggleItem}>
        {warning && <Badge status="warning" label={warning} />}
      </OptionRow>
    );
  };
  return (
    <>
      <View>{items.slice(0, shownCount).map(describeItem).map(renderItem)}</View>
      {items.length > shownCount && (
        <Button
          label={t('Show more ({count} left)', { count: items.length - shownCount })}
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </>
  );
}
