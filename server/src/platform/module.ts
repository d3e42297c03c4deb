import type {
  ActivityRuleField,
  Contact,
  TimelineEntry,
} from '@worksprig/core/contacts';
import type { SQL } from 'drizzle-orm';
import type { Router } from 'express';
import type { Context, MemberContext, WorkspaceContext } from './context';
import type { ErasedIdentity, MentionFinder } from './erasure/mentions';
import type { Handler } from './http/handler';
import type { Job } from './jobs/job';

export type StopFunction = () => Promise<void>;

export type ContactActivity = ActivityRuleField | 'event';

/** Builds a subquery of contact ids. `recordId` narrows it to one campaign, event or the like. */
export type ContactIdQuery = (workspaceId: string, recordId?: string) => SQL;

/** Lists, in any order, the entries that one module knows about a contact. */
export type TimelineSource = (
  context: MemberContext,
  contact: Contact,
) => Promise<TimelineEntry[]>;

/** What one area contributes to the server. */
export interface ServerModule {
  handlers?: readonly Handler[];
  jobs?: readonly Job[];
  /** Hosted pages. `onStop` registers work for shutdown, such as flushing a buffer. */
  registerPages?(
    router: Router,
    context: Context,
    onStop: (stop: StopFunction) => void,
  ): void;
  /** Like `registerPages`, but ahead of all middleware, so these routes set their own security headers. */
  registerFirst?: ServerModule['registerPages'];
  /** Starts a long-lived listener in each process that runs jobs. */
  startListener?(context: Context): Promise<StopFunction | undefined>;

  /** The segment rules and contact selections whose facts this module owns. */
  contactIdQueries?: Partial<Record<ContactActivity, ContactIdQuery>>;
  listTimeline?: TimelineSource;
  /** Moves this module's rows from one contact to another, before a merge deletes the source. */
  moveContactRecords?(
    context: WorkspaceContext,
    sourceContactId: string,
    targetContactId: string,
  ): Promise<void>;
  /** Passes a member's work to the owner, before the membership is deleted. */
  reassignMemberRecords?(
    context: WorkspaceContext,
    userId: string,
  ): Promise<void>;
  /** Stops this module's pending and public work, in the transaction that deletes the workspace. */
  closeWorkspace?(context: WorkspaceContext): Promise<void>;
  /**
   * Removes deleted people from the text that this module stores. Runs in a job, outside a
   * transaction. Returns those whom a record in use still needs; they are retried hourly.
   */
  eraseMentions?(
    context: WorkspaceContext,
    findMentions: MentionFinder,
  ): Promise<ErasedIdentity[]>;
  /** Runs after a member has changed the time or place of a calendar event. */
  handleEventMove?(context: WorkspaceContext, eventId: string): Promise<void>;
  /** Runs before a member deletes a calendar event. */
  handleEventDeletion?(
    context: WorkspaceContext,
    eventId: string,
  ): Promise<void>;
}
