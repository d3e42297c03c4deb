import { sendAgreement } from '@worksprig/core/agreements';
import { bookSlot, listSlots } from '@worksprig/core/booking';
import { getContactName } from '@worksprig/core/contacts';
import { eq, isNotNull, lt, sql } from 'drizzle-orm';
import { requireCurrentSigner } from '../../../server/src/modules/agreements/assertions';
import { completeAgreement } from '../../../server/src/modules/agreements/completion';
import { loadAgreement } from '../../../server/src/modules/agreements/records';
import { recordSignature } from '../../../server/src/modules/agreements/signing';
import { campaignRecipients } from '../../../server/src/modules/campaigns';
import { contacts } from '../../../server/src/modules/contacts';
import { notifications } from '../../../server/src/modules/notifications';
import type { MemberContext } from '../../../server/src/platform/context';
import { matchWorkspace } from '../../../server/src/platform/database/queries';
import { runOperation } from '../../../server/src/platform/http/execute';
import { DAY_MS, getInstant } from '../../../server/src/platform/time/clock';
import { WAIVER } from './agreementDocuments';
import { GUEST_EVIDENCE, prepareDocument } from './agreements';
import { rewindClock, type Demo } from './demoWorkspace';

const BOOKING_PAGE_SLUG = 'riverside-intro';
const WAIVER_ANSWERS = ['Alex Carter', '+44 7700 900789', true];
const UNREAD_NOTIFICATION_AGE_MS = 2 * DAY_MS;

/** Each contact's latest click, newest first. */
async function listClickers(owner: MemberContext) {
  const { clickedAt, contactId } = campaignRecipients;
  const rows = await owner.db
    .select({ clickedAt, contact: contacts })
    .from(campaignRecipients)
    .innerJoin(contacts, eq(contacts.id, contactId))
    .where(matchWorkspace(owner, campaignRecipients, isNotNull(clickedAt)))
    .orderBy(clickedAt, contacts.email);
  const clickersByEmail = new Map(
    rows.map(row => [
      row.contact.email,
      {
        identity: {
          name: getContactName(row.contact),
          email: row.contact.email,
        },
        ageInDays:
          (owner.clock.now() - Date.parse(row.clickedAt ?? '')) / DAY_MS,
      },
    ]),
  );
  return [...clickersByEmail.values()].sort(
    (first, second) => first.ageInDays - second.ageInDays,
  );
}

async function signWaiver(context: MemberContext, id: string): Promise<void> {
  const { fields } = await runOperation(context, sendAgreement, { id });
  const agreement = await loadAgreement(context, id);
  const signer = requireCurrentSigner(context, agreement);
  await recordSignature(
    { context, agreement, signer, evidence: GUEST_EVIDENCE },
    {
      consent: true,
      signature: { text: signer.name },
      values: Object.fromEntries(
        WAIVER_ANSWERS.map((answer, index) => [fields[index]?.id, answer]),
      ),
    },
  );
  await completeAgreement(context, id);
}

/** Half of the people who clicked go on to book, and half of those to sign. */
async function seedConversions(owner: MemberContext): Promise<void> {
  const draftWaiver = await prepareDocument(
    owner,
    WAIVER,
    'Please sign this before your first class.',
  );
  const bookers = (await listClickers(owner)).filter(
    (_, index) => index % 2 === 0,
  );
  for (const [index, { identity, ageInDays }] of bookers.entries()) {
    const bookingAgeInDays = ageInDays * (0.98 - 0.06 * (index % 5));
    const context = rewindClock(owner, bookingAgeInDays);
    const slug = BOOKING_PAGE_SLUG;
    const { slots } = await runOperation(context, listSlots, { slug });
    await runOperation(context, bookSlot, {
      ...identity,
      slug,
      start: slots[0]?.start ?? '',
      answers: ['Which class to start with.'],
    });
    if (index % 2 === 0) {
      const signingAgeInDays = bookingAgeInDays * 0.85;
      const { id } = await draftWaiver(signingAgeInDays, identity);
      await signWaiver(rewindClock(owner, signingAgeInDays), id);
    }
  }
}

/** Adds past bookings and signatures, without their mail or unread notifications. */
export async function seedAnalytics({ owner }: Demo): Promise<void> {
  const { db, clock } = owner;
  const { rows } = await db.execute(
    sql`select coalesce(max(id), 0) as id from graphile_worker.jobs`,
  );
  await seedConversions(owner);
  await db.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where id > ${rows[0]?.id}))`);
  await db
    .update(notifications)
    .set({ readAt: getInstant(clock) })
    .where(
      matchWorkspace(
        owner,
        notifications,
        lt(
          notifications.createdAt,
          getInstant(clock, -UNREAD_NOTIFICATION_AGE_MS),
        ),
      ),
    );
}
