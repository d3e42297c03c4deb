import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import type { CompletionRequest, ScriptedReply } from './script';

const BYTES_PER_TOKEN = 4;

function countTokens(value: unknown): number {
  return Math.ceil(Buffer.byteLength(JSON.stringify(value)) / BYTES_PER_TOKEN);
}

function buildUsage(
  request: CompletionRequest,
  message: object,
  scriptedTotal: number | undefined,
) {
  const answerTokens = countTokens(message);
  const total =
    scriptedTotal ??
    countTokens([request.messages, request.tools]) + answerTokens;
  const completionTokens = Math.min(answerTokens, total);
  return {
    prompt_tokens: total - completionTokens,
    completion_tokens: completionTokens,
    total_tokens: total,
  };
}

export function buildCompletion(
  request: CompletionRequest,
  { content, toolCalls, finishReason, totalTokens }: ScriptedReply,
) {
  const message = {
    role: 'assistant',
    content: content ?? null,
    tool_calls: toolCalls?.map(call => ({
      id: `call_${randomUUID().slice(0, 8)}`,
      type: 'function',
      function: {
        name: call.name,
        arguments:
          typeof call.arguments === 'string'
            ? call.arguments
            : JSON.stringify(call.arguments),
      },
    })),
  };
  return {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: 'scripted-stand-in',
    choices: [
      {
        index: 0,
        message,
        finish_reason: finishReason ?? (toolCalls ? 'tool_calls' : 'stop'),
      },
    ],
    usage:
      totalTokens === null
        ? undefined
        : buildUsage(request, message, totalTokens),
  };
}

/** A chat-completions server on a free loopback port, which answers with `getReply`. */
export async function startModelServer(
  getReply: (
    request: CompletionRequest,
    headers: IncomingHttpHeaders,
  ) => ScriptedReply | Promise<ScriptedReply>,
) {
  const app = express();
  app.post(
    '/v1/chat/completions',
    express.json({ limit: '2mb' }),
    async ({ body, headers }, response) => {
      const reply = await getReply(body, headers);
      if (reply.rawResponse) {
        response
          .status(reply.rawResponse.status)
          .type('json')
          .send(reply.rawResponse.body);
      } else {
        response.json(buildCompletion(body, reply));
      }
    },
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
