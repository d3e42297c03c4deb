import {
  createContactImport,
  downloadSkippedRows,
  getContactImport,
  startContactImport,
} from '@worksprig/core/contactImports';
import { listContacts } from '@worksprig/core/contacts';
import { parse } from 'csv-parse/sync';

export const SOURCE_FILL = { consentSource: 'Old list' };
export const OPTED_IN_FILL = { ...SOURCE_FILL, consent: 'opted_in' };

export async function createDraft(owner, content, options = {}) {
  const file = await owner.upload('contacts.csv', content);
  return owner.call(createContactImport, { fileId: file.id, ...options });
}

/** Imports `content` with the suggested mapping, and returns the ended import. */
export async function importFile(
  server,
  owner,
  content,
  { encoding, skipUndecodableRows, ...settings } = {},
) {
  const { id } = await createDraft(owner, content, {
    encoding,
    skipUndecodableRows,
  });
  await owner.call(startContactImport, { id, fill: SOURCE_FILL, ...settings });
  await server.runJobs();
  return owner.call(getContactImport, { id });
}

/** The workspace's contacts, oldest first. */
export async function readContacts(owner) {
  const { items } = await owner.call(listContacts, { limit: 200 });
  return items.toReversed();
}

export async function readSkippedRows(owner, { id }) {
  const { bytes } = await owner.send(downloadSkippedRows, { id });
  return parse(bytes, { bom: true, columns: true });
}

async function createDraftInput(owner) {
  const { id } = await createDraft(owner, 'email\nada@example.com\n');
  return { id };
}

export const operationSamples = {
  contact_imports_create: async owner => ({
    fileId: (await owner.upload('list.csv', 'email\nada@example.com\n')).id,
  }),
  contact_imports_get: createDraftInput,
  contact_imports_preview: createDraftInput,
  contact_imports_delete: createDraftInput,
  contact_imports_skipped_rows: createDraftInput,
  contact_imports_start: async owner => ({
    ...(await createDraftInput(owner)),
    fill: SOURCE_FILL,
  }),
};
