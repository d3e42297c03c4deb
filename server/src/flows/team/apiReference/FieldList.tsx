import { joinDetails } from '@worksprig/core/common';
import type { JsonSchema } from './jsonSchemas';

function isSchemaObject(value: unknown): value is JsonSchema {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function describeType(schema: JsonSchema): string {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return [...new Set(variants.map(describeType))].join(' or ');
  }
  const allowedValues =
    schema.const === undefined ? schema.enum : [schema.const];
  if (allowedValues) {
    return allowedValues.map(value => JSON.stringify(value)).join(' | ');
  }
  if (isSchemaObject(schema.items)) {
    return `array of ${describeType(schema.items)}`;
  }
  return schema.format ?? [schema.type ?? 'any'].flat().join(' or ');
}

function describeBound(label: string, bound: number | undefined) {
  // zod bounds every integer by the safe range, which is no rule of the field.
  return (
    bound !== undefined &&
    Math.abs(bound) < Number.MAX_SAFE_INTEGER &&
    `${label} ${bound}`
  );
}

function describeField(schema: JsonSchema): string {
  return joinDetails(
    describeType(schema),
    describeBound('min', schema.minimum),
    describeBound('max', schema.maximum ?? schema.maxLength ?? schema.maxItems),
    schema.default !== undefined && `default ${JSON.stringify(schema.default)}`,
    schema.description,
  );
}

/** The object shapes that a value of `schema`, or an item of it, can have. */
function listObjectShapes(schema: JsonSchema): JsonSchema[] {
  if (schema.properties) {
    return [schema];
  }
  return [schema.items, schema.anyOf, schema.oneOf, schema.allOf]
    .flat()
    .filter(isSchemaObject)
    .flatMap(listObjectShapes);
}

export function FieldList({
  schema,
  marksRequired,
}: {
  schema: JsonSchema;
  marksRequired: boolean;
}) {
  return listObjectShapes(schema).map(
    ({ properties = {}, required = [] }, index) => (
      <ul key={index}>
        {Object.entries(properties).map(
          ([name, field]) =>
            isSchemaObject(field) && (
              <li key={name}>
                <code>{name}</code>
                {marksRequired && required.includes(name) && <b>required</b>}
                {describeField(field)}
                <FieldList schema={field} marksRequired={marksRequired} />
              </li>
            ),
        )}
      </ul>
    ),
  );
}
