import type * as operations from '@worksprig/core/booking';
import type { BookingPageFields } from '@worksprig/core/booking';
import type { PageInput, ParsedInput } from '@worksprig/core/common';
import { and, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import type {
  Context,
  MemberContext,
  WorkspaceContext,
} from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import {
  definePreparedQuery,
  mapSlugConflict,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ProblemError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import {
  getMailingList,
  mailingLists,
  type MailingListRow,
} from '../mailingLists';
import { buildRecordValues, getMember } from '../workspaces';
import {
  bookingPages,
  bookings,
  UNIQUE_SLUG_CONSTRAINT,
  type BookingPageRow,
} from './tables';

const RECORD_NAME = 'booking page';
const IS_NOT_DELETED = isNull(bookingPages.deletedAt);

const mapDuplicateSlug = mapSlugConflict(UNIQUE_SLUG_CONSTRAINT);

const preparePageBySlugQuery = definePreparedQuery(db =>
  db
    .select()
    .from(bookingPages)
    .where(and(eq(bookingPages.slug, sql.placeholder('slug')), IS_NOT_DELETED))
    .prepare('booking_page_by_slug'),
);

export function buildBookingPageUrl(
  { settings }: Context,
  page: Pick<BookingPageRow, 'slug'>,
): string {
  return `${settings.PUBLIC_URL}/book/${page.slug}`;
}

function selectPages(context: WorkspaceContext) {
  const { db, clock } = context;
  return db
    .select({
      ...getTableColumns(bookingPages),
      mailingListId: mailingLists.id,
      upcomingCount: db.$count(
        bookings,
        matchWorkspace(
          context,
          bookings,
          eq(bookings.pageId, bookingPages.id),
          eq(bookings.status, 'confirmed'),
          gt(bookings.end, getInstant(clock)),
        ),
      ),
    })
    .from(bookingPages)
    .leftJoin(
      mailingLists,
      matchWorkspace(
        context,
        mailingLists,
        eq(mailingLists.id, bookingPages.mailingListId),
      ),
    )
    .$dynamic();
}

export async function listBookingPages(
  context: WorkspaceContext,
  input: PageInput,
) {
  const { items, nextCursor } = await queryPage(selectPages(context), input, {
    where: matchWorkspace(context, bookingPages, IS_NOT_DELETED),
    orderBy: [bookingPages.createdAt, bookingPages.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
  return {
    items: items.map(page => ({
      ...page,
      url: buildBookingPageUrl(context, page),
    })),
    nextCursor,
  };
}

export async function getBookingPage(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const rows = await selectPages(context).where(
    and(matchRecord(context, bookingPages, id), IS_NOT_DELETED),
  );
  const page = requireRow(rows, RECORD_NAME);
  return { ...page, url: buildBookingPageUrl(context, page) };
}

export function assertPageActive(page: BookingPageRow): void {
  if (!page.active) {
    throw new ProblemError(
      404,
      'not_found',
      'This page isn’t taking bookings at the moment.',
    );
  }
}

export async function getPublicPage(
  { db }: Context,
  slug: string,
): Promise<BookingPageRow> {
  const page = requireRow(
    await preparePageBySlugQuery(db).execute({ slug: slug.toLowerCase() }),
    RECORD_NAME,
  );
  assertPageActive(page);
  return page;
}

/** The page's mailing list, if it still exists and takes sign-ups. */
export async function findPageMailingList(
  context: WorkspaceContext,
  { mailingListId }: BookingPageRow,
): Promise<MailingListRow | undefined> {
  if (!mailingListId) {
    return undefined;
  }
  const [list] = await context.db
    .select()
    .from(mailingLists)
    .where(matchRecord(context, mailingLists, mailingListId));
  return list?.active ? list : undefined;
}

async function assertReferencesExist(
  context: WorkspaceContext,
  { hostId, mailingListId }: Partial<BookingPageFields>,
): Promise<void> {
  if (hostId) {
    await getMember(context, hostId);
  }
  if (mailingListId) {
    await getMailingList(context, { id: mailingListId });
  }
}

export async function createBookingPage(
  context: MemberContext,
  input: ParsedInput<typeof operations.createBookingPage>,
) {
  const { db, actor, workspace } = context;
  await assertReferencesExist(context, input);
  const rows = await db
    .insert(bookingPages)
    .values({
      ...input,
      ...buildRecordValues(context),
      hostId: input.hostId ?? actor.userId,
      timeZone: input.timeZone ?? workspace.timeZone,
    })
    .returning()
    .catch(mapDuplicateSlug);
  return getBookingPage(context, requireRow(rows, RECORD_NAME));
}

export async function updateBookingPage(
  context: WorkspaceContext,
  changes: ParsedInput<typeof operations.updateBookingPage>,
) {
  await assertReferencesExist(context, changes);
  await context.db
    .update(bookingPages)
    .set(changes)
    .where(and(matchRecord(context, bookingPages, changes.id), IS_NOT_DELETED))
    .catch(mapDuplicateSlug);
  return getBookingPage(context, changes);
}

export async function deleteBookingPage(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .update(bookingPages)
    .set({ active: false, deletedAt: getInstant(context.clock) })
    .where(and(matchRecord(context, bookingPages, id), IS_NOT_DELETED))
    .returning();
  return requireRow(rows, RECORD_NAME);
}

export async function reassignHostedPages(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .update(bookingPages)
    .set({ hostId: context.workspace.ownerId })
    .where(
      matchWorkspace(context, bookingPages, eq(bookingPages.hostId, userId)),
    );
}
