import { declineAgreement, signAgreement } from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { DocumentPages } from '../../components/agreements/DocumentPages';
import { DeclineSheet } from '../../components/agreements/signing/DeclineSheet';
import { SigningSheet } from '../../components/agreements/signing/SigningSheet';
import { OnlineButton, Page, QueryView } from '../../components/ui';
import {
  useAgreement,
  useAgreementPreview,
  useOwnTurn,
} from '../../hooks/agreements/useAgreements';
import type { ScreenProps } from '../../navigation/routeParams';

export function AgreementDocumentScreen({
  navigation,
  route,
}: ScreenProps<'AgreementDocument'>) {
  const { id } = route.params;
  const agreement = useAgreement(id).data;
  const preview = useAgreementPreview(id);
  const signer = useOwnTurn(agreement);
  const [openSheet, setOpenSheet] = useState<'sign' | 'decline'>();
  const ownFields =
    agreement?.fields.filter(field => field.signerId === signer?.id) ?? [];
  const closeSheet = () => setOpenSheet(undefined);
  const leaveScreen = () => {
    closeSheet();
    navigation.goBack();
  };

  const footer = signer && (
    <View className="w-full max-w-2xl flex-row gap-3 self-center">
      <OnlineButton
        operation={declineAgreement}
        label="Decline"
        variant="danger"
        className="flex-1"
        onPress={() => setOpenSheet('decline')}
      />
      <OnlineButton
        operation={signAgreement}
        label="Add signature"
        className="flex-[2]"
        onPress={() => setOpenSheet('sign')}
      />
    </View>
  );
  return (
    <Page
      title={agreement?.title ?? 'Document'}
      subtitle={preview.data && formatCount(preview.data.pages.length, 'page')}
      layout={preview.data ? 'fill' : 'scroll'}
      footer={footer}
    >
      <QueryView query={preview}>
        {({ pages }) => (
          <DocumentPages
            pages={pages}
            fields={ownFields}
            onPressField={() => setOpenSheet('sign')}
          />
        )}
      </QueryView>
      {signer && openSheet === 'sign' && (
        <SigningSheet
          signer={signer}
          fields={ownFields}
          onSigned={leaveScreen}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'decline' && (
        <DeclineSheet
          agreementId={id}
          onDeclined={leaveScreen}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
