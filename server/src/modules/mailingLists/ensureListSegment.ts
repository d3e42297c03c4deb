import type { SegmentRule } from '@worksprig/core/contacts';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { segments } from '../contacts';
import { buildRecordValues } from '../workspaces';
import { getMailingList } from './mailingLists';

/** A campaign goes to a segment, so writing to a list needs one for the list's tag. */
export async function ensureListSegment(
  context: WorkspaceContext,
  input: { id: string },
) {
  const { name, tag } = await getMailingList(context, input);
  const rules: SegmentRule[] = [{ field: 'tag', op: 'has', value: tag }];
  const [existingSegment] = await context.db
    .select()
    .from(segments)
    .where(matchWorkspace(context, segments, eq(segments.rules, rules)))
    .limit(1);
  return (
    existingSegment ??
    requireRow(
      await context.db
        .insert(segments)
        .values({ ...buildRecordValues(context), name, match: 'all', rules })
        .returning(),
      'segment',
    )
  );
}
