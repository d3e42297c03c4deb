import {
  SEARCH_TYPES,
  type SearchResult,
  type SearchType,
} from '@worksprig/core/search';
import { View } from 'react-native';
import { Button, Card, EmptyState, Row, RowGroup, Text } from '../ui';
import { SEARCH_TYPE_DETAILS } from './searchTypeDetails';

interface SearchResultsProps {
  items: SearchResult[];
  truncatedTypes: SearchType[];
  /** The result that the Enter key opens. */
  selectedResult: SearchResult | undefined;
  onOpen(result: SearchResult): void;
  /** Undefined when the results are already limited to one type. */
  onShowMore?(type: SearchType): void;
}

export function SearchResults({
  items,
  truncatedTypes,
  selectedResult,
  onOpen,
  onShowMore,
}: SearchResultsProps) {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    );
  }
  const types = SEARCH_TYPES.filter(type =>
    items.some(item => item.type === type),
  );
  return types.map(type => {
    const { label, icon } = SEARCH_TYPE_DETAILS[type];
    const isTruncated = truncatedTypes.includes(type);
    return (
      <Card
        key={type}
        overline={label}
        action={
          isTruncated &&
          onShowMore && (
            <Button
              variant="link"
              label={`More ${label.toLowerCase()}`}
              onPress={() => onShowMore(type)}
            />
          )
        }
        className="pb-2"
      >
        <RowGroup>
          {items
            .filter(item => item.type === type)
            .map(item => (
              <View
                key={item.id}
                className={`-mx-2 rounded-lg px-2 ${item === selectedResult ? 'bg-action-tint' : 'bg-surface'}`}
              >
                <Row
                  title={item.title}
                  subtitle={item.detail}
                  icon={icon}
                  iconTone="action"
                  hasChevron
                  onPress={() => onOpen(item)}
                />
              </View>
            ))}
        </RowGroup>
        {isTruncated && !onShowMore && (
          <Text variant="small" tone="muted" className="pb-2">
            There are more matches. Add a word to narrow them down.
          </Text>
        )}
      </Card>
    );
  });
}
