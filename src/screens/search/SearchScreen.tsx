import { SEARCH_TYPES, type SearchType } from '@worksprig/core/search';
import { useState } from 'react';
import { SearchResults } from '../../components/search/SearchResults';
import { SEARCH_TYPE_DETAILS } from '../../components/search/searchTypeDetails';
import {
  EmptyState,
  Page,
  Pill,
  PillRow,
  QueryView,
  SearchInput,
} from '../../components/ui';
import { useResultKeys } from '../../hooks/search/useResultKeys';
import { useSearch } from '../../hooks/search/useSearch';
import { useOpenLink } from '../../hooks/useOpenLink';

export function SearchScreen() {
  const [text, setText] = useState('');
  const [type, setType] = useState<SearchType>();
  const openLink = useOpenLink();
  const { query, currentResults } = useSearch(text, type);
  const selectedResult = useResultKeys(currentResults, openLink);

  return (
    <Page title="Search" layout="form">
      <SearchInput
        placeholder="Search your workspace"
        value={text}
        onChange={setText}
        autoFocus
      />
      <PillRow>
        <Pill
          label="All"
          isSelected={!type}
          onPress={() => setType(undefined)}
        />
        {SEARCH_TYPES.map(option => (
          <Pill
            key={option}
            label={SEARCH_TYPE_DETAILS[option].label}
            isSelected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </PillRow>
      {text.trim() ? (
        <QueryView query={query}>
          {output => (
            <SearchResults
              {...output}
              selectedResult={selectedResult}
              onOpen={openLink}
              onShowMore={type ? undefined : setType}
            />
          )}
        </QueryView>
      ) : (
        <EmptyState
          icon="magnify"
          title="Find anything"
          message="Type part of a name, an email address or a title. The order of the words doesn’t matter."
        />
      )}
    </Page>
  );
}
