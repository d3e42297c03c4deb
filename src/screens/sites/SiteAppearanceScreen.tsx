import { AppearanceFields } from '../../components/sites/AppearanceFields';
import { SiteEditor } from '../../components/sites/SiteEditor';
import { QueryView } from '../../components/ui';
import { useSite } from '../../hooks/sites/useSiteActions';
import type { ScreenProps } from '../../navigation/routeParams';

export function SiteAppearanceScreen({ route }: ScreenProps<'SiteAppearance'>) {
  return (
    <QueryView query={useSite(route.params.id)} pageTitle="Appearance">
      {site => (
        <SiteEditor key={site.id} site={site} title="Appearance">
          <AppearanceFields />
        </SiteEditor>
      )}
    </QueryView>
  );
}
