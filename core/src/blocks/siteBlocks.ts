import * as z from 'zod';
import {
  defineText,
  idSchema,
  isAllowedLink,
  type FieldErrors,
} from '../common';
import {
  buttonBlockSchema,
  dividerBlockSchema,
  findMissingBlockFields,
  headingBlockSchema,
  imageBlockSchema,
  textBlockSchema,
} from './schemas';

export const MAX_GALLERY_IMAGE_COUNT = 24;
export const MAX_CARD_COUNT = 12;
export const PAGE_PATH_PATTERN = /^\/([a-z0-9]+([/_-][a-z0-9]+)*)?$/;

const siteLinkSchema = defineText(2000)
  .refine(
    url => url === '' || PAGE_PATH_PATTERN.test(url) || isAllowedLink(url),
    'Choose a page, or enter a link that starts with https://, http://, mailto: or tel:.',
  )
  .describe('A page path such as /contact, or a full link');

export const siteBlockSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hero'),
    heading: z.string().max(150),
    text: z.string().max(500).default(''),
    fileId: idSchema.nullable().default(null),
    alt: z.string().max(300).default(''),
    label: z.string().max(100).default('').describe('The button’s label'),
    url: siteLinkSchema.default(''),
  }),
  headingBlockSchema,
  textBlockSchema,
  imageBlockSchema.extend({ url: siteLinkSchema.optional() }),
  buttonBlockSchema.extend({ url: siteLinkSchema }),
  z.object({
    type: z.literal('cards'),
    cards: z
      .array(
        z.object({
          title: z.string().max(100),
          text: z.string().max(1000).default(''),
        }),
      )
      .max(MAX_CARD_COUNT),
  }),
  z.object({
    type: z.literal('gallery'),
    images: z
      .array(
        z.object({ fileId: idSchema, alt: z.string().max(300).default('') }),
      )
      .max(MAX_GALLERY_IMAGE_COUNT),
  }),
  z.object({ type: z.literal('booking'), bookingPageId: idSchema.nullable() }),
  z.object({
    type: z.literal('mailingList'),
    mailingListId: idSchema.nullable(),
  }),
  z.object({
    type: z.literal('enquiry'),
    heading: z.string().max(150).default(''),
    text: z.string().max(500).default(''),
  }),
  dividerBlockSchema,
]);

export type SiteBlock = z.infer<typeof siteBlockSchema>;
export type SiteBlockOfType<Type extends SiteBlock['type']> = Extract<
  SiteBlock,
  { type: Type }
>;

export function listSiteBlockFileIds(block: SiteBlock): string[] {
  if (block.type === 'gallery') {
    return block.images.map(image => image.fileId);
  }
  return 'fileId' in block && block.fileId ? [block.fileId] : [];
}

/** Messages for the empty fields that `block` cannot be published without, by field path. */
export function findMissingSiteBlockFields(block: SiteBlock): FieldErrors {
  switch (block.type) {
    case 'hero':
      return {
        ...(!block.heading.trim() && { heading: 'Give the hero a headline.' }),
        ...((block.label || block.url) &&
          findMissingBlockFields({ ...block, type: 'button' })),
      };
    case 'cards': {
      const index = block.cards.findIndex(card => !card.title.trim());
      return index < 0
        ? {}
        : { [`cards.${index}.title`]: 'Give each card a title.' };
    }
    case 'gallery':
      return block.images.length > 0
        ? {}
        : { images: 'Add an image to the gallery, or remove its block.' };
    case 'booking':
      return block.bookingPageId
        ? {}
        : { bookingPageId: 'Choose a booking page, or remove its block.' };
    case 'mailingList':
      return block.mailingListId
        ? {}
        : { mailingListId: 'Choose a mailing list, or remove its block.' };
    case 'enquiry':
      return {};
    default:
      return findMissingBlockFields(block);
  }
}
