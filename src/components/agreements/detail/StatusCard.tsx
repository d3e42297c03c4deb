import { useNavigation } from '@react-navigation/native';
import {
  downloadAgreement,
  findCurrentSigner,
  OPEN_STATUSES,
  type Agreement,
} from '@worksprig/core/agreements';
import { joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { useDownloadAgreement } from '../../../hooks/agreements/useAgreementActions';
import {
  useCanManage,
  useOwnTurn,
} from '../../../hooks/agreements/useAgreements';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatDate } from '../../../utils/dates';
import { Badge, Button, Card, OnlineButton, ProgressBar, Text } from '../../ui';
import { getAgreementBadge } from '../descriptions';

function countSigned({ signers }: Agreement): number {
  return signers.filter(signer => signer.status === 'signed').length;
}

function describeStatus(agreement: Agreement): {
  heading: string;
  detail: string;
} {
  const { status, signers, expiresAt, voidReason, isSealed } = agreement;
  const currentSigner = findCurrentSigner(agreement);
  if (currentSigner) {
    return {
      heading: `Waiting for ${currentSigner.name}`,
      detail: joinDetails(
        `${countSigned(agreement)} of ${signers.length} signed`,
        expiresAt && `Expires ${formatDate(expiresAt)}`,
      ),
    };
  }
  switch (status) {
    case 'draft':
      return {
        heading: 'Not sent yet',
        detail: 'Signers see nothing until you send it.',
      };
    case 'voided':
      return {
        heading: 'This agreement was voided',
        detail: voidReason || 'No reason was given.',
      };
    case 'expired':
      return {
        heading: 'Not signed in time',
        detail: 'Its links no longer work.',
      };
    case 'completed':
      return {
        heading: 'Everyone has signed',
        detail: `Each party was emailed the ${isSealed ? 'sealed' : 'signed'} PDF, with its audit trail.`,
      };
    default:
      return {
        heading: 'Preparing the signed PDF',
        detail: 'All signatures are in. This takes a moment.',
      };
  }
}

function NextActionButton({ agreement }: { agreement: Agreement }) {
  const navigation = useNavigation();
  const ownTurn = useOwnTurn(agreement);
  const canManage = useCanManage(agreement);
  const download = useDownloadAgreement(agreement, 'completed');
  const className = useIsWide() ? 'mt-2 self-start' : 'mt-2';
  const { id, status } = agreement;

  if (ownTurn) {
    return (
      <Button
        label="Review and sign"
        icon="draw-pen"
        className={className}
        onPress={() => navigation.navigate('AgreementDocument', { id })}
      />
    );
  }
  if (status === 'completed') {
    return (
      <OnlineButton
        operation={downloadAgreement}
        label="Download signed PDF"
        icon="download-outline"
        className={className}
        isLoading={download.isPending}
        onPress={download.run}
      />
    );
  }
  if (status === 'draft') {
    return (
      <Button
        label="Edit and send"
        icon="pencil-outline"
        className={className}
        onPress={() => navigation.navigate('EditAgreement', { id })}
      />
    );
  }
  if (canManage && (status === 'voided' || status === 'expired')) {
    return (
      <Button
        label="Prepare it again"
        icon="refresh"
        variant="secondary"
        className={className}
        onPress={() => navigation.navigate('NewAgreement', { agreementId: id })}
      />
    );
  }
  return null;
}

export function StatusCard({ agreement }: { agreement: Agreement }) {
  const ownTurn = useOwnTurn(agreement);
  const badge = getAgreementBadge(agreement);
  const { heading, detail } = describeStatus(agreement);
  return (
    <Card
      overline="Status"
      accent={ownTurn ? 'warning' : badge.status}
      action={<Badge {...badge} />}
    >
      <View>
        <Text variant="heading">
          {ownTurn ? 'It’s your turn to sign' : heading}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      {OPEN_STATUSES.includes(agreement.status) && (
        <ProgressBar
          label="Signatures collected"
          fraction={countSigned(agreement) / agreement.signers.length}
        />
      )}
      <NextActionButton agreement={agreement} />
    </Card>
  );
}
