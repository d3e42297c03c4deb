import * as z from 'zod';
import { PAGE_PATH_PATTERN, siteBlockSchema } from '../blocks';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  idSchema,
  slugSchema,
} from '../common';
import { siteThemeSchema } from './themes';

export const MAX_SITE_PAGE_COUNT = 50;
export const MAX_PAGE_BLOCK_COUNT = 100;

export const pagePathSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(path => `/${path.replace(/^\/|\/$/g, '')}`)
  .max(100)
  .refine(
    path => PAGE_PATH_PATTERN.test(path),
    'Use letters, numbers and hyphens, as in /about-us.',
  );

export const sitePageFieldsSchema = z.object({
  title: defineText(80),
  description: defineText(300),
  shareImageId: idSchema.nullable(),
  blocks: z.array(siteBlockSchema).max(MAX_PAGE_BLOCK_COUNT),
});

export const sitePageSchema = z.object({
  path: pagePathSchema,
  title: sitePageFieldsSchema.shape.title.default(''),
  description: sitePageFieldsSchema.shape.description.default(''),
  shareImageId: sitePageFieldsSchema.shape.shareImageId.default(null),
  blocks: sitePageFieldsSchema.shape.blocks.default([]),
});

export const DUPLICATE_PATH_MESSAGE = 'Another page already has this address.';

const sitePagesSchema = z
  .array(sitePageSchema)
  .max(
    MAX_SITE_PAGE_COUNT,
    `A site can have up to ${MAX_SITE_PAGE_COUNT} pages.`,
  )
  .superRefine((pages, context) => {
    pages.forEach(({ path }, index) => {
      if (pages.findIndex(page => page.path === path) < index) {
        context.addIssue({
          code: 'custom',
          path: [index, 'path'],
          message: DUPLICATE_PATH_MESSAGE,
        });
      }
    });
  });

/** What a draft holds and a version snapshots. */
export const siteContentSchema = z.object({
  name: defineRequiredText(100),
  theme: siteThemeSchema,
  pages: sitePagesSchema,
});

export const siteFieldsSchema = siteContentSchema.extend({ slug: slugSchema });

export const domainNameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(240)
  .regex(
    /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{1,62}$/,
    'Enter a domain like www.example.com, without https://.',
  );

export const siteSchema = z.object({
  id: z.string(),
  ...siteFieldsSchema.shape,
  draftVersion: z.number().int(),
  /** The number of the live version, or 0 while the site is not published. */
  publishedVersion: z.number().int(),
  hasUnpublishedChanges: z.boolean(),
  url: z.string(),
  domain: z
    .object({
      name: z.string(),
      isVerified: z.boolean(),
      records: z.array(
        z.object({
          type: z.enum(['TXT', 'CNAME']),
          name: z.string(),
          value: z.string(),
        }),
      ),
    })
    .nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const siteSummarySchema = siteSchema
  .omit({ theme: true, domain: true })
  .extend({
    pages: z.array(z.object({ path: z.string(), title: z.string() })),
  });

export const siteVersionSchema = z.object({
  id: z.string(),
  /** Null for a backup of a draft that a conflict or a restore replaced. */
  number: z.number().int().nullable(),
  pageCount: z.number().int(),
  createdAt: z.string(),
});

const viewCountSchema = z.object({ views: z.number().int() });

export const siteStatsSchema = z.object({
  days: z.array(viewCountSchema.extend({ date: z.string() })),
  topPages: z.array(viewCountSchema.extend({ path: z.string() })),
  /** `host` is empty for direct visits. */
  referrers: z.array(viewCountSchema.extend({ host: z.string() })),
});

/** The fields that an enquiry form posts. */
export const enquirySchema = z.object({
  name: defineRequiredText(100),
  email: emailSchema,
  message: defineRequiredText(1900),
});

export type Site = z.infer<typeof siteSchema>;
export type SiteContent = z.infer<typeof siteContentSchema>;
export type SiteFields = z.infer<typeof siteFieldsSchema>;
export type SitePage = z.infer<typeof sitePageSchema>;
export type SiteStats = z.infer<typeof siteStatsSchema>;
export type Enquiry = z.infer<typeof enquirySchema>;
