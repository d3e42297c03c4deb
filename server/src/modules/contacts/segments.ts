import type { PageInput, ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/contacts';
import { count, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { buildRecordValues } from '../workspaces';
import { IS_MAILABLE } from './consent';
import { buildSegmentCondition } from './segmentConditions';
import { contacts, segments } from './tables';

export function listSegments(context: WorkspaceContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    segments,
    matchWorkspace(context, segments),
    page,
  );
}

export async function getSegment(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .select()
      .from(segments)
      .where(matchRecord(context, segments, id)),
    'segment',
  );
}

export async function createSegment(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.createSegment>,
) {
  return requireRow(
    await context.db
      .insert(segments)
      .values({ ...input, ...buildRecordValues(context) })
      .returning(),
    'segment',
  );
}

export async function updateSegment(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.updateSegment>,
) {
  return requireRow(
    await context.db
      .update(segments)
      .set(input)
      .where(matchRecord(context, segments, input.id))
      .returning(),
    'segment',
  );
}

export async function deleteSegment(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(segments)
      .where(matchRecord(context, segments, id))
      .returning(),
    'segment',
  );
}

export async function countSegment(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.countSegment>,
) {
  const { db } = context;
  const condition = buildSegmentCondition(context, input);
  const counts = await db
    .select({
      total: count(),
      mailable: sql`count(*) filter (where ${IS_MAILABLE})`.mapWith(Number),
    })
    .from(contacts)
    .where(condition);
  const sample = input.sampleSize
    ? await db.select().from(contacts).where(condition).limit(input.sampleSize)
    : undefined;
  return { ...requireRow(counts, 'count'), sample };
}
