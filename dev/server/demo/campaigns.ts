import { createCampaign, sendCampaign } from '@worksprig/core/campaigns';
import {
  createSegment,
  deleteSegment,
  listSegments,
} from '@worksprig/core/contacts';
import { campaignRecipients } from '../../../server/src/modules/campaigns';
import {
  lockCampaign,
  matchCampaign,
} from '../../../server/src/modules/campaigns/queries';
import {
  recordDeliveryBounce,
  recordFirstEvent,
  recordOpen,
} from '../../../server/src/modules/campaigns/recipientEvents';
import { finishCampaign } from '../../../server/src/modules/campaigns/sending/finishCampaign';
import { recordAccepted } from '../../../server/src/modules/campaigns/sending/recordOutcomes';
import type { RecipientRow } from '../../../server/src/modules/campaigns/tables';
import { recordClick } from '../../../server/src/modules/campaigns/tracking/clicks';
import { unsubscribeAddress } from '../../../server/src/modules/contacts';
import { storeImage } from '../../../server/src/modules/files';
import type { MemberContext } from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import {
  formatInstant,
  getInstant,
  HOUR_MS,
  MINUTE_MS,
} from '../../../server/src/platform/time/clock';
import {
  addDays,
  getLocalDate,
  resolveLocalTime,
} from '../../../server/src/platform/time/zones';
import { drawBanner } from './campaignBanner';
import {
  PAST_NEWSLETTERS,
  RETREAT_CAMPAIGN,
  THANK_YOU_CAMPAIGN,
  TIMETABLE_CAMPAIGN,
  WORKSHOP_CAMPAIGN,
  type DemoCampaign,
} from './campaignContent';
import { rewindClock, type Demo } from './demoWorkspace';

const SEND_MINUTE_OF_DAY = 9 * 60;
// Most people open in the first hours, and a few in the evening or on later days.
const OPEN_DELAY_HOURS = [
  0, 1, 1, 2, 0, 3, 1, 4, 2, 9, 1, 5, 3, 10, 2, 6, 25, 8, 1, 7, 4, 11, 50,
];
const REGULAR_READER_COUNT = 14;
const BOUNCED_INDEX = 9;
const UNSUBSCRIBED_INDEX = 21;

function getSendTimeMs({ clock, workspace }: MemberContext, dayOffset: number) {
  const today = getLocalDate(clock.now(), workspace.timeZone);
  return resolveLocalTime(
    addDays(today, dayOffset),
    SEND_MINUTE_OF_DAY,
    workspace.timeZone,
  );
}

async function createDraft(
  context: MemberContext,
  { segmentName, bannerSkyColor, blocks, ...fields }: DemoCampaign,
) {
  const segments = await runOperation(context, listSegments, {});
  const bodyBlocks = [...blocks];
  if (bannerSkyColor) {
    const { id } = await storeImage(context, {
      name: 'banner.png',
      bytes: await drawBanner(bannerSkyColor),
    });
    bodyBlocks.unshift({ type: 'image', fileId: id, alt: 'Sun over hills' });
  }
  return runOperation(context, createCampaign, {
    ...fields,
    bodyBlocks,
    senderName: 'Maya at Riverside Yoga',
    segmentId: segments.items.find(({ name }) => name === segmentName)?.id,
    sendsToEveryone: !segmentName,
  });
}

async function seedRecipientEvents(
  context: MemberContext,
  { id, campaignId, email }: RecipientRow,
  index: number,
): Promise<void> {
  const key = { campaignId, recipientId: id };
  const delayHours = OPEN_DELAY_HOURS[index % OPEN_DELAY_HOURS.length] ?? 0;
  const delayMs = delayHours * HOUR_MS + (2 + (index % 50)) * MINUTE_MS;
  const later = {
    ...context,
    clock: { now: () => context.clock.now() + delayMs },
  };
  if (index === BOUNCED_INDEX) {
    await recordDeliveryBounce(context, key);
  } else if (index === UNSUBSCRIBED_INDEX) {
    await unsubscribeAddress(later, email, 'Unsubscribe link');
    await recordFirstEvent(later, key, 'unsubscribed');
  } else if (index % 3 === 0 || index < REGULAR_READER_COUNT) {
    await recordOpen(later, key);
  }
  if (index % 8 === 0) {
    const linkIndex = index % 32 === 16 ? 1 : 0;
    await recordClick(
      later,
      { ...key, linkIndex },
      getInstant(later.clock, MINUTE_MS),
    );
  }
}

/** Records a past send without SMTP, so that the development inbox starts empty. */
async function seedSentCampaign(
  owner: MemberContext,
  content: DemoCampaign,
  ageInDays: number,
): Promise<void> {
  const sentAtMs = getSendTimeMs(owner, -ageInDays);
  const context = { ...owner, clock: { now: () => sentAtMs } };
  const { id } = await createDraft(context, content);
  await runOperation(context, sendCampaign, { id });
  const recipients = await context.db
    .select()
    .from(campaignRecipients)
    .where(matchCampaign(context, campaignRecipients, id))
    .orderBy(campaignRecipients.email);
  await recordAccepted(
    context,
    id,
    recipients.map(recipient => recipient.id),
  );
  await finishCampaign(context, await lockCampaign(context, id));
  for (const [index, recipient] of recipients.toReversed().entries()) {
    await seedRecipientEvents(context, recipient, index);
  }
}

/** Sends to the contacts that existed at the time, through a segment that is then deleted. */
async function seedPastNewsletter(
  owner: MemberContext,
  content: DemoCampaign,
  ageInDays: number,
): Promise<void> {
  const sendDate = getLocalDate(
    getSendTimeMs(owner, -ageInDays),
    owner.workspace.timeZone,
  );
  const { id, name } = await runOperation(owner, createSegment, {
    name: 'Early subscribers',
    rules: [{ field: 'createdAt', op: 'before', value: sendDate }],
  });
  await seedSentCampaign(owner, { ...content, segmentName: name }, ageInDays);
  await runOperation(owner, deleteSegment, { id });
}

export async function seedCampaigns({ owner }: Demo): Promise<void> {
  for (const { content, ageInDays } of PAST_NEWSLETTERS) {
    await seedPastNewsletter(owner, content, ageInDays);
  }
  await seedSentCampaign(owner, THANK_YOU_CAMPAIGN, 9);
  await seedSentCampaign(owner, TIMETABLE_CAMPAIGN, 4);
  const { id } = await createDraft(rewindClock(owner, 2), RETREAT_CAMPAIGN);
  await runOperation(owner, sendCampaign, {
    id,
    scheduledAt: formatInstant(getSendTimeMs(owner, 5)),
  });
  await createDraft(rewindClock(owner, 1), WORKSHOP_CAMPAIGN);
}
