import { ImportFileCard } from '../../components/contactImports/ImportFileCard';
import { RecentImports } from '../../components/contactImports/RecentImports';
import { Page } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routeParams';

export function NewContactImportScreen({
  navigation,
}: ScreenProps<'NewContactImport'>) {
  const openImport = (id: string) =>
    navigation.navigate('ContactImport', { id });

  return (
    <Page title="Import contacts" layout="form">
      <ImportFileCard onRead={openImport} />
      <RecentImports onOpen={openImport} />
    </Page>
  );
}
