import type { SiteBlock, SiteBlockOfType } from '@worksprig/core/blocks';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { RichTextHtml } from './RichTextHtml';
import { EnquiryForm, MailingListForm } from './SiteForms';
import { getLinkProps, type FormSubmission, type SiteView } from './siteView';

const FULL_WIDTH_SIZES = '(min-width: 1180px) 1120px, 100vw';
const GALLERY_SIZES = '(min-width: 1180px) 560px, 50vw';

interface BlockProps<Block = SiteBlock> {
  view: SiteView;
  block: Block;
  index: number;
  submission?: FormSubmission;
}

interface SiteImageProps {
  view: SiteView;
  image: { fileId: string | null; alt: string };
  sizes?: string;
  isLazy: boolean;
}

function SiteImage({
  view,
  image,
  sizes = FULL_WIDTH_SIZES,
  isLazy,
}: SiteImageProps) {
  const sources = view.images.get(image.fileId ?? '');
  return (
    sources && (
      <img
        {...sources.attributes}
        className={
          sources.attributes.height >= sources.attributes.width
            ? 'portrait'
            : undefined
        }
        sizes={sizes}
        alt={image.alt}
        loading={isLazy ? 'lazy' : undefined}
      />
    )
  );
}

function HeroSection({
  view,
  block,
  index,
}: BlockProps<SiteBlockOfType<'hero'>>) {
  const Heading = index === 0 ? 'h1' : 'h2';
  return (
    <section className={block.fileId ? 'hero with-image' : 'hero'}>
      <div className="hero-text">
        <Heading dir="auto">{block.heading}</Heading>
        {block.text && <p dir="auto">{block.text}</p>}
        {block.label && (
          <a className="button" {...getLinkProps(view, block.url)}>
            {block.label}
          </a>
        )}
      </div>
      <SiteImage view={view} image={block} isLazy={index > 0} />
    </section>
  );
}

function BookingSection({
  view,
  block,
}: BlockProps<SiteBlockOfType<'booking'>>) {
  const page = view.bookingPages.find(({ id }) => id === block.bookingPageId);
  return (
    page && (
      <section className="panel booking">
        <div>
          <p className="eyebrow">
            {joinDetails(
              formatCount(page.durationMin, 'minute'),
              'Book online',
            )}
          </p>
          <h2>{page.title}</h2>
          {page.description && <p>{page.description}</p>}
        </div>
        <a className="button" {...getLinkProps(view, page.url)}>
          Choose a time
        </a>
      </section>
    )
  );
}

export function SiteBlockHtml({ block, ...props }: BlockProps) {
  const { view, index } = props;
  const linkTarget = view.isPreview ? '_blank' : undefined;
  switch (block.type) {
    case 'hero':
      return <HeroSection {...props} block={block} />;
    case 'heading': {
      const Heading = index === 0 ? 'h1' : 'h2';
      return (
        <Heading className="heading" dir="auto">
          {block.text}
        </Heading>
      );
    }
    case 'text':
      return (
        <div className="text">
          <RichTextHtml source={block.text} linkTarget={linkTarget} />
        </div>
      );
    case 'image': {
      const image = <SiteImage view={view} image={block} isLazy={index > 1} />;
      return (
        <figure>
          {block.url ? (
            <a
              {...getLinkProps(view, block.url)}
              aria-label={block.alt || block.url}
            >
              {image}
            </a>
          ) : (
            image
          )}
        </figure>
      );
    }
    case 'button':
      return (
        <p className="action">
          <a className="button" {...getLinkProps(view, block.url)}>
            {block.label}
          </a>
        </p>
      );
    case 'cards':
      return (
        <ul className="cards">
          {block.cards.map((card, cardIndex) => (
            <li key={cardIndex}>
              <h3 dir="auto">{card.title}</h3>
              <RichTextHtml source={card.text} linkTarget={linkTarget} />
            </li>
          ))}
        </ul>
      );
    case 'gallery':
      return (
        <div className="gallery">
          {block.images.map((image, imageIndex) => (
            <SiteImage
              key={imageIndex}
              view={view}
              image={image}
              sizes={GALLERY_SIZES}
              isLazy
            />
          ))}
        </div>
      );
    case 'booking':
      return <BookingSection {...props} block={block} />;
    case 'mailingList':
      return <MailingListForm {...props} block={block} />;
    case 'enquiry':
      return <EnquiryForm {...props} block={block} />;
    case 'divider':
      return <hr />;
  }
}
