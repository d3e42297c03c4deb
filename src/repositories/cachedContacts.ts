import type { OperationInput, ResultPage } from '@worksprig/core/common';
import {
  getContact,
  listContacts,
  type Contact,
} from '@worksprig/core/contacts';
import { CONTINUATION_SUFFIX, type ResponseCache } from './responseCache';
import { KEY_SEPARATOR } from './storage';

type ListInput = OperationInput<typeof listContacts>;

export interface CachedContacts {
  /** Newest first, as the server lists them. */
  contacts: Contact[];
  contactIdsBySegmentId: Map<string, Set<string>>;
}

interface KeyRange {
  lowestKey: string;
  highestKey: string;
}

/** The contacts of one cached response. */
interface Snapshot {
  writtenAt: number;
  contacts: Contact[];
  segmentId?: string;
  /** The sort keys between which the workspace had no other contact. */
  completeRange?: KeyRange;
}

const MAX_SORT_KEY = '\uffff';

function getSortKey(contact: Contact): string {
  return contact.createdAt + contact.id;
}

function getCompleteRange(
  { q, tag, consent, segmentId, cursor }: ListInput,
  { items, nextCursor }: ResultPage<Contact>,
): KeyRange | undefined {
  const [newest, oldest] = [items[0], items.at(-1)];
  if (q || tag || consent || segmentId || (cursor && !newest)) {
    return undefined;
  }
  return {
    highestKey: cursor && newest ? getSortKey(newest) : MAX_SORT_KEY,
    lowestKey: nextCursor && oldest ? getSortKey(oldest) : '',
  };
}

async function listSnapshots(cache: ResponseCache): Promise<Snapshot[]> {
  const snapshots: Snapshot[] = [];
  for (const entry of await cache.list(listContacts.name)) {
    const page = listContacts.output.safeParse(entry.response).data;
    const input = listContacts.input.safeParse(entry.input).data;
    if (page && input) {
      snapshots.push({
        writtenAt: entry.writtenAt,
        contacts: page.items,
        segmentId: input.segmentId,
        completeRange: getCompleteRange(input, page),
      });
    }
  }
  for (const { writtenAt, response } of await cache.list(getContact.name)) {
    const contact = getContact.output.safeParse(response).data;
    if (contact) {
      snapshots.push({ writtenAt, contacts: [contact] });
    }
  }
  return snapshots.sort((first, second) => second.writtenAt - first.writtenAt);
}

/**
 * The latest cached copy of every contact, whichever list or detail it came from. A contact
 * that a more recent page omits was deleted. Returns undefined when nothing is cached.
 */
export async function readCachedContacts(
  cache: ResponseCache,
): Promise<CachedContacts | undefined> {
  const snapshots = await listSnapshots(cache);
  if (snapshots.length === 0) {
    return undefined;
  }
  const entriesById = new Map<string, { key: string; contact: Contact }>();
  const contactIdsBySegmentId = new Map<string, Set<string>>();
  const newerRanges: KeyRange[] = [];
  for (const { contacts, segmentId, completeRange } of snapshots) {
    for (const contact of contacts) {
      const key = getSortKey(contact);
      const isSuperseded =
        entriesById.has(contact.id) ||
        newerRanges.some(
          range => key >= range.lowestKey && key <= range.highestKey,
        );
      if (!isSuperseded) {
        entriesById.set(contact.id, { key, contact });
      }
    }
    if (segmentId) {
      const contactIds = contactIdsBySegmentId.get(segmentId) ?? new Set();
      contacts.forEach(({ id }) => contactIds.add(id));
      contactIdsBySegmentId.set(segmentId, contactIds);
    }
    if (completeRange) {
      newerRanges.push(completeRange);
    }
  }
  const entries = [...entriesById.values()].sort((first, second) =>
    first.key < second.key ? 1 : -1,
  );
  return {
    contacts: entries.map(entry => entry.contact),
    contactIdsBySegmentId,
  };
}

/** Stored by `pageIndex` rather than by cursor, so that each prefetch replaces the previous one. */
export function writePrefetchedPage(
  cache: ResponseCache,
  pageIndex: number,
  input: ListInput,
  page: ResultPage<Contact>,
): Promise<void> {
  const name = [listContacts.name, pageIndex, CONTINUATION_SUFFIX].join(
    KEY_SEPARATOR,
  );
  return cache.write(name, page, input);
}
