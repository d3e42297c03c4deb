import {
  findCurrentSigner,
  type Agreement,
  type Signer,
} from '@worksprig/core/agreements';
import { useState } from 'react';
import { View } from 'react-native';
import { useRemindSigner } from '../../../hooks/agreements/useAgreementActions';
import {
  useCanManage,
  useOwnTurn,
} from '../../../hooks/agreements/useAgreements';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Status } from '../../../theme/colors';
import type { IconName } from '../../../theme/iconNames';
import { formatDateTime } from '../../../utils/dates';
import { Badge, Card, Icon, Pill, STATUS_TINT_CLASSES, Text } from '../../ui';
import { CorrectSignerSheet } from './CorrectSignerSheet';

const STEP_APPEARANCES = {
  queued: { label: 'Not sent', status: 'neutral', icon: 'clock-outline' },
  pending: { label: 'Emailed', status: 'info', icon: 'email-outline' },
  viewed: { label: 'Viewed', status: 'info', icon: 'eye-outline' },
  signed: { label: 'Signed', status: 'success', icon: 'check' },
  declined: { label: 'Declined', status: 'danger', icon: 'close' },
} satisfies Record<string, { label: string; status: Status; icon: IconName }>;

function listMilestones(signer: Signer): string[] {
  const milestones = {
    Emailed: signer.invitedAt,
    Reminded: signer.remindedAt,
    Viewed: signer.viewedAt,
    Signed: signer.signedAt,
    Declined: signer.declinedAt,
  };
  return Object.entries(milestones).flatMap(([label, instant]) =>
    instant ? `${label} · ${formatDateTime(instant)}` : [],
  );
}

function SignerActions({
  signer,
  isCurrent,
}: {
  signer: Signer;
  isCurrent: boolean;
}) {
  const isOnline = useIsOnline();
  const remind = useRemindSigner(signer);
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      {isCurrent && (
        <Pill
          label="Remind"
          accessibilityLabel={`Remind ${signer.name}`}
          icon="bell-outline"
          isDisabled={!isOnline || remind.isPending}
          onPress={remind.run}
        />
      )}
      <Pill
        label="Correct address"
        accessibilityLabel={`Correct address of ${signer.name}`}
        icon="pencil-outline"
        isDisabled={!isOnline}
        onPress={() => setIsCorrecting(true)}
      />
      {isCorrecting && (
        <CorrectSignerSheet
          signer={signer}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </View>
  );
}

export function SignerSteps({ agreement }: { agreement: Agreement }) {
  const ownTurn = useOwnTurn(agreement);
  const currentSigner = findCurrentSigner(agreement);
  const isManageable = useCanManage(agreement) && currentSigner !== undefined;

  function renderStep(signer: Signer, index: number) {
    const { icon, ...badge } =
      STEP_APPEARANCES[signer.invitedAt ? signer.status : 'queued'];
    const isLast = index === agreement.signers.length - 1;
    return (
      <View key={signer.id} className="flex-row gap-3">
        <View className="items-center">
          <View
            className={`h-10 w-10 items-center justify-center rounded-full ${STATUS_TINT_CLASSES[badge.status]}`}
          >
            <Icon name={icon} size={20} tone={`${badge.status}-ink`} />
          </View>
          {!isLast && (
            <View
              className={`my-1 w-0.5 flex-1 ${signer.signedAt ? 'bg-success' : 'bg-outline'}`}
            />
          )}
        </View>
        <View className={`flex-1 ${isLast ? '' : 'pb-5'}`}>
          <View className="flex-row items-center gap-2">
            <Text variant="heading" className="flex-1">
              {signer.name}
            </Text>
            <Badge {...badge} />
          </View>
          <Text variant="small" tone="secondary" className="mb-1">
            {signer.email}
          </Text>
          {listMilestones(signer).map(milestone => (
            <Text key={milestone} variant="caption" tone="muted">
              {milestone}
            </Text>
          ))}
          {isManageable && signer.status !== 'signed' && signer !== ownTurn && (
            <SignerActions
              signer={signer}
              isCurrent={signer === currentSigner}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <Card title="Signers">
      <View className="mt-1">{agreement.signers.map(renderStep)}</View>
    </Card>
  );
}
