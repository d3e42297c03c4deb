import { defineRequiredText, type Operation } from '@worksprig/core/common';
import { z } from 'zod';
import { MAX_STEP_COUNT } from '../limits';

export const OUTLINE_TOOL_NAME = 'outline_plan';

export const outlineSchema = z.object({
  steps: z
    .array(
      z.object({
        tool: z.string(),
        title: defineRequiredText(200).describe('A few plain words'),
      }),
    )
    .min(1)
    .max(MAX_STEP_COUNT),
});

// The server validates these itself, and they would double the size of a schema.
const OMITTED_KEYWORDS = [
  'pattern',
  'minLength',
  'maxLength',
  'maxItems',
  'maximum',
  'propertyNames',
  'default',
];

function buildToolSchema(name: string, description: string, input: z.ZodType) {
  const parameters: Record<string, unknown> = z.toJSONSchema(input, {
    io: 'input',
    override({ jsonSchema }) {
      for (const keyword of OMITTED_KEYWORDS) {
        delete jsonSchema[keyword];
      }
      // A server that enforces this format would demand a UTC offset.
      if (jsonSchema.format === 'date-time') {
        delete jsonSchema.format;
        jsonSchema.description ??= 'YYYY-MM-DDTHH:mm';
      }
    },
  });
  delete parameters.$schema;
  return {
    type: 'function' as const,
    function: { name, description, parameters },
  };
}

export const OUTLINE_TOOL_SCHEMA = buildToolSchema(
  OUTLINE_TOOL_NAME,
  'Set the remaining steps, to be given their tools',
  outlineSchema,
);

export function buildOperationSchema({ name, summary, input }: Operation) {
  return buildToolSchema(name, summary, input);
}
