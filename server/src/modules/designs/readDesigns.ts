import { splitSearchWords, type ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/designs';
import type { Slide } from '@worksprig/core/designs';
import { eq, getTableColumns, like, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import {
  buildContainsPattern,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { designs } from './tables';

export function listDesigns(
  context: WorkspaceContext,
  { q = '', kind, ...page }: ParsedInput<typeof operations.listDesigns>,
) {
  const { slides, ...columns } = getTableColumns(designs);
  const query = context.db
    .select({
      ...columns,
      firstSlide: sql<Slide>`${slides} -> 0`,
      slideCount: sql<number>`jsonb_array_length(${slides})`,
    })
    .from(designs)
    .$dynamic();
  return queryPage(query, page, {
    where: matchWorkspace(
      context,
      designs,
      kind && eq(designs.kind, kind),
      ...splitSearchWords(q).map(word =>
        like(designs.searchText, buildContainsPattern(word)),
      ),
    ),
    orderBy: [designs.updatedAt, designs.id],
    direction: 'desc',
    getKey: row => [row.updatedAt, row.id],
  });
}

export async function getDesign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .select()
      .from(designs)
      .where(matchRecord(context, designs, id)),
    'design',
  );
}
