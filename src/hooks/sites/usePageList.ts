import { getPageTitle, type Site, type SitePage } from '@worksprig/core/sites';
import { move } from 'formik';
import { useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useSiteSaver } from './useSiteSaver';

export type PageSettings = Omit<SitePage, 'blocks'>;

/** Makes the buttons and images that link to `oldPath` follow the page to `newPath`. */
function redirectLinks(
  page: SitePage,
  oldPath: string,
  newPath: string,
): SitePage {
  return {
    ...page,
    blocks: page.blocks.map(block =>
      'url' in block && block.url === oldPath
        ? { ...block, url: newPath }
        : block,
    ),
  };
}

export function usePageList(site: Site) {
  const confirm = useConfirm();
  const { saveContent, conflict } = useSiteSaver();
  const savePages = (pages: SitePage[]) =>
    saveContent(site, { ...site, pages });

  const movePage = useAction((fromIndex: number, toIndex: number) =>
    savePages(move(site.pages, fromIndex, toIndex) as SitePage[]),
  );
  const deletePage = useAction(async (page: SitePage) => {
    const isConfirmed = await confirm({
      title: `Delete “${getPageTitle(page)}”?`,
      message:
        'It leaves your draft now, and the live site when you next publish.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await savePages(site.pages.filter(other => other.path !== page.path));
    }
  });

  return {
    conflict,
    movePage: movePage.run,
    deletePage: deletePage.run,
    addPage: (settings: PageSettings) =>
      savePages([...site.pages, { ...settings, blocks: [] }]),
    updatePage: (path: string, settings: PageSettings) =>
      savePages(
        site.pages.map(page =>
          redirectLinks(
            page.path === path ? { ...page, ...settings } : page,
            path,
            settings.path,
          ),
        ),
      ),
  };
}
