import { useNavigation } from '@react-navigation/native';
import {
  deletePressKit,
  getPressKit,
  updatePressKit,
  type PressKit,
} from '@worksprig/core/pressKits';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { RichText } from '../blocks';
import {
  ActionMenu,
  Button,
  Card,
  FileImage,
  Grid,
  IconButton,
  LinkCard,
  Notice,
  Page,
  QueryView,
  showToast,
  Text,
  type DetailPaneProps,
} from '../ui';

function ImagesCard({
  itemName,
  fileIds,
}: {
  itemName: 'Logo' | 'Image';
  fileIds: string[];
}) {
  return (
    fileIds.length > 0 && (
      <Card title={`${itemName}s`}>
        <Grid columnCount={3}>
          {fileIds.map((fileId, index) => (
            <FileImage
              key={index}
              fileId={fileId}
              label={`${itemName} ${index + 1}`}
              resizeMode={itemName === 'Logo' ? 'contain' : 'cover'}
              className="h-24"
            />
          ))}
        </Grid>
      </Card>
    )
  );
}

function LinesCard({ title, lines }: { title: string; lines: string[] }) {
  return (
    lines.length > 0 && (
      <Card title={title}>
        {lines.map((line, index) => (
          <Text key={index} selectable variant="small" tone="secondary">
            {line}
          </Text>
        ))}
      </Card>
    )
  );
}

function PressKitDetail({ kit, onClose }: { kit: PressKit; onClose(): void }) {
  const { id, title, isPublic } = kit;
  const navigation = useNavigation();
  const call = useApiCall();
  const toggleVisibility = useAction(async () => {
    await call(updatePressKit, { id, isPublic: !isPublic });
    showToast(isPublic ? 'Page hidden' : 'Page is public');
  });
  const requestDeletion = useConfirmedCall(
    deletePressKit,
    { id },
    {
      title: `Delete “${title}”?`,
      message: 'Its page and downloads stop working.',
      confirmLabel: 'Delete',
      successMessage: 'Press kit deleted',
      onSuccess: onClose,
    },
  );

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit press kit"
        onPress={() => navigation.navigate('PressKitForm', { id })}
      />
      <ActionMenu
        label="Press kit actions"
        title={title}
        actions={[
          isPublic && {
            label: 'Hide page',
            icon: 'eye-off-outline',
            onPress: toggleVisibility.run,
          },
          {
            label: 'Delete press kit',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
    </>
  );

  return (
    <Page title={title} actions={actions}>
      {isPublic ? (
        <LinkCard label="Public page" url={kit.url} shareTitle={title} />
      ) : (
        <Notice
          status="warning"
          message="This page is hidden, so its link doesn’t open."
          action={
            <Button
              label="Make public"
              variant="link"
              onPress={toggleVisibility.run}
            />
          }
        />
      )}
      {kit.bio ? (
        <Card title="Bio">
          <RichText source={kit.bio} />
        </Card>
      ) : null}
      <ImagesCard itemName="Logo" fileIds={kit.logos} />
      <ImagesCard itemName="Image" fileIds={kit.assets} />
      <LinesCard title="Links" lines={kit.links} />
      <LinesCard
        title="Press contact"
        lines={[kit.contactName, kit.contactEmail, kit.contactPhone].filter(
          Boolean,
        )}
      />
    </Page>
  );
}

export function PressKitDetailPane({ id, onClose }: DetailPaneProps) {
  return (
    <QueryView
      query={useOperationQuery(getPressKit, { id })}
      pageTitle="Press kit"
    >
      {kit => <PressKitDetail kit={kit} onClose={onClose} />}
    </QueryView>
  );
}
