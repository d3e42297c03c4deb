import { AGREEMENT_STATUS_LABELS } from '@worksprig/core/agreements';
import { getCampaignTitle } from '@worksprig/core/campaigns';
import {
  joinDetails,
  matchesSearch,
  splitSearchWords,
} from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import type { SearchResult, SearchType } from '@worksprig/core/search';
import { desc, like, sql } from 'drizzle-orm';
import { listAgreements } from '../../modules/agreements';
import { events } from '../../modules/calendar';
import { campaigns } from '../../modules/campaigns';
import { listContacts } from '../../modules/contacts';
import { listDesigns } from '../../modules/designs';
import { pressKits } from '../../modules/pressKits';
import { sites } from '../../modules/sites';
import type { MemberContext } from '../../platform/context';
import {
  buildContainsPattern,
  matchWorkspace,
} from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { formatInZone } from '../../platform/time/zones';

/** Lists matches, best first. It may stop at `limit`. */
type SearchSource = (
  context: MemberContext,
  query: { q: string; limit: number },
) => Promise<Omit<SearchResult, 'type'>[]>;

function formatDate(instant: string, timeZone: string): string {
  return formatInZone(Date.parse(instant), timeZone, { dateStyle: 'long' });
}

const searchContacts: SearchSource = async (context, query) => {
  const { items } = await listContacts(context, query);
  return items.map(contact => {
    const title = getContactName(contact);
    const detail = joinDetails(
      title !== contact.email && contact.email,
      contact.phone,
    );
    return { id: contact.id, title, detail };
  });
};

/** Nearest to now first, whether past or future. A series is one result. */
const searchEvents: SearchSource = async (context, { q, limit }) => {
  const { db, actor, clock } = context;
  const wordConditions = splitSearchWords(q).map(word =>
    like(events.searchText, buildContainsPattern(word)),
  );
  const now = getInstant(clock);
  const rows = await db
    .select()
    .from(events)
    .where(matchWorkspace(context, events, ...wordConditions))
    .orderBy(sql`greatest(${events.start} - ${now}, ${now} - ${events.start})`)
    .limit(limit);
  return rows.map(({ id, title, start, allDay, timeZone, repeat, place }) => {
    const date = formatDate(start, allDay ? timeZone : actor.timeZone);
    return {
      id,
      title,
      detail: joinDetails(
        repeat ? `Repeats ${repeat} from ${date}` : date,
        place,
      ),
    };
  });
};

const searchDesigns: SearchSource = async (context, query) => {
  const { items } = await listDesigns(context, query);
  return items.map(({ id, title, updatedAt }) => ({
    id,
    title,
    detail: `Edited ${formatDate(updatedAt, context.actor.timeZone)}`,
  }));
};

const searchAgreements: SearchSource = async (context, query) => {
  const { items } = await listAgreements(context, query);
  return items.map(({ id, title, status, signers }) => ({
    id,
    title,
    detail: joinDetails(
      AGREEMENT_STATUS_LABELS[status],
      signers.map(signer => signer.name).join(', '),
    ),
  }));
};

// A workspace has few campaigns, sites and press kits, so their names are matched here, without an index.

const searchCampaigns: SearchSource = async (context, { q }) => {
  const rows = await context.db
    .select({
      id: campaigns.id,
      subject: campaigns.subject,
      startedAt: campaigns.startedAt,
    })
    .from(campaigns)
    .where(matchWorkspace(context, campaigns))
    .orderBy(desc(campaigns.createdAt));
  return rows
    .filter(campaign => matchesSearch(getCampaignTitle(campaign), q))
    .map(campaign => ({
      id: campaign.id,
      title: getCampaignTitle(campaign),
      detail: campaign.startedAt
        ? formatDate(campaign.startedAt, context.actor.timeZone)
        : 'Not sent yet',
    }));
};

const searchSites: SearchSource = async (context, { q }) => {
  const { id, name, slug, domain, publishedVersion } = sites;
  const rows = await context.db
    .select({ id, name, slug, domain, publishedVersion })
    .from(sites)
    .where(matchWorkspace(context, sites))
    .orderBy(desc(sites.updatedAt));
  return rows
    .filter(site =>
      matchesSearch([site.name, site.slug, site.domain].join(' '), q),
    )
    .map(site => ({
      id: site.id,
      title: site.name,
      detail: joinDetails(
        site.publishedVersion > 0 ? 'Published' : 'Not published',
        site.domain,
      ),
    }));
};

const searchPressKits: SearchSource = async (context, { q }) => {
  const { id, title, slug, isPublic } = pressKits;
  const rows = await context.db
    .select({ id, title, slug, isPublic })
    .from(pressKits)
    .where(matchWorkspace(context, pressKits))
    .orderBy(desc(pressKits.createdAt));
  return rows
    .filter(kit => matchesSearch(`${kit.title} ${kit.slug}`, q))
    .map(kit => ({
      id: kit.id,
      title: kit.title,
      detail: kit.isPublic ? 'Public' : 'Private',
    }));
};

export const SEARCH_SOURCES: Record<SearchType, SearchSource> = {
  contact: searchContacts,
  campaign: searchCampaigns,
  event: searchEvents,
  design: searchDesigns,
  site: searchSites,
  agreement: searchAgreements,
  pressKit: searchPressKits,
};
