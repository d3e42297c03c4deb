import * as z from 'zod';
import { defineRequiredText, defineText } from '../../common';
import { MAX_TITLE_LENGTH } from '../designSchemas';

export const TEMPLATE_NAMES = [
  'announcement',
  'sale',
  'review',
  'poster',
  'price_list',
  'invitation',
  'hiring',
  'pitch',
] as const;

export const templateTextSchema = z.object({
  headline: defineRequiredText(MAX_TITLE_LENGTH),
  subheading: defineText(120).default(''),
  details: defineText(300).default(''),
  footer: defineText(120).default(''),
  sections: z
    .array(
      z.object({
        heading: defineRequiredText(120),
        body: defineText(500).default(''),
      }),
    )
    .max(12)
    .default([])
    .describe('The slides of a pitch, or the items and prices of a price_list'),
});

export type TemplateName = (typeof TEMPLATE_NAMES)[number];
export type TemplateText = z.output<typeof templateTextSchema>;
