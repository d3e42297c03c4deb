import { useNavigation } from '@react-navigation/native';
import {
  DELETABLE_STATUSES,
  findCurrentSigner,
  type Agreement,
} from '@worksprig/core/agreements';
import { useState } from 'react';
import {
  useDeleteAgreement,
  useDownloadAgreement,
} from '../../../hooks/agreements/useAgreementActions';
import { useCanManage } from '../../../hooks/agreements/useAgreements';
import { ActionMenu, type MenuAction } from '../../ui';
import { SaveTemplateSheet } from '../SaveTemplateSheet';
import { VoidSheet } from './VoidSheet';

export function AgreementMenu({
  agreement,
  onDeleted,
}: {
  agreement: Agreement;
  onDeleted(): void;
}) {
  const navigation = useNavigation();
  const canManage = useCanManage(agreement);
  const downloadOriginal = useDownloadAgreement(agreement, 'original');
  const deleteAgreement = useDeleteAgreement(agreement, onDeleted);
  const [openSheet, setOpenSheet] = useState<'template' | 'void'>();
  const closeSheet = () => setOpenSheet(undefined);

  const managementActions: (MenuAction | false)[] = [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () =>
        navigation.navigate('NewAgreement', { agreementId: agreement.id }),
    },
    {
      label: 'Save as template',
      icon: 'file-document-multiple-outline',
      onPress: () => setOpenSheet('template'),
    },
    findCurrentSigner(agreement) !== undefined && {
      label: 'Void',
      icon: 'cancel',
      isDestructive: true,
      onPress: () => setOpenSheet('void'),
    },
    DELETABLE_STATUSES.includes(agreement.status) && {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteAgreement.run,
    },
  ];
  return (
    <>
      <ActionMenu
        title={agreement.title}
        actions={[
          {
            label: 'Download the original',
            icon: 'download-outline',
            onPress: downloadOriginal.run,
          },
          ...(canManage ? managementActions : []),
        ]}
      />
      {openSheet === 'template' && (
        <SaveTemplateSheet agreement={agreement} onClose={closeSheet} />
      )}
      {openSheet === 'void' && (
        <VoidSheet agreementId={agreement.id} onClose={closeSheet} />
      )}
    </>
  );
}
