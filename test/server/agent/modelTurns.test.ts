import { createAgentRun, SUGGESTED_TASKS } from '@worksprig/core/agent';
import { sendCampaign } from '@worksprig/core/campaigns';
import { listContacts } from '@worksprig/core/contacts';
import { getCredits } from '@worksprig/core/credits';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seedEvaluationWorkspace } from '../../../bench/agent/evaluationWorkspace';
import { parseCalls } from '../../../server/src/modules/agent/model/parseCalls';
import { listToolOperations } from '../../../server/src/modules/agent/tools/catalogue';
import { getLocalDate } from '../../../server/src/platform/time/zones';
import { createSampleEvent } from '../calendar/samples';
import { createSampleCampaign } from '../campaigns/samples';
import {
  buildTagReply,
  buildToolReply,
  countTagged,
  createContactIds,
  startAgentServer,
} from './support';

const { model, server, createOwner, settleRun, startRun, approveLastStep } =
  await startAgentServer();
await server.setTime('2097-06-14T23:30:00Z');

function listOfferedTools(request) {
  return request.tools.map(tool => tool.function.name);
}

function getLargestRequestBytes() {
  return Math.max(
    ...model.requests.map(({ headers }) => Number(headers['content-length'])),
  );
}

function buildOutlineReply(...tools) {
  return buildToolReply('outline_plan', {
    steps: tools.map(tool => ({ tool, title: `Use ${tool}` })),
  });
}

describe('the outline', () => {
  test('is made from a catalogue, and then only its schemas are sent', async () => {
    await startRun(
      await createOwner(),
      buildOutlineReply('contacts_count', 'contacts_tag'),
    );

    const [first, second] = model.requests;
    expect(first.messages[0].content).toContain(
      'contacts_tag: Add or remove tags',
    );
    expect(listOfferedTools(first)).toEqual(['outline_plan']);
    expect(listOfferedTools(second)).toEqual([
      'contacts_count',
      'contacts_tag',
      'outline_plan',
    ]);
  });

  test('is joined by a valid call that it did not list', async () => {
    const owner = await createOwner();

    const run = await startRun(
      owner,
      buildOutlineReply('segments_list'),
      buildTagReply(await createContactIds(owner, 1)),
    );

    expect(run).toMatchObject({
      steps: [{ tool: 'contacts_tag', kind: 'write', status: 'pending' }],
      plannedSteps: [{ title: 'Use segments_list', kind: 'read' }],
    });
  });
});

test('several calls in one reply run in order, each write behind its own card', async () => {
  const owner = await createOwner();
  const ids = await createContactIds(owner, 1);
  const replies = [
    buildTagReply(ids, 'first'),
    buildToolReply('contacts_count', { tag: 'first' }),
    buildTagReply(ids, 'second'),
  ];
  const run = await startRun(owner, {
    toolCalls: replies.flatMap(reply => reply.toolCalls),
  });

  const { steps } = await approveLastStep(owner, run);

  expect(steps).toMatchObject([
    { status: 'done' },
    { result: { total: 1 } },
    { status: 'pending' },
  ]);
  expect(model.requests).toHaveLength(1);
});

test('the model is told the user’s date and zone', async () => {
  await startRun(await createOwner({ timeZone: 'Pacific/Auckland' }));

  const today = getLocalDate(server.context.clock.now(), 'Pacific/Auckland');
  expect(model.requests[0].messages[0].content).toContain(
    `${today}T11:30, zone Pacific/Auckland`,
  );
});

describe('arguments', () => {
  test.each([
    [
      'booking_pages_create',
      { title: 'Call', slug: 'call', durationMin: '45' },
      { durationMin: 45 },
    ],
    [
      'contacts_create',
      { email: 'a@example.com', tags: '["fair"]', phone: '0100' },
      { tags: ['fair'], phone: '0100' },
    ],
    [
      'contacts_create',
      { email: 'a@example.com', tags: 'fair', phone: 7700, notes: null },
      { tags: ['fair'], phone: '7700' },
    ],
    [
      'contacts_tag',
      { select: '{"all":"true"}', add: ['lead'] },
      { select: { all: true } },
    ],
    [
      'events_create',
      {
        title: 'Class',
        start: '2097-07-01T09:00',
        end: '2097-07-01T10:00:00Z',
      },
      { start: '2097-07-01T08:00:00.000Z', end: '2097-07-01T10:00:00.000Z' },
    ],
  ])('of %s given as %j are read as %j', async (tool, args, expected) => {
    const owner = await createOwner({ timeZone: 'Europe/London' });
    await createContactIds(owner, 1);

    expect(
      (await startRun(owner, buildToolReply(tool, args))).steps,
    ).toMatchObject([{ status: 'pending', args: expected }]);
  });

  test('with "soon" for a number make no card, and the model gets the error and the schema', async () => {
    const run = await startRun(
      await createOwner(),
      buildToolReply('booking_pages_create', {
        title: 'Call',
        slug: 'call',
        durationMin: 'soon',
      }),
    );

    expect(run.steps).toEqual([]);
    expect(model.requests[1].messages.at(-1).content).toContain('durationMin');
    expect(listOfferedTools(model.requests[1])).toContain(
      'booking_pages_create',
    );
  });

  test('of any shape are either queued or sent back for repair', async () => {
    const { context } = await createOwner();
    const toolCall = fc
      .constantFrom(...listToolOperations(context))
      .chain(({ name, input }) =>
        fc
          .dictionary(
            fc.constantFrom('other', ...Object.keys(input.shape)),
            fc.oneof(fc.jsonValue(), fc.json()),
          )
          .map(args => ({ name, arguments: JSON.stringify(args) })),
      );

    fc.assert(
      fc.property(toolCall, call => {
        const { queuedCalls, invalidCalls } = parseCalls(
          context,
          { toolCalls: [call] },
          [],
          [],
        );
        expect(queuedCalls.length + invalidCalls.length).toBe(1);
      }),
      { seed: 11, numRuns: 500 },
    );
  });
});

test.each([
  ['a tool that does not exist', buildToolReply('contacts_explode')],
  [
    'an operation that is not a tool',
    buildToolReply('api_keys_create', { label: 'Mine' }),
  ],
  [
    'text that was shortened for the model',
    buildToolReply('contacts_create', {
      email: 'a@example.com',
      notes: 'Met at…[cut]',
    }),
  ],
  ['half a call', buildToolReply('contacts_create', '{"email": "a@exam')],
  [
    'a call that was cut off',
    {
      ...buildToolReply('contacts_create', { email: 'a@example.com' }),
      finishReason: 'length',
    },
  ],
  [
    'a NUL',
    buildToolReply('contacts_create', { email: 'a@example.com', notes: '\0' }),
  ],
])(
  '%s gets two tries at repair, then fails with no write',
  async (_description, reply) => {
    const owner = await createOwner({ autoApprove: true });

    const run = await startRun(owner, reply, reply, reply);

    expect(run).toMatchObject({
      status: 'failed',
      failure: { code: 'invalid_tool_call' },
      steps: [],
    });
    expect(model.requests).toHaveLength(3);
    expect((await owner.call(listContacts)).items).toEqual([]);
  },
);

describe('the next message', () => {
  async function sendNextMessage(firstReply, input = {}) {
    const owner = await createOwner();
    await startRun(owner, { content: firstReply });
    await settleRun(
      owner,
      (await owner.call(createAgentRun, { prompt: 'The fair', ...input })).id,
    );
    return model.requests[1].messages.slice(1).map(message => message.content);
  }

  test('continues a run that ended with a question', async () => {
    expect(await sendNextMessage('Which event?')).toEqual([
      'Do the task',
      'Which event?',
      'The fair',
    ]);
  });

  test('starts afresh after a statement', async () => {
    expect(await sendNextMessage('All done.')).toEqual(['The fair']);
  });

  test('starts afresh with a null previousRunId', async () => {
    expect(
      await sendNextMessage('Which event?', { previousRunId: null }),
    ).toEqual(['The fair']);
  });
});

test('tagging an event’s attendees costs at most 8 credits, and passes no contact id to the model', async () => {
  const owner = await createOwner();
  const attendeeIds = await createContactIds(owner, 5);
  await createSampleEvent(owner, {
    title: 'Open day',
    start: '2097-03-14T10:00:00Z',
    end: '2097-03-14T16:00:00Z',
    attendeeIds,
  });
  const { id } = await owner.call(createAgentRun, {
    prompt: SUGGESTED_TASKS.tagAttendees,
  });

  const run = await approveLastStep(owner, await settleRun(owner, id));

  expect(await countTagged(owner, 'march-event')).toBe(5);
  expect(run.creditsUsed).toBeLessThanOrEqual(8);
  expect((await owner.call(getCredits)).balance).toBe(1000 - run.creditsUsed);
  expect(JSON.stringify(model.requests)).not.toContain(attendeeIds[0]);
});

test.each(Object.values(SUGGESTED_TASKS))(
  'the stand-in plays “%s” to its end',
  async prompt => {
    const owner = await createOwner();
    const { contacts } = await seedEvaluationWorkspace(owner);
    await createSampleEvent(owner, {
      title: 'Open day',
      start: '2097-03-14T10:00:00Z',
      end: '2097-03-14T16:00:00Z',
      attendeeIds: [contacts.nora.id],
    });
    await owner.call(sendCampaign, {
      id: (await createSampleCampaign(owner)).id,
    });

    let run = await settleRun(
      owner,
      (await owner.call(createAgentRun, { prompt })).id,
    );
    while (run.status === 'awaiting_approval') {
      run = await approveLastStep(owner, run);
    }

    expect(run.status).toBe('done');
    expect(new Set(run.steps.map(step => step.status))).toEqual(
      new Set(['done']),
    );
    expect(model.requests.at(-1).messages[0].content).toContain(
      'No planned step remains',
    );
  },
);

test('a list goes back as its count and a short sample', async () => {
  const owner = await createOwner();
  await createContactIds(owner, 8);

  await startRun(owner, buildToolReply('contacts_list', { limit: 6 }));

  expect(JSON.parse(model.requests[1].messages.at(-1).content)).toEqual({
    count: 8,
    sample: Array(5).fill(expect.any(Object)),
  });
});

test('no request exceeds 12,000 bytes, with large schemas and long results', async () => {
  const owner = await createOwner();
  await createContactIds(owner, 5, { notes: '🌱'.repeat(2000) });
  const outline = buildOutlineReply(
    'campaigns_create',
    'segments_create',
    'events_update',
    'booking_pages_create',
    'segments_count',
  );

  const run = await startRun(
    owner,
    outline,
    ...Array(8).fill(buildToolReply('contacts_list')),
  );

  expect(run.status).toBe('done');
  expect(getLargestRequestBytes()).toBeLessThanOrEqual(12_000);
});
