import { SPACING } from '@fuel-card/client/design-tokens';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../platform/connection.ts';
import type { PagedQuery } from '../platform/use-paged-query.ts';
import { Button } from './button.tsx';
import { Divider } from './layout.tsx';
import { usePagedListStrings } from './paged-list-strings.ts';
import { ScrollBody } from './screen.tsx';
import { QueryState } from './states.tsx';
import { Text } from './text.tsx';

/**
 * In list heights. A page that arrives after the list has reached its end renders a screenful of
 * rows in one task, so a holder who scrolls gets it earlier. Opening the list costs one request.
 */
const PREFETCH_DISTANCES = { opened: 1.5, scrolled: 8 };

/** In points beyond the viewport. */
const DRAW_DISTANCE = 200;

function getItemId({ id }: { id: string }): string {
  return id;
}

function ListFooter({ query }: Pick<PagedQuery<unknown>, 'query'>): ReactElement | null {
  const t = usePagedListStrings();
  const isOnline = useIsOnline();
  if (!isOnline && (query.hasNextPage || query.isError)) {
    return (
      <Text variant="caption" color="textMuted" align="center" style={styles.offlineNote}>
        {t('moreWhenOnline')}
      </Text>
    );
  }
  if (!query.hasNextPage) return null;
  // Scrolling fetches the next page. The button retries after a failure.
  return (
    <Button
      variant="text"
      label={t('showMore')}
      isBusy={query.isFetching}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

export interface SeparatorProps<Item> {
  leadingItem: Item;
  trailingItem: Item;
}

interface PagedListProps<Item> extends PagedQuery<Item> {
  /** If its identity is stable, a new page does not render the visible rows again. */
  renderItem: ListRenderItem<Item>;
  Separator?: ComponentType<SeparatorProps<Item>>;
  emptyState: ReactElement;
  /** Shown above the first row, or above `emptyState`. */
  banner: ReactElement;
}

/** A virtualized list that fetches its next page as the end nears, with pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  refreshFirstPage,
  renderItem,
  Separator = Divider,
  emptyState,
  banner,
}: PagedListProps<Item>): ReactElement {
  const refresh = useMutation({ mutationFn: refreshFirstPage });
  const [hasScrolled, setHasScrolled] = useState(false);
  const { data: items, hasNextPage, isFetching, isFetchNextPageError } = query;
  if (!items) return <QueryState query={query} />;
  if (items.length === 0) {
    return (
      <ScrollBody onRefresh={refreshFirstPage}>
        {banner}
        {emptyState}
      </ScrollBody>
    );
  }

  function fetchNextPage(): void {
    if (!hasNextPage || isFetching || isFetchNextPageError) return;
    setHasScrolled(true);
    void query.fetchNextPage();
  }

  function refreshList(): void {
    setHasScrolled(false);
    refresh.mutate();
  }

  return (
    <FlashList
      testID="paged-list"
      tabIndex={0}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={banner}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={PREFETCH_DISTANCES[hasScrolled ? 'scrolled' : 'opened']}
      drawDistance={DRAW_DISTANCE}
      refreshing={refresh.isPending}
      onRefresh={refreshList}
      // By default a new first row would be inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  offlineNote: { paddingTop: SPACING.lg },
});
