import { BOUNCE_LIMIT, type ContactFilter } from '@worksprig/core/contacts';
import { stringify } from 'csv-stringify/sync';
import type { SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import type { Download } from '../../platform/http/handler';
import { listCustomFieldNames } from './readContacts';
import { buildSelectionCondition } from './selection';
import { contacts, type ContactRow } from './tables';

const BATCH_SIZE = 500;
// Apostrophes before the sign are matched too, so that an import can always remove exactly one.
const FORMULA_PATTERN = /^'*[=+\-@]/;

const PLAIN_TAG_PATTERN = /^[\p{L}\p{N} _-]+$/u;

/** Quotes the tags when one holds punctuation, which an import could read as a separator. */
function formatTags(tags: string[]): string {
  const needsQuotes = tags.some(tag => !PLAIN_TAG_PATTERN.test(tag));
  return needsQuotes
    ? stringify([tags], { quoted: true, eof: false })
    : tags.join(', ');
}

const COLUMNS: Record<string, (contact: ContactRow) => string> = {
  email: contact => contact.email,
  firstName: contact => contact.firstName,
  lastName: contact => contact.lastName,
  phone: contact => contact.phone ?? '',
  tags: contact => formatTags(contact.tags),
  notes: contact => contact.notes,
  consent: contact => contact.consent,
  consentSource: contact => contact.consentSource,
  consentAt: contact => contact.consentAt ?? '',
  bounced: contact => (contact.bounceCount >= BOUNCE_LIMIT ? 'yes' : 'no'),
  createdAt: contact => contact.createdAt,
};

/** The header of an export starts with these. Custom fields follow. */
export const EXPORT_COLUMN_NAMES = Object.keys(COLUMNS);

function escapeFormula(cell: string): string {
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

function formatRows(rows: string[][], options?: { bom: boolean }): string {
  return stringify(rows, {
    ...options,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { string: escapeFormula },
  });
}

/** Reads one batch for each chunk that the client takes, and holds no connection in between. */
async function* generateCsv(
  context: WorkspaceContext,
  condition: SQL,
  fieldNames: string[],
): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only after a byte-order mark.
  yield formatRows([[...EXPORT_COLUMN_NAMES, ...fieldNames]], { bom: true });
  let cursor: string | undefined;
  do {
    const page = await queryNewestRows(context.db, contacts, condition, {
      limit: BATCH_SIZE,
      cursor,
    });
    yield formatRows(
      page.items.map(contact => {
        const customFields = new Map(Object.entries(contact.customFields));
        return [
          ...Object.values(COLUMNS).map(getCell => getCell(contact)),
          ...fieldNames.map(name => customFields.get(name) ?? ''),
        ];
      }),
    );
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function exportContacts(
  context: WorkspaceContext,
  filter: ContactFilter,
): Promise<Download> {
  const condition = await buildSelectionCondition(context, filter);
  const fieldNames = await listCustomFieldNames(context, condition);
  return {
    fileName: 'contacts.csv',
    contentType: 'text/csv; charset=utf-8',
    content: generateCsv(context, condition, fieldNames),
  };
}
