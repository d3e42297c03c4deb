import { AgreementEditor } from '../../components/agreements/editor/AgreementEditor';
import { QueryView } from '../../components/ui';
import { useAgreement } from '../../hooks/agreements/useAgreements';
import { pickDraftValues } from '../../hooks/agreements/useDraftForm';
import type { ScreenProps } from '../../navigation/routeParams';

export function EditAgreementScreen({
  navigation,
  route,
}: ScreenProps<'EditAgreement'>) {
  const agreement = useAgreement(route.params.id);
  return (
    <QueryView query={agreement} pageTitle="Edit draft">
      {draft => (
        <AgreementEditor
          draftId={draft.id}
          initialValues={pickDraftValues(draft)}
          onDone={navigation.goBack}
        />
      )}
    </QueryView>
  );
}
