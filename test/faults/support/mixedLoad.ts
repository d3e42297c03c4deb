import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAgentRun } from '@worksprig/core/agent';
import { bookSlot } from '@worksprig/core/booking';
import { createCampaign, sendCampaign } from '@worksprig/core/campaigns';
import { createEvent } from '@worksprig/core/calendar';
import {
  createContactImport,
  startContactImport,
} from '@worksprig/core/contactImports';
import { uploadFile } from '@worksprig/core/files';
import { askCoach } from '@worksprig/core/focus';
import {
  buildBookingInput,
  buildWindows,
  createSamplePage,
  listSlotStarts,
} from '../../server/booking/samples';
import { arrangeDraft } from '../../server/campaigns/support/campaignHelpers';
import {
  buildFileForm,
  createTestClient,
} from '../../server/support/testClient';

export const RECIPIENT_COUNT = 100;
export const IMPORT_ROW_COUNT = 500;

const RETRY_DELAY_MS = 300;
const RETRYABLE_STATUSES = [429, 502, 503, 504];

/** The workspace that the load writes to. */
export async function arrangeLoadWorkspace(server) {
  const { owner, segmentId } = await arrangeDraft(server, RECIPIENT_COUNT, {
    credits: 100_000,
  });
  const page = await createSamplePage(owner, {
    durationMin: 15,
    windows: buildWindows('06:00', '22:00'),
  });
  const slotStarts = await listSlotStarts(server.guest, page);
  return { owner, segmentId, page, slotStarts };
}

function defineActions({ segmentId, page, slotStarts }, callOperation) {
  return {
    events: {
      intervalMs: 20,
      maxCount: 3000,
      run: index =>
        callOperation(createEvent, {
          title: `Load ${index}`,
          start: '2097-06-17T08:00:00.000Z',
          end: '2097-06-17T09:00:00.000Z',
        }),
    },
    bookings: {
      intervalMs: 700,
      maxCount: 150,
      run: index =>
        callOperation(
          bookSlot,
          buildBookingInput(page, slotStarts.at(-1 - index)),
        ),
    },
    coachAnswers: {
      intervalMs: 200,
      maxCount: 400,
      run: index => callOperation(askCoach, { text: `How was week ${index}?` }),
    },
    agentRuns: {
      intervalMs: 3000,
      maxCount: 40,
      run: () =>
        callOperation(createAgentRun, {
          prompt: 'How many contacts do I have?',
          previousRunId: null,
        }),
    },
    campaigns: {
      intervalMs: 6000,
      maxCount: 12,
      async run(index) {
        const { id } = await callOperation(createCampaign, {
          subject: `Campaign ${index}`,
          senderName: 'Olivia',
          segmentId,
          bodyBlocks: [{ type: 'text', text: 'Hello' }],
        });
        return callOperation(sendCampaign, { id });
      },
    },
    imports: {
      intervalMs: 5000,
      maxCount: 15,
      async run(index) {
        const rows = Array.from(
          { length: IMPORT_ROW_COUNT },
          (_, rowIndex) => `import${index}.${rowIndex}@example.com`,
        );
        const file = await callOperation(
          uploadFile,
          {},
          buildFileForm('list.csv', ['email', ...rows].join('\n')),
        );
        const { id } = await callOperation(createContactImport, {
          fileId: file.id,
        });
        return callOperation(startContactImport, {
          id,
          fill: { consentSource: 'Customer list' },
        });
      },
    },
  };
}

/**
 * Writes through `webUrls` in turn, and repeats a failed request with its idempotency key as a
 * client does. The returned function ends the load and resolves to the acknowledged ids by kind.
 */
export function startMixedLoad(workspace, webUrls) {
  let isStopped = false;
  let requestCount = 0;

  async function callOperation(operation, input, body) {
    const headers = {
      ...workspace.owner.headers,
      'Idempotency-Key': randomUUID(),
    };
    for (;;) {
      const response = await createTestClient(
        webUrls[requestCount++ % webUrls.length],
        headers,
      )
        .send(operation, input, { body })
        .catch(() => undefined);
      if (response?.status === 200) {
        return response.body;
      }
      if (response && !RETRYABLE_STATUSES.includes(response.status)) {
        throw new Error(
          `${operation.name} responded ${JSON.stringify(response.body)}`,
        );
      }
      // A rate limit refuses the request, and outlasts the test.
      if (response?.body.code === 'rate_limited') {
        return undefined;
      }
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function repeatAction([kind, { run, intervalMs, maxCount }]) {
    const ids = [];
    for (let index = 0; index < maxCount && !isStopped; index++) {
      ids.push((await run(index))?.id);
      await sleep(intervalMs);
    }
    return [kind, ids.filter(Boolean).sort()];
  }

  const actions = Object.entries(defineActions(workspace, callOperation)).map(
    repeatAction,
  );
  const settled = Promise.allSettled(actions);
  return async () => {
    isStopped = true;
    await settled;
    return Object.fromEntries(await Promise.all(actions));
  };
}
