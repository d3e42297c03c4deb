import { publishSite, type Site } from '@worksprig/core/sites';
import { usePublishSite } from '../../hooks/sites/useSiteActions';
import { OnlineButton } from '../ui';

export function PublishButton({
  site,
  className,
}: {
  site: Site;
  className?: string;
}) {
  const publish = usePublishSite();
  return (
    <OnlineButton
      operation={publishSite}
      label="Publish"
      className={className}
      isDisabled={!site.hasUnpublishedChanges}
      isLoading={publish.isPending}
      onPress={() => publish.run(site)}
    />
  );
}
