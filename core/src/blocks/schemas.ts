import * as z from 'zod';
import {
  defineText,
  idSchema,
  isAllowedLink,
  type FieldErrors,
} from '../common';

// Drafts are saved while they are typed, so these schemas accept empty fields.
// `findMissingBlockFields` reports them before a send or a publish.

export const draftLinkSchema = defineText(2000).refine(
  url => url === '' || isAllowedLink(url),
  'Enter a link that starts with https://, http://, mailto: or tel:.',
);

export const headingBlockSchema = z.object({
  type: z.literal('heading'),
  text: z.string().max(300),
});

export const textBlockSchema = z.object({
  type: z.literal('text'),
  text: z
    .string()
    .max(20_000)
    .describe(
      'Supports **bold**, _italic_, [label](url), "- " and "1. " lists',
    ),
});

export const imageBlockSchema = z.object({
  type: z.literal('image'),
  fileId: idSchema.nullable(),
  alt: z.string().max(300).default(''),
  url: draftLinkSchema.optional(),
});

export const buttonBlockSchema = z.object({
  type: z.literal('button'),
  label: z.string().max(100),
  url: draftLinkSchema,
});

export const dividerBlockSchema = z.object({ type: z.literal('divider') });

/** The blocks that campaigns and sites share. Extend the union through its `options`. */
export const contentBlockSchema = z.discriminatedUnion('type', [
  headingBlockSchema,
  textBlockSchema,
  imageBlockSchema,
  buttonBlockSchema,
  dividerBlockSchema,
]);

export type ContentBlock = z.infer<typeof contentBlockSchema>;

export function listBlockFileIds(blocks: readonly ContentBlock[]): string[] {
  return blocks.flatMap(block =>
    block.type === 'image' && block.fileId ? [block.fileId] : [],
  );
}

/** Messages for the empty fields that `block` cannot be shown without, by field name. */
export function findMissingBlockFields(block: ContentBlock): FieldErrors {
  switch (block.type) {
    case 'heading':
    case 'text':
      return block.text.trim()
        ? {}
        : { text: `Write the ${block.type}, or remove its block.` };
    case 'image':
      return block.fileId
        ? {}
        : { fileId: 'Choose an image, or remove its block.' };
    case 'button':
      return {
        ...(!block.label.trim() && { label: 'Give the button a label.' }),
        ...(!block.url && { url: 'Give the button a link.' }),
      };
    case 'divider':
      return {};
  }
}
