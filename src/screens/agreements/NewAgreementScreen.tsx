import { DocumentSourcePage } from '../../components/agreements/DocumentSourcePage';
import { AgreementEditor } from '../../components/agreements/editor/AgreementEditor';
import { QueryView } from '../../components/ui';
import { useNewDraftValues } from '../../hooks/agreements/useNewDraftValues';
import type { ScreenProps } from '../../navigation/routeParams';

export function NewAgreementScreen({
  navigation,
  route,
}: ScreenProps<'NewAgreement'>) {
  const source = route.params ?? {};
  const initialValues = useNewDraftValues(source);
  const sourceId = source.fileId ?? source.templateId ?? source.agreementId;

  if (!sourceId) {
    return (
      <DocumentSourcePage
        contactId={source.contactId}
        onChoose={navigation.setParams}
      />
    );
  }
  return (
    <QueryView query={initialValues} pageTitle="New agreement">
      {values => (
        <AgreementEditor
          key={sourceId}
          initialValues={values}
          onDone={id => navigation.replace('AgreementDetail', { id })}
        />
      )}
    </QueryView>
  );
}
