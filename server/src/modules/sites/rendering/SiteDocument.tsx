import { listSiteBlockFileIds } from '@worksprig/core/blocks';
import { getPageTitle, type SitePage } from '@worksprig/core/sites';
import { SiteBlockHtml } from './SiteBlockHtml';
import { resolveLink, type FormSubmission, type SiteView } from './siteView';

interface PageProps {
  view: SiteView;
  page: SitePage;
  submission?: FormSubmission;
}

function PageMetadata({ view, page }: PageProps) {
  const pageTitle = getPageTitle(page);
  const title = ['Home', view.name].includes(pageTitle)
    ? view.name
    : `${pageTitle} · ${view.name}`;
  const shareImageId =
    page.shareImageId ?? page.blocks.flatMap(listSiteBlockFileIds)[0];
  const shareImage = view.images.get(shareImageId ?? '');
  return (
    <>
      <title>{title}</title>
      <link rel="canonical" href={view.url + page.path} />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={title} />
      <meta property="og:url" content={view.url + page.path} />
      {page.description && (
        <>
          <meta name="description" content={page.description} />
          <meta property="og:description" content={page.description} />
        </>
      )}
      {shareImage && (
        <>
          <meta property="og:image" content={shareImage.shareUrl} />
          <meta name="twitter:card" content="summary_large_image" />
        </>
      )}
    </>
  );
}

function PageBlocks({ view, page, submission }: PageProps) {
  const firstType = page.blocks[0]?.type;
  return (
    <>
      {firstType !== 'hero' && firstType !== 'heading' && (
        <h1 className="heading">{getPageTitle(page)}</h1>
      )}
      {page.blocks.map((block, index) => (
        <SiteBlockHtml
          key={index}
          view={view}
          block={block}
          index={index}
          submission={submission?.blockIndex === index ? submission : undefined}
        />
      ))}
    </>
  );
}

function NotFoundSection({ view }: { view: SiteView }) {
  return (
    <section className="hero">
      <div className="hero-text">
        <h1>Page not found</h1>
        <p>It may have moved, or the link may have a typo.</p>
        <a className="button" href={resolveLink(view, '/')}>
          Go to the home page
        </a>
      </div>
    </section>
  );
}

export function SiteDocument({
  view,
  page,
  submission,
}: Omit<PageProps, 'page'> & { page: SitePage | undefined }) {
  const { name, theme, pages } = view;
  const logo = view.images.get(theme.logoFileId ?? '');
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {page ? (
          <PageMetadata view={view} page={page} />
        ) : (
          <title>{`Page not found · ${name}`}</title>
        )}
        <link rel="icon" href={logo?.iconPath ?? '/assets/sprig.svg'} />
        <style>{view.stylesheet}</style>
      </head>
      <body>
        <a className="skip-link" href="#content">
          Skip to content
        </a>
        <header>
          <a className="brand" href={resolveLink(view, '/')}>
            {logo && <img {...logo.attributes} sizes="160px" alt="" />}
            {name}
          </a>
          {pages.length > 1 && (
            <nav aria-label="Pages">
              {pages.map(menuPage => (
                <a
                  key={menuPage.path}
                  href={resolveLink(view, menuPage.path)}
                  aria-current={menuPage === page ? 'page' : undefined}
                >
                  {getPageTitle(menuPage)}
                </a>
              ))}
            </nav>
          )}
        </header>
        <main id="content">
          {page ? (
            <PageBlocks view={view} page={page} submission={submission} />
          ) : (
            <NotFoundSection view={view} />
          )}
        </main>
        <footer>
          <p className="brand">{name}</p>
          {theme.footerText && <p>{theme.footerText}</p>}
        </footer>
      </body>
    </html>
  );
}
