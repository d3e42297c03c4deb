import { FlashList } from '@shopify/flash-list';
import { getErrorMessage, NetworkError } from '@worksprig/core/client';
import { useContext, useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagedQuery } from '../../hooks/useOperationQuery';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { LoadingRows } from './LoadingRows';
import { Notice } from './Notice';
import { PageFrameContext } from './PageFrameContext';
import { useRefreshControl } from './useRefreshControl';

// Cells add 6 points on each side, which makes the page margin of 16.
const CONTENT_STYLE = {
  paddingHorizontal: 10,
  paddingTop: 6,
  paddingBottom: 16,
};
// The 640-point column of a form, plus a cell's padding.
const NARROW_COLUMN_CLASSES = 'w-full max-w-[652px] self-center';
// By default FlashList keeps the visible rows in place, which would hide a new first row.
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(item: Item, index: number): ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Makes a grid as wide as the page. Without it, rows keep to the column of a form. */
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
  const { isPane, onListLoad } = useContext(PageFrameContext);
  const hasRows = items && items.length > 0;
  const cellClassName = `p-1.5 ${columnCount || isPane ? '' : NARROW_COLUMN_CLASSES}`;

  useEffect(() => {
    if (hasRows !== undefined) {
      onListLoad?.(hasRows);
    }
  }, [hasRows, onListLoad]);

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
        contentContainerClassName="grow px-2.5 py-1.5"
      >
        <View className={`grow gap-3 ${cellClassName}`}>
          {header}
          {items ? empty : pendingState}
        </View>
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={columnCount}
      // Lets the keyboard scroll a list whose rows are not buttons.
      tabIndex={0}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View className={`grow web:contain-content ${cellClassName}`}>
          {renderRow(item, index)}
        </View>
      )}
      ListHeaderComponent={
        header && <View className={`gap-3 ${cellClassName}`}>{header}</View>
      }
      ListFooterComponent={
        <View className={cellClassName}>
          <ListFooter query={query} />
        </View>
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // The web default is twice this, and every mounted row is measured on each scroll step.
      drawDistance={250}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
