import { ImportReport } from '../../components/contactImports/ImportReport';
import { ImportSetupForm } from '../../components/contactImports/ImportSetupForm';
import { QueryView } from '../../components/ui';
import { useContactImport } from '../../hooks/contactImports/useContactImports';
import type { ScreenProps } from '../../navigation/routeParams';

export function ContactImportScreen({ route }: ScreenProps<'ContactImport'>) {
  const { query, showStartedImport } = useContactImport(route.params.id);

  return (
    <QueryView query={query} pageTitle="Import contacts">
      {contactImport =>
        contactImport.status === 'draft' ? (
          <ImportSetupForm
            key={contactImport.id}
            draft={contactImport}
            onStarted={showStartedImport}
          />
        ) : (
          <ImportReport contactImport={contactImport} />
        )
      }
    </QueryView>
  );
}
