import type { Agreement } from '@worksprig/core/agreements';
import { useEffect, useRef } from 'react';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAgreement } from '../../hooks/agreements/useAgreements';
import { formatDate } from '../../utils/dates';
import { Card, Page, QueryView, Text, type DetailPaneProps } from '../ui';
import { AgreementHistory } from './detail/AgreementHistory';
import { AgreementMenu } from './detail/AgreementMenu';
import { DocumentCard } from './detail/DocumentCard';
import { SignerSteps } from './detail/SignerSteps';
import { StatusCard } from './detail/StatusCard';

/** Only the agreement is polled. When it changes, its history, pages and list row follow. */
function useRefreshOnChange({ updatedAt }: Agreement): void {
  const { refreshQueries } = useDataScope();
  const lastUpdatedAt = useRef(updatedAt);
  useEffect(() => {
    if (lastUpdatedAt.current !== updatedAt) {
      lastUpdatedAt.current = updatedAt;
      refreshQueries();
    }
  }, [updatedAt, refreshQueries]);
}

function AgreementDetail({
  agreement,
  onClose,
}: {
  agreement: Agreement;
  onClose(): void;
}) {
  const { id, title, sentAt, createdAt, signers, message } = agreement;
  useRefreshOnChange(agreement);
  return (
    <Page
      title={title}
      subtitle={
        sentAt
          ? `Sent ${formatDate(sentAt)}`
          : `Created ${formatDate(createdAt)}`
      }
      actions={<AgreementMenu agreement={agreement} onDeleted={onClose} />}
    >
      <StatusCard agreement={agreement} />
      {signers.length > 0 && <SignerSteps agreement={agreement} />}
      <DocumentCard agreement={agreement} />
      {message ? (
        <Card title="Message">
          <Text variant="small" tone="secondary">
            {message}
          </Text>
        </Card>
      ) : null}
      {sentAt !== null && <AgreementHistory agreementId={id} />}
    </Page>
  );
}

export function AgreementDetailPane({ id, onClose }: DetailPaneProps) {
  return (
    <QueryView query={useAgreement(id)} pageTitle="Agreement">
      {agreement => <AgreementDetail agreement={agreement} onClose={onClose} />}
    </QueryView>
  );
}
