import { deleteSite, unpublishSite, type Site } from '@worksprig/core/sites';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { ActionMenu } from '../ui';

export function SiteMenu({
  site,
  onDeleted,
}: {
  site: Site;
  onDeleted(): void;
}) {
  const { id, name } = site;
  const requestUnpublish = useConfirmedCall(
    unpublishSite,
    { id },
    {
      title: `Unpublish “${name}”?`,
      message:
        'Visitors won’t be able to open it. Your draft and versions are kept.',
      confirmLabel: 'Unpublish',
      successMessage: 'Site unpublished',
    },
  );
  const requestDeletion = useConfirmedCall(
    deleteSite,
    { id },
    {
      title: `Delete “${name}”?`,
      message:
        'Its pages, versions and view counts are deleted for good. Enquiries stay in Contacts.',
      confirmLabel: 'Delete',
      successMessage: 'Site deleted',
      onSuccess: onDeleted,
    },
  );
  return (
    <ActionMenu
      label="Site actions"
      title={name}
      actions={[
        site.publishedVersion > 0 && {
          label: 'Unpublish',
          icon: 'eye-off-outline',
          onPress: requestUnpublish,
        },
        {
          label: 'Delete site',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: requestDeletion,
        },
      ]}
    />
  );
}
