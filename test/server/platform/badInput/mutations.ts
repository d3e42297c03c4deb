import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as z from 'zod';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);

/** Multiplies the number of requests, for a longer run than the one in `npm test`. */
export const CASE_FACTOR = Number(process.env.BAD_INPUT_FACTOR ?? 1);

const EXAMPLES_BY_FORMAT = {
  date: '2097-06-17',
  'date-time': '2097-06-17T08:00:00.000Z',
  email: 'ada@example.com',
  uri: 'https://example.com/',
};

function listVariants(schema) {
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
}

/** A small value for a JSON Schema node that the sample input omits. */
function buildExample(node) {
  const [schema] = listVariants(node);
  const fixedValue = schema.const ?? schema.enum?.[0] ?? schema.default;
  if (fixedValue !== undefined) {
    return fixedValue;
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(name => [
          name,
          buildExample(schema.properties?.[name] ?? {}),
        ]),
      );
    case 'array':
      return Array(schema.minItems ?? 0).fill(buildExample(schema.items ?? {}));
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      if (schema.pattern?.startsWith('^#')) {
        return '#336699';
      }
      return schema.format === 'uuid'
        ? randomUUID()
        : (EXAMPLES_BY_FORMAT[schema.format] ?? 'text');
  }
}

function matchesVariant(schema, value) {
  if (value === undefined || value === null) {
    return false;
  }
  if (schema.type === 'array') {
    return Array.isArray(value);
  }
  return Object.entries(schema.properties ?? {}).every(
    ([name, field]) => field.const === undefined || field.const === value[name],
  );
}

/** Yields copies of `sample` in which the value at one path is replaced. */
function* generateMutations(node, sample, path, listValues) {
  for (const schema of listVariants(node)) {
    let value = matchesVariant(schema, sample) ? sample : buildExample(schema);
    if (schema.items && value.length === 0) {
      value = [buildExample(schema.items)];
    }
    if (path.length > 0) {
      for (const badValue of listValues(schema, value, path.at(-1))) {
        yield { path, badValue, input: badValue };
      }
    }
    const children = schema.items ? { 0: schema.items } : schema.properties;
    for (const [key, child] of Object.entries(children ?? {})) {
      for (const mutation of generateMutations(
        child,
        value[key],
        [...path, key],
        listValues,
      )) {
        const input = schema.items
          ? value.with(0, mutation.input)
          : { ...value, [key]: mutation.input };
        yield { ...mutation, input };
      }
    }
  }
}

/** Every single-field change of `sample`, at any depth of the operation's input schema. */
export function listMutations(operation, sample, listValues) {
  const schema = z.toJSONSchema(operation.input, {
    io: 'input',
    unrepresentable: 'any',
  });
  return [...generateMutations(schema, sample, [], listValues)];
}

/** A seeded selection of at most `count` items, times `CASE_FACTOR`. */
export function selectCases(items, count) {
  const length = Math.min(items.length, count * CASE_FACTOR);
  const [selection] = fc.sample(
    fc.shuffledSubarray(items, { minLength: length, maxLength: length }),
    { seed: SEED, numRuns: 1 },
  );
  return selection;
}

export function describeMutation({ path, badValue }) {
  return `${path.join('.')} = ${JSON.stringify(badValue).slice(0, 60)}`;
}
