import { getUserName } from '@worksprig/core/accounts';
import { idSchema, LIMITS } from '@worksprig/core/common';
import { eq, gt } from 'drizzle-orm';
import type { Router } from 'express';
import * as z from 'zod';
import { runInTransaction, type Context } from '../../platform/context';
import { parseInput } from '../../platform/http/input';
import { parseFormBody, sendPage } from '../../platform/pages/sendPage';
import { getInstant } from '../../platform/time/clock';
import { getUser } from '../accounts';
import { createWorkspaceContext, getMember } from '../workspaces';
import { findShifts } from './readShifts';
import { readResponseToken } from './responseLink';
import { ShiftResponsePage } from './ShiftResponsePage';
import { shifts } from './tables';
import { respondToShift } from './writeShifts';

const responseFormSchema = z.object({
  shiftIds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(LIMITS.pageSize)),
  status: z.enum(['accepted', 'declined']),
});

async function resolveToken(serverContext: Context, token: string) {
  const { workspaceId, userId } = readResponseToken(serverContext, token);
  const context = await createWorkspaceContext(serverContext, workspaceId);
  await getMember(context, userId);
  return { context, userId };
}

export function registerResponseRoutes(
  router: Router,
  serverContext: Context,
): void {
  router.get('/rota/:token', async (request, response) => {
    const { context, userId } = await resolveToken(
      serverContext,
      request.params.token,
    );
    const user = await getUser(context, userId);
    const upcomingShifts = await findShifts(
      context,
      eq(shifts.memberId, userId),
      gt(shifts.end, getInstant(context.clock)),
    ).limit(LIMITS.pageSize);
    sendPage(
      response,
      <ShiftResponsePage
        businessName={context.workspace.name}
        memberName={getUserName(user)}
        timeZone={user.timeZone}
        shifts={upcomingShifts}
      />,
    );
  });

  router.post('/rota/:token', parseFormBody, async (request, response) => {
    const { context, userId } = await resolveToken(
      serverContext,
      request.params.token,
    );
    const { shiftIds, status } = parseInput(responseFormSchema, request.body);
    await runInTransaction(context, async transaction => {
      for (const id of shiftIds) {
        await respondToShift(transaction, { id, userId, status });
      }
    });
    response.redirect(303, request.path);
  });
}
