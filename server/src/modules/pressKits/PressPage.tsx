import { joinDetails, MEGABYTE } from '@worksprig/core/common';
import { PageShell } from '../../platform/pages/PageShell';
import { RichTextHtml } from '../sites';
import type { PressAsset } from './pressAssets';
import type { PressKitRow } from './tables';

interface PressPageProps {
  kit: PressKitRow;
  businessName: string;
  assets: PressAsset[];
}

function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / 1024)} kB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

function AssetSection({
  slug,
  kind,
  assets,
}: {
  slug: string;
  kind: PressAsset['kind'];
  assets: PressAsset[];
}) {
  const sectionAssets = assets.filter(asset => asset.kind === kind);
  return (
    sectionAssets.length > 0 && (
      <section className="press-section">
        <h2>{kind}s</h2>
        <ul className={`press-assets ${kind.toLowerCase()}`}>
          {sectionAssets.map(({ label, fileName, thumbnailUrl, file }) => (
            <li key={fileName}>
              <img
                src={thumbnailUrl}
                alt={label}
                width={file.width!}
                height={file.height!}
                loading="lazy"
              />
              <div>
                <span>
                  {joinDetails(
                    `${file.width} × ${file.height}`,
                    formatFileSize(file.size),
                  )}
                </span>
                <a
                  href={`/press/${slug}/files/${fileName}`}
                  aria-label={`Download ${label.toLowerCase()}`}
                >
                  Download
                </a>
              </div>
            </li>
          ))}
        </ul>
      </section>
    )
  );
}

function PressDetails({ kit }: { kit: PressKitRow }) {
  const { contactName, contactEmail, contactPhone, links } = kit;
  return (
    <div className="press-details">
      {(contactName || contactEmail || contactPhone) && (
        <section>
          <h2>Press contact</h2>
          {contactName && <strong>{contactName}</strong>}
          {contactEmail && (
            <a href={`mailto:${contactEmail}`}>{contactEmail}</a>
          )}
          {contactPhone && (
            <a href={`tel:${contactPhone.replace(/[^\d+]/g, '')}`}>
              {contactPhone}
            </a>
          )}
        </section>
      )}
      {links.length > 0 && (
        <section>
          <h2>Links</h2>
          {links.map((url, index) => (
            <a key={index} href={url}>
              {url.replace(/^(https?:\/\/(www\.)?|mailto:|tel:)|\/$/gi, '')}
            </a>
          ))}
        </section>
      )}
    </div>
  );
}

export function PressPage({ kit, businessName, assets }: PressPageProps) {
  return (
    <PageShell
      title={kit.title}
      businessName={businessName}
      description={`Background, logos and images from ${businessName}, for the press.`}
      stylesheets={['press.css']}
      isWide
      isIndexable
    >
      <div className="card press-intro">
        <div>
          <p className="press-eyebrow">Press kit</p>
          <h1 dir="auto">{kit.title}</h1>
          <RichTextHtml source={kit.bio} />
          {assets.length > 0 && (
            <a className="button" href={`/press/${kit.slug}/assets.zip`}>
              Download all (ZIP,{' '}
              {formatFileSize(
                assets.reduce((total, { file }) => total + file.size, 0),
              )}
              )
            </a>
          )}
        </div>
        <PressDetails kit={kit} />
      </div>
      <AssetSection slug={kit.slug} kind="Logo" assets={assets} />
      <AssetSection slug={kit.slug} kind="Image" assets={assets} />
    </PageShell>
  );
}
