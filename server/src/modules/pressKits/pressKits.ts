import type { PageInput, ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/pressKits';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  mapSlugConflict,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { getImages, setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import { pressKits, UNIQUE_SLUG_CONSTRAINT, type PressKitRow } from './tables';

const mapDuplicateSlug = mapSlugConflict(UNIQUE_SLUG_CONSTRAINT);

function serializePressKit(
  { settings }: WorkspaceContext,
  kit: PressKitRow,
): operations.PressKit {
  return { ...kit, url: `${settings.PUBLIC_URL}/press/${kit.slug}` };
}

async function referenceImages(
  context: WorkspaceContext,
  kit: PressKitRow,
): Promise<void> {
  const fileIds = [...kit.logos, ...kit.assets];
  await getImages(context, fileIds);
  await setFileReferences(context, { type: 'pressKit', id: kit.id }, fileIds, {
    isPublic: kit.isPublic,
  });
}

export async function listPressKits(
  context: WorkspaceContext,
  page: PageInput,
) {
  const { items, nextCursor } = await queryNewestRows(
    context.db,
    pressKits,
    matchWorkspace(context, pressKits),
    page,
  );
  return {
    items: items.map(kit => serializePressKit(context, kit)),
    nextCursor,
  };
}

export async function getPressKit(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .select()
    .from(pressKits)
    .where(matchRecord(context, pressKits, id));
  return serializePressKit(context, requireRow(rows, 'press kit'));
}

export async function createPressKit(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.createPressKit>,
) {
  const rows = await context.db
    .insert(pressKits)
    .values({ ...input, ...buildRecordValues(context) })
    .returning()
    .catch(mapDuplicateSlug);
  const kit = requireRow(rows, 'press kit');
  await referenceImages(context, kit);
  return serializePressKit(context, kit);
}

export async function updatePressKit(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.updatePressKit>,
) {
  const rows = await context.db
    .update(pressKits)
    .set(input)
    .where(matchRecord(context, pressKits, input.id))
    .returning()
    .catch(mapDuplicateSlug);
  const kit = requireRow(rows, 'press kit');
  await referenceImages(context, kit);
  return serializePressKit(context, kit);
}

export async function deletePressKit(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .delete(pressKits)
    .where(matchRecord(context, pressKits, id))
    .returning();
  const kit = requireRow(rows, 'press kit');
  await setFileReferences(context, { type: 'pressKit', id }, []);
  return kit;
}
