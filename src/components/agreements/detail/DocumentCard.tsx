import { useNavigation } from '@react-navigation/native';
import type { Agreement } from '@worksprig/core/agreements';
import { useAgreementPreview } from '../../../hooks/agreements/useAgreements';
import { Card } from '../../ui';
import { DocumentSummary } from '../DocumentSummary';

export function DocumentCard({ agreement: { id } }: { agreement: Agreement }) {
  const navigation = useNavigation();
  return (
    <Card title="Document">
      <DocumentSummary
        preview={useAgreementPreview(id).data}
        onPress={() => navigation.navigate('AgreementDocument', { id })}
      />
    </Card>
  );
}
