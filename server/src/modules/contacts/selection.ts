import { splitSearchWords } from '@worksprig/core/common';
import type { ContactSelection } from '@worksprig/core/contacts';
import { arrayContains, eq, like, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  buildContainsPattern,
  matchIds,
  matchWorkspace,
} from '../../platform/database/queries';
import {
  buildActivityCondition,
  buildSegmentCondition,
} from './segmentConditions';
import { getSegment } from './segments';
import { contacts } from './tables';

/** Matches the workspace's contacts that meet every criterion of a filter or selection. */
export async function buildSelectionCondition(
  context: WorkspaceContext,
  selection: ContactSelection,
): Promise<SQL> {
  const { q = '', tag, consent, segmentId, eventId, ids } = selection;
  return matchWorkspace(
    context,
    contacts,
    ...splitSearchWords(q).map(word =>
      like(contacts.searchText, buildContainsPattern(word)),
    ),
    tag ? arrayContains(contacts.tags, [tag]) : undefined,
    consent ? eq(contacts.consent, consent) : undefined,
    ids ? matchIds(contacts.id, ids) : undefined,
    eventId ? buildActivityCondition(context, 'event', eventId) : undefined,
    segmentId
      ? buildSegmentCondition(
          context,
          await getSegment(context, { id: segmentId }),
        )
      : undefined,
  );
}
