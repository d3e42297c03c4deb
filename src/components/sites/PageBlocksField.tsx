import { MAX_PAGE_BLOCK_COUNT, type SiteContent } from '@worksprig/core/sites';
import { useFormikContext } from 'formik';
import { BlockEditor } from '../blocks';
import { SITE_BLOCK_DEFINITIONS } from '../blocks/siteBlockDefinitions';
import { EmptyState } from '../ui';

export function PageBlocksField({ path }: { path: string }) {
  const { pages } = useFormikContext<SiteContent>().values;
  const pageIndex = pages.findIndex(page => page.path === path);
  return pageIndex < 0 ? (
    <EmptyState
      icon="file-document-outline"
      title="This page is gone"
      message="It was moved or deleted somewhere else. Go back to see the site’s pages."
    />
  ) : (
    <BlockEditor
      name={`pages.${pageIndex}.blocks`}
      label="Content"
      definitions={SITE_BLOCK_DEFINITIONS}
      maxBlockCount={MAX_PAGE_BLOCK_COUNT}
    />
  );
}
