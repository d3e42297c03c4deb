import {
  approveAgentStep,
  ARGUMENT_FIELDS,
  editAgentStep,
  getAgentStepForm,
  listArgumentFields,
  undoAgentStep,
  updateAgentSettings,
} from '@worksprig/core/agent';
import { sendCampaign, unscheduleCampaign } from '@worksprig/core/campaigns';
import { updateMember } from '@worksprig/core/workspaces';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  listToolOperations,
  WRITE_TOOLS,
} from '../../../server/src/modules/agent/tools/catalogue';
import { addMember } from '../../../server/src/modules/workspaces';
import { createSampleInput } from '../support/samples';
import { selectWorkspace } from '../support/testAccounts';
import { buildToolReply, startAgentServer } from './support';

const { model, server, createOwner, startRun, approveLastStep } =
  await startAgentServer();
const tools = listToolOperations(server.context);
const reads = tools.filter(({ effect }) => effect === 'read');
const writes = tools.filter(({ effect }) => effect !== 'read');
const accounts = {
  approver: await server.signIn(),
  member: await server.signIn(),
};

// With the sample inputs. Any other write must wait for a person.
const AUTO_APPROVED_TOOLS = [
  'contacts_create',
  'contacts_update',
  'contacts_tag',
  'segments_create',
  'segments_update',
  'campaigns_create',
  'campaigns_update',
  'events_create',
  'designs_create_from_template',
];
// Their samples concern the owner, who is emailed when someone else asks.
const AUTO_APPROVED_FOR_OWNER_TOOLS = [
  'events_update',
  'shifts_create',
  'shifts_create_batch',
  'shifts_copy_week',
];
// Shown as the card's target or audience, or replaced by its revision.
const UNLISTED_ARGUMENTS = [
  'consentAt',
  'id',
  'expectedRevision',
  'draftVersion',
  'contactIds',
];

/** Hashes every row of a workspace, except those that a run writes without approval. */
async function hashRecords(workspace) {
  const tables = await server.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'workspace_id' and table_name !~ '^(agent_|credit_|ledger_|notifications)'`,
  );
  const queries = tables.map(
    ({ table_name }) =>
      `select '${table_name}' as name, md5(string_agg(entry::text, '' order by entry::text)) from ${table_name} as entry where workspace_id = $1`,
  );
  return server.query(`${queries.join(' union all ')} order by name`, [
    workspace.id,
  ]);
}

async function createTeam(operation) {
  const owner = await createOwner();
  await addMember(owner.context, accounts.approver.user.id);
  await addMember(owner.context, accounts.member.user.id);
  await owner.call(updateMember, {
    id: accounts.approver.user.id,
    canApproveAgent: true,
  });
  const input = await createSampleInput(operation, owner, server);
  if (operation === unscheduleCampaign) {
    await owner.call(sendCampaign, {
      ...input,
      scheduledAt: '2099-01-01T09:00:00Z',
    });
  }
  await server.runJobs();
  return {
    reply: buildToolReply(operation.name, input),
    owner,
    approver: selectWorkspace(server, accounts.approver, owner.workspace),
    member: selectWorkspace(server, accounts.member, owner.workspace),
  };
}

test('every agent write has a preview, and nothing else has one', () => {
  expect(WRITE_TOOLS.map(tool => tool.operation.name).sort()).toEqual(
    writes.map(({ name }) => name).sort(),
  );
});

test('the agent has no tool for members, keys, credits, signing or itself', () => {
  const pathPattern =
    /^\/(members|invitations|api-keys|credits|sign|agent)\b|\/(sign|decline)$/;

  expect(
    tools.filter(
      ({ path, access }) => access !== 'member' || pathPattern.test(path),
    ),
  ).toEqual([]);
});

test.each(reads)('$name runs at once', async operation => {
  const { owner, reply } = await createTeam(operation);

  const run = await startRun(owner, reply);

  expect(run).toMatchObject({
    status: 'done',
    steps: [{ kind: 'read', status: 'done' }],
  });
});

describe.each(writes)('$name', operation => {
  let team;
  beforeAll(async () => {
    team = await createTeam(operation);
  });

  test('has a card field for each argument', () => {
    const names = Object.keys(operation.input.shape);

    expect(
      names.filter(
        name =>
          !(name in ARGUMENT_FIELDS) && !UNLISTED_ARGUMENTS.includes(name),
      ),
    ).toEqual([]);
  });

  for (const role of ['owner', 'approver', 'member']) {
    const isCovered =
      operation.effect === 'write' &&
      (AUTO_APPROVED_TOOLS.includes(operation.name) ||
        (role === 'owner' &&
          AUTO_APPROVED_FOR_OWNER_TOOLS.includes(operation.name)));
    // Only its sender and the owner can see an agreement.
    const isHidden =
      role !== 'owner' && operation.path.startsWith('/agreements/');

    test.each(isCovered ? [false] : [false, true])(
      `changes nothing unapproved for the ${role} with autoApprove %s`,
      async autoApprove => {
        await team.owner.call(updateAgentSettings, { autoApprove });
        const recordsBefore = await hashRecords(team.owner.workspace);

        const run = await startRun(team[role], team.reply);

        expect(run.steps).toMatchObject([
          {
            kind: 'write',
            status: isHidden ? 'error' : 'pending',
            isAutoApproved: false,
          },
        ]);
        expect(await hashRecords(team.owner.workspace)).toEqual(recordsBefore);
      },
    );

    if (isCovered) {
      test(`is auto-approved in the owner’s name for the ${role}`, async () => {
        const ownTeam = await createTeam(operation);
        await ownTeam.owner.call(updateAgentSettings, { autoApprove: true });

        const run = await startRun(ownTeam[role], ownTeam.reply);

        expect(run.steps).toMatchObject([
          {
            status: 'done',
            isAutoApproved: true,
            decidedById: ownTeam.owner.user.id,
          },
        ]);
      });
    }
  }

  describe('its card', () => {
    let run;
    beforeAll(async () => {
      await team.owner.call(updateAgentSettings, { autoApprove: false });
      run = await startRun(team.owner, team.reply);
    });

    test('cannot be approved by a member without the right', async () => {
      expect(
        (await team.member.send(approveAgentStep, { id: run.steps[0].id }))
          .status,
      ).toBe(403);
    });

    test('has a form whose values are valid arguments', async () => {
      const { id } = run.steps[0];
      const { values, records } = await team.approver.call(getAgentStepForm, {
        id,
      });

      run.steps[0] = await team.approver.call(editAgentStep, {
        id,
        args: values,
      });

      expect(run.steps[0].revision).toBe(2);
      expect(
        listArgumentFields(values).length + records.length,
      ).toBeGreaterThan(0);
    });

    test('runs when approved, and can be undone exactly if it said so', async () => {
      const recordsBefore = await hashRecords(team.owner.workspace);

      const [step] = (await approveLastStep(team.approver, run)).steps;

      expect(step).toMatchObject({
        status: 'done',
        decidedById: team.approver.user.id,
      });
      expect(await hashRecords(team.owner.workspace)).not.toEqual(
        recordsBefore,
      );
      expect(model.requests.at(-1).tools[0].function.name).toBe(operation.name);
      expect(
        await team.owner.send(undoAgentStep, { id: step.id }),
      ).toMatchObject(
        step.preview.canUndo
          ? { body: { undoReport: { revertedCount: 1, skippedCount: 0 } } }
          : { status: 409 },
      );
    });
  });
});
