import type { Site } from '@worksprig/core/sites';
import type { BadgeProps } from '../ui';

export function getSiteBadge(
  site: Pick<Site, 'publishedVersion' | 'hasUnpublishedChanges'>,
): Required<BadgeProps> {
  if (site.publishedVersion === 0) {
    return { label: 'Draft', status: 'neutral' };
  }
  return site.hasUnpublishedChanges
    ? { label: 'Edited', status: 'warning' }
    : { label: 'Live', status: 'success' };
}

export function describePublishState(site: Site): string {
  if (site.publishedVersion === 0) {
    return 'Not published';
  }
  return site.hasUnpublishedChanges
    ? 'Unpublished changes'
    : 'Live and up to date';
}
