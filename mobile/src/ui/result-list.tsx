import { SPACING } from '@fuel-card/client/design-tokens';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from './layout.tsx';

interface ResultListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list, best result first. It scrolls back to the top when that result changes. */
export function ResultList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
}: ResultListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [firstKey] = items.slice(0, 1).map(getKey);
  useEffect(() => listRef.current?.scrollToTop(), [firstKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // By default the list would follow the visible row to its index in the new results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
