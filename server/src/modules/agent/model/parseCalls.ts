import { isDeepStrictEqual } from 'node:util';
import { tagContacts } from '@worksprig/core/contacts';
import type { z } from 'zod';
import type { MemberContext } from '../../../platform/context';
import { ValidationError } from '../../../platform/errors';
import { parseInput } from '../../../platform/http/input';
import type { ModelReply, ToolCall } from '../../../platform/model/reply';
import type { OutlineItem, RunPlan, StepRow, ValidCall } from '../tables';
import { findToolOperation } from '../tools/catalogue';
import { isJsonObject } from '../tools/records';
import { TRUNCATION_MARKER } from '../tools/results';
import { coerceArguments, parseJson } from './coerceArguments';
import { OUTLINE_TOOL_NAME, outlineSchema } from './toolSchemas';

const MAX_REPORTED_ERROR_COUNT = 5;

function parseArguments<Schema extends z.ZodType>(
  { actor }: MemberContext,
  schema: Schema,
  text: string,
) {
  const args = parseJson(text);
  if (!isJsonObject(args)) {
    throw new ValidationError({ arguments: 'Not a complete JSON object.' });
  }
  return parseInput(schema, coerceArguments(schema, args, actor.timeZone));
}

function requireOperation(context: MemberContext, name: string) {
  const operation = findToolOperation(context, name);
  if (!operation) {
    throw new ValidationError({
      tool: `No tool is named ${JSON.stringify(name.slice(0, 64))}.`,
    });
  }
  return operation;
}

function parseOutline(context: MemberContext, call: ToolCall): OutlineItem[] {
  const { steps } = parseArguments(context, outlineSchema, call.arguments);
  steps.forEach(step => requireOperation(context, step.tool));
  return steps;
}

/** Whether `call` proposes again what a person edited out of `step`. */
function repeatsEditedProposal(call: ValidCall, step: StepRow): boolean {
  const { originalArgs } = step.log;
  if (!originalArgs || step.tool !== call.tool) {
    return false;
  }
  if (isDeepStrictEqual(call.args, originalArgs)) {
    return true;
  }
  if (call.tool !== tagContacts.name) {
    return false;
  }
  const listTags = (args: unknown) => tagContacts.input.parse(args).add;
  return listTags(call.args).some(
    tag =>
      listTags(originalArgs).includes(tag) &&
      !listTags(step.args).includes(tag),
  );
}

function parseToolCall(
  context: MemberContext,
  { name, arguments: text }: ToolCall,
  steps: StepRow[],
): ValidCall {
  const operation = requireOperation(context, name);
  if (text.includes(TRUNCATION_MARKER)) {
    throw new ValidationError({
      arguments:
        'This would save text that you saw only in part. Leave that field out.',
    });
  }
  // Some servers send no text for a call without arguments.
  const argumentText = operation.effect === 'read' ? text || '{}' : text;
  const call = {
    tool: name,
    args: parseArguments(context, operation.input, argumentText),
  };
  if (steps.some(step => repeatsEditedProposal(call, step))) {
    throw new ValidationError({
      arguments:
        'The user replaced this with their own edit. Do not propose it again.',
    });
  }
  return call;
}

/** Sorts the calls of `reply` into a new outline, calls to run and calls to repair. */
export function parseCalls(
  context: MemberContext,
  reply: ModelReply,
  outline: OutlineItem[],
  steps: StepRow[],
): RunPlan {
  const plan: RunPlan = { outline, queuedCalls: [], invalidCalls: [] };
  for (const call of reply.toolCalls) {
    try {
      if (reply.isTruncated && call === reply.toolCalls.at(-1)) {
        throw new ValidationError({
          arguments: 'Cut off at the length limit. Send a shorter call.',
        });
      }
      if (call.name === OUTLINE_TOOL_NAME) {
        plan.outline = parseOutline(context, call);
      } else {
        plan.queuedCalls.push(parseToolCall(context, call, steps));
      }
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      const messages = Object.entries(error.problem.errors ?? {}).map(
        ([field, message]) => `${field}: ${message}`,
      );
      plan.invalidCalls.push({
        // Servers reject a transcript whose tool names hold other characters.
        tool: call.name.replace(/\W/g, '_').slice(0, 64) || 'unknown',
        error: messages.slice(0, MAX_REPORTED_ERROR_COUNT).join(' '),
      });
    }
  }
  return plan;
}
