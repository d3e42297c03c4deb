import { FlashList } from '@shopify/flash-list';
import { getErrorMessage, NetworkError } from '@worksprig/core/client';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagedQuery } from '../../hooks/useOperationQuery';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { LoadingRows } from './LoadingRows';
import { Notice } from './Notice';
import { useRefreshControl } from './useRefreshControl';

// Cells add 6 points on each side, which makes the page margin of 16.
const CONTENT_STYLE = {
  paddingHorizontal: 10,
  paddingTop: 6,
  paddingBottom: 16,
};
// By default FlashList keeps the visible rows in place, which would hide a new first row.
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(item: Item, index: number): ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  columnCount?: number;
}

function ListFooter({ query }: { query: PagedQuery<unknown> }) {
  if (query.error && !(query.error instanceof NetworkError)) {
    return (
      <Notice
        status="danger"
        message={getErrorMessage(query.error)}
        action={<Button label="Retry" variant="link" onPress={query.refetch} />}
      />
    );
  }
  return query.hasNextPage && !query.error ? (
    <LoadingRows rowCount={1} />
  ) : null;
}

/** A virtualized list with every state. Place it in a `Page` with `layout="fill"`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  empty,
  header,
  columnCount,
}: PagedListProps<Item>) {
  const { items, error, refetch, loadNextPage } = query;
  const refreshControl = useRefreshControl(refetch);

  if (!items?.length) {
    const pendingState = error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <LoadingRows />
    );
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 py-3"
      >
        {header}
        {items ? empty : pendingState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={columnCount}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View className="grow p-1.5">{renderRow(item, index)}</View>
      )}
      ListHeaderComponent={
        header && <View className="gap-3 p-1.5">{header}</View>
      }
      ListFooterComponent={
        <View className="p-1.5">
          <ListFooter query={query} />
        </View>
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
