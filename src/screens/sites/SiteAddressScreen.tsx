import { useState } from 'react';
import { DomainCard } from '../../components/sites/DomainCard';
import { SlugSheet } from '../../components/sites/SlugSheet';
import { Button, Card, Page, QueryView, Text } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSite } from '../../hooks/sites/useSiteActions';
import type { ScreenProps } from '../../navigation/routeParams';

export function SiteAddressScreen({ route }: ScreenProps<'SiteAddress'>) {
  const { api } = useServices();
  const siteQuery = useSite(route.params.id);
  const [isChangingSlug, setIsChangingSlug] = useState(false);
  return (
    <Page title="Link and domain" layout="form">
      <QueryView query={siteQuery}>
        {site => (
          <>
            <Card
              title="Worksprig link"
              action={
                <Button
                  label="Change"
                  variant="link"
                  onPress={() => setIsChangingSlug(true)}
                />
              }
            >
              <Text selectable variant="small" tone="secondary">
                {api.serverUrl}/s/{site.slug}
              </Text>
            </Card>
            <DomainCard site={site} />
            {isChangingSlug && (
              <SlugSheet site={site} onClose={() => setIsChangingSlug(false)} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
