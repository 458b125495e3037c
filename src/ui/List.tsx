import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CONTENT_COLUMN_STYLE } from './theme';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

/** A virtualized list with the screen margin. It needs a parent of bounded height. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
}: ListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN_STYLE,
    paddingBottom: 80,
  },
});
