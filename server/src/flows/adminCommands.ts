import { emailSchema, formatCount, idSchema } from '@worksprig/core/common';
import { PLANS } from '@worksprig/core/workspaces';
import { eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { createSignUpInvitation, users } from '../modules/accounts';
import { checkDeliverability } from '../modules/campaigns';
import { getBalance, grantCredits } from '../modules/credits';
import { createWorkspaceContext, workspaces } from '../modules/workspaces';
import type { Context } from '../platform/context';
import { parseInput } from '../platform/http/input';
import { StartupError } from '../platform/startup';

interface AdminCommand {
  name: string;
  parameterNames: string[];
  /** Returns the text to print. */
  run(context: Context, values: string[]): Promise<string>;
}

function defineCommand<Shape extends z.ZodRawShape>(
  name: string,
  parameters: Shape,
  run: (
    context: Context,
    input: z.output<z.ZodObject<Shape>>,
  ) => Promise<string>,
): AdminCommand {
  const parameterNames = Object.keys(parameters);
  return {
    name,
    parameterNames,
    async run(context, values) {
      const input = Object.fromEntries(
        parameterNames.map((parameterName, index) => [
          parameterName,
          values[index],
        ]),
      );
      return run(context, parseInput(z.object(parameters), input));
    },
  };
}

export const ADMIN_COMMANDS: AdminCommand[] = [
  defineCommand(
    'invite',
    { EMAIL: emailSchema },
    async (context, { EMAIL }) => {
      await createSignUpInvitation(context, EMAIL);
      return `${EMAIL} can now sign up at ${context.settings.PUBLIC_URL}.`;
    },
  ),

  defineCommand('workspaces', {}, async ({ db }) => {
    const rows = await db
      .select({
        id: workspaces.id,
        plan: workspaces.plan,
        credits: workspaces.creditBalance,
        owner: users.email,
        name: workspaces.name,
      })
      .from(workspaces)
      .innerJoin(users, eq(users.id, workspaces.ownerId))
      .where(isNull(workspaces.deletedAt))
      .orderBy(workspaces.createdAt);
    return [
      'id\tplan\tcredits\towner\tname',
      ...rows.map(row => Object.values(row).join('\t')),
    ].join('\n');
  }),

  defineCommand(
    'grant-credits',
    {
      WORKSPACE_ID: idSchema,
      N: z.coerce.number().int().min(1).max(100_000_000),
    },
    async (context, input) => {
      const workspaceContext = await createWorkspaceContext(
        context,
        input.WORKSPACE_ID,
      );
      await grantCredits(workspaceContext, input.N);
      return `${workspaceContext.workspace.name} now has ${formatCount(await getBalance(workspaceContext), 'credit')}.`;
    },
  ),

  defineCommand(
    'set-plan',
    { WORKSPACE_ID: idSchema, PLAN: z.enum(PLANS) },
    async (context, { WORKSPACE_ID, PLAN }) => {
      const { db, workspace } = await createWorkspaceContext(
        context,
        WORKSPACE_ID,
      );
      await db
        .update(workspaces)
        .set({ plan: PLAN })
        .where(eq(workspaces.id, workspace.id));
      return `${workspace.name} is now on the ${PLAN} plan.`;
    },
  ),

  defineCommand('doctor', {}, async context => {
    const { checks } = await checkDeliverability(context);
    const report = checks
      .flatMap(({ title, status, detail, record }) => [
        `${status.toUpperCase()}\t${title}: ${detail}`,
        ...(record ? [`\t${record.name} TXT ${record.value}`] : []),
      ])
      .join('\n');
    if (checks.some(check => check.status === 'failed')) {
      throw new StartupError(report);
    }
    return report;
  }),
];
