import type { SearchType } from '@worksprig/core/search';
import { useState } from 'react';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchTypeFilter } from '../../components/search/SearchTypeFilter';
import { EmptyState, Page, QueryView, SearchInput } from '../../components/ui';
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
    <Page title="Search">
      <SearchInput
        placeholder="Search your workspace"
        value={text}
        onChange={setText}
        autoFocus
      />
      <SearchTypeFilter type={type} onChange={setType} />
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
