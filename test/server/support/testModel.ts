import { afterAll, beforeEach, vi } from 'vitest';
import { runDevScripts } from '../../../dev/server/model/devScripts';
import { startModelServer } from '../../../dev/server/model/modelServer';

/**
 * Starts the stand-in model until the test file ends. Call it at the top level of the file,
 * and pass its `url` as MODEL_URL. Each test starts with no requests and no queued replies.
 */
export async function startTestModel() {
  const requests = [];
  const queuedReplies = [];
  const { url, close } = await startModelServer((request, headers) => {
    requests.push({ ...request, headers });
    const reply = queuedReplies.shift() ?? runDevScripts;
    return typeof reply === 'function' ? reply(request) : reply;
  });
  afterAll(close);
  beforeEach(() => {
    requests.length = 0;
    queuedReplies.length = 0;
  });

  return {
    url,
    /** Request bodies, oldest first, each with its `headers`. */
    requests,

    /** Each is a `ScriptedReply`, or a function from the request to one. After the last, the dev scripts answer. */
    enqueueReplies(...replies) {
      queuedReplies.push(...replies);
    },

    /** Queues a reply that is sent only when the returned function is called with it. */
    deferReply() {
      let sendReply;
      queuedReplies.push(
        new Promise(resolve => {
          sendReply = resolve;
        }),
      );
      return sendReply;
    },

    waitForRequests: requestCount =>
      vi.waitUntil(() => requests.length >= requestCount, { timeout: 20_000 }),
  };
}
