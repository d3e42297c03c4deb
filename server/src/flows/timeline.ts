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
    const entriesBySource = await Promise.all(
      context.bindings.modules.map(
        ({ listTimeline }) => listTimeline?.(context, contact) ?? [],
      ),
    );
    const entries = entriesBySource
      .flat()
      .filter(entry => !cursorKey || isBefore(getEntryKey(entry), cursorKey))
      .sort((first, second) =>
        isBefore(getEntryKey(first), getEntryKey(second)) ? 1 : -1,
      );
    return buildPage(entries, limit, getEntryKey);
  },
);
