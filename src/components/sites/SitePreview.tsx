import { getSitePreview, type Site } from '@worksprig/core/sites';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { QueryView } from '../ui';

/** The saved draft, as the server renders it. Fills its parent. */
export function SitePreview({ site, path }: { site: Site; path?: string }) {
  const { PagePreview } = useServices();
  const preview = useOperationQuery(
    getSitePreview,
    { id: site.id },
    { isCached: false },
  );
  const pagePath = path ?? site.pages[0]?.path ?? '/';
  return (
    <QueryView query={preview}>
      {({ url }) => (
        <View className="flex-1">
          {/* Remounting reloads the page after each save. */}
          <PagePreview
            key={site.draftVersion}
            title="Site preview"
            source={{ uri: url + pagePath }}
          />
        </View>
      )}
    </QueryView>
  );
}
