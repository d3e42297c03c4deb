import type { Resolver } from 'node:dns/promises';
import type { Access, Caller } from '@worksprig/core/common';
import type { Role } from '@worksprig/core/workspaces';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import type { CpuPool } from './cpuPool';
import type { Database } from './database/connection';
import type { Handler } from './http/handler';
import type { MailTransport } from './mail/transport';
import type { ServerModule } from './module';
import type { RateLimiter } from './rateLimiter';
import type { ReceiptVerifier } from './receiptVerifier';
import type { Settings } from './settings';
import type { Clock } from './time/clock';

/** What an entry point hands to the server. */
export interface Services {
  clock: Clock;
  logger: Logger;
  mailTransport: MailTransport;
  cpuPool: CpuPool;
  dnsResolver: Pick<Resolver, 'resolveTxt'>;
  /** Absent without a billing vendor. Every receipt is then refused. */
  receiptVerifier?: ReceiptVerifier;
  /** Credits granted to each new workspace. */
  startingCredits: number;
}

/** How a flow or an early module reaches what the other modules contribute. */
export interface Bindings {
  modules: readonly ServerModule[];
  handlers: readonly Handler[];
}

export interface Context extends Services {
  /** The current transaction inside a write operation, else the connection pool. */
  db: Database;
  settings: Settings;
  rateLimiter: RateLimiter;
  bindings: Bindings;
}

/** A context limited to one workspace, with or without a signed-in actor. */
export interface WorkspaceContext extends Context {
  workspace: { id: string; name: string; timeZone: string; ownerId: string };
}

export interface RequestContext extends Context {
  /** Absent when a job, such as an agent run, executes the operation. */
  http?: { request: Request; response: Response };
  /**
   * Set when a request with an `Idempotency-Key` runs a handler that manages its transactions.
   * Call it in the transaction whose work a retry after a crash must not repeat.
   */
  storeIdempotentOutput?(transaction: Context, output: unknown): Promise<void>;
}

export interface Actor {
  userId: string;
  timeZone: string;
  caller: Caller;
  /** The session or API key that authenticated the request. */
  credentialId?: string;
}

export interface UserContext extends RequestContext {
  actor: Actor;
}

export interface MemberContext extends UserContext, WorkspaceContext {
  actor: Actor & { role: Role; canApproveAgent: boolean };
}

export type ContextFor<AccessLevel extends Access> = {
  public: RequestContext;
  user: UserContext;
  member: MemberContext;
  owner: MemberContext;
}[AccessLevel];

/** Runs `work` in a transaction, or in a savepoint when `context` already has one. */
export function runInTransaction<C extends Context, Result>(
  context: C,
  work: (transactionContext: C) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction(db => work({ ...context, db }));
}

export function requireHttp({ http }: RequestContext) {
  if (!http) {
    throw new Error(
      'context.http is undefined: this operation requires an HTTP request',
    );
  }
  return http;
}
