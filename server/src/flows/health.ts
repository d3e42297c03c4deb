import { getHealth } from '@worksprig/core/health';
import { sql } from 'drizzle-orm';
import { defineHandler } from '../platform/http/handler';

export const healthHandler = defineHandler(getHealth, async ({ db }) => {
  const { rows } = await db.execute<{ seconds: number | null }>(sql`
    select extract(epoch from now() - min(run_at))::int as seconds
    from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts`);
  return { status: 'ok' as const, queueAgeSeconds: rows[0]?.seconds ?? 0 };
});
