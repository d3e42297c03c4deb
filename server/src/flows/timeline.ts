import {
  listContactTimeline,
  type TimelineEntry,
} from '@worksprig/core/contacts';
import { getContact } from '../modules/contacts';
import {
  buildPage,
  decodeCursor,
  type CursorKey,
} from '../platform/database/paging';
import { defineHandler } from '../platform/http/handler';

function getEntryKey(entry: TimelineEntry): CursorKey {
  return [entry.at, entry.id];
}

function isBefore(first: CursorKey, second: CursorKey): boolean {
  return first.join() < second.join();
}

export const timelineHandler = defineHandler(
  listContactTimeline,
  async (context, { id, limit, cursor }) => {
    const contact = await getContact(context, { id });
    const cursorKey = cursor ? decodeCursor(cursor) : undefined;
    const allEntries: TimelineEntry[] = [];
    // In sequence, because the agent calls this inside a transaction, which is one connection.
    for (const { listTimeline } of context.bindings.modules) {
      allEntries.push(...((await listTimeline?.(context, contact)) ?? []));
    }
    const entries = allEntries
      .filter(entry => !cursorKey || isBefore(getEntryKey(entry), cursorKey))
      .sort((first, second) =>
        isBefore(getEntryKey(first), getEntryKey(second)) ? 1 : -1,
      );
    return buildPage(entries, limit, getEntryKey);
  },
);
