import type { ReactNode } from 'react';

const PRODUCT_NAME = 'Worksprig';

interface PageShellProps {
  title: string;
  /** The business that the guest is dealing with. */
  businessName?: string;
  description?: string;
  /** File names in `server/assets`, loaded after the shared `pages.css`. */
  stylesheets?: string[];
  /** The name, without extension, of a file in `server/pageScripts`. */
  script?: string;
  isWide?: boolean;
  isIndexable?: boolean;
  children: ReactNode;
}

export function PageShell({
  title,
  businessName = PRODUCT_NAME,
  description,
  stylesheets = [],
  script,
  isWide,
  isIndexable,
  children,
}: PageShellProps) {
  const [initial] = businessName;
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${businessName}`}</title>
        {description && <meta name="description" content={description} />}
        {!isIndexable && <meta name="robots" content="noindex" />}
        <link rel="icon" href="/assets/sprig.svg" />
        {['pages.css', ...stylesheets].map(name => (
          <link key={name} rel="stylesheet" href={`/assets/${name}`} />
        ))}
        {script && (
          <script type="module" src={`/assets/scripts/${script}.js`} />
        )}
      </head>
      <body className={isWide ? 'wide' : undefined}>
        <header className="business">
          {businessName === PRODUCT_NAME ? (
            <img src="/assets/sprig.svg" alt="" width="40" height="40" />
          ) : (
            <span className="initial" aria-hidden="true">
              {initial?.toUpperCase()}
            </span>
          )}
          {businessName}
        </header>
        <main>{children}</main>
        <footer className="credit">
          <img src="/assets/sprig.svg" alt="" width="16" height="16" />
          Powered by Worksprig
        </footer>
      </body>
    </html>
  );
}
