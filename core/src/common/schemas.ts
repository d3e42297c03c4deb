import * as z from 'zod';
import { LIMITS } from './limits';

const LINK_PATTERN =
  /^(https?:\/\/[^\s/?#]+\S*|mailto:\S+@\S+|tel:\+?[\d ().-]+)$/i;
// Excludes every character that would need quoting in an SMTP envelope or header.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\p{N}]([\p{L}\p{N}-]*[\p{L}\p{N}])?\.)+\p{L}[\p{L}\p{N}-]+$/u;
const MAX_EMAIL_LENGTH = 254;
const SUPPORTED_YEAR_PATTERN = /^(19|2[01])/;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

export function isAllowedLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

function isTimeZone(timeZone: string): boolean {
  try {
    // The letter test rejects offsets such as +01:00, which PostgreSQL reads with the opposite sign.
    return /^[a-z]/i.test(
      Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export const idSchema = z.guid('Choose one from the list.').toLowerCase();

/** An ISO 8601 instant with any offset, normalised to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Choose a date and time.' })
  .refine(
    value => SUPPORTED_YEAR_PATTERN.test(value),
    'Choose a year from 1900 to 2199.',
  )
  .overwrite(value => new Date(value).toISOString());

export const dateSchema = z.iso
  .date({ abort: true, error: 'Choose a date.' })
  .refine(
    value => SUPPORTED_YEAR_PATTERN.test(value),
    'Choose a year from 1900 to 2199.',
  );

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .refine(isEmailAddress, 'Enter an email address like name@example.com.');

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Choose a time zone, such as Europe/London.');

export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(60)
  .regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'Use letters, numbers and single hyphens.',
  );

export const linkSchema = z
  .string()
  .trim()
  .max(2000)
  .refine(
    isAllowedLink,
    'Enter a link that starts with https://, http://, mailto: or tel:.',
  );

export function defineRequiredText(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

export function defineText(maxLength: number) {
  return z.string().trim().max(maxLength);
}

export const emptySchema = z.object({});
export const idObjectSchema = z.object({ id: idSchema });

/** The output of an operation that sets `responseMediaType`. */
export const downloadSchema = z.unknown();

export const pageInputSchema = z.object({
  limit: z.number().int().min(1).max(LIMITS.pageSize).default(50),
  cursor: z.string().max(500).optional(),
});

export type PageInput = z.output<typeof pageInputSchema>;

export interface ResultPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function definePage<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
