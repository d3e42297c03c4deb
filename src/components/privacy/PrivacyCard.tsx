import { useNavigation } from '@react-navigation/native';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { Card, Row, RowGroup } from '../ui';

export function PrivacyCard() {
  const navigation = useNavigation();
  const isOwner = useWorkspace().role === 'owner';
  return (
    <Card overline="Your data" className="pb-2">
      <RowGroup>
        <Row
          icon="download-outline"
          iconTone="action"
          title="Export data"
          subtitle={
            isOwner
              ? 'The whole workspace, or just yours'
              : 'Download a copy of your own data'
          }
          hasChevron
          onPress={() => navigation.navigate('ExportData')}
        />
        {isOwner && (
          <Row
            icon="trash-can-outline"
            title="Delete workspace"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteWorkspace')}
          />
        )}
        <Row
          icon="account-remove-outline"
          title="Delete account"
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Card>
  );
}
