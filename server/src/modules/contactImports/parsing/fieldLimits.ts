import { validateInput } from '@worksprig/core/common';
import {
  IMPORT_FIELD_LABELS,
  type ImportField,
} from '@worksprig/core/contactImports';
import {
  contactFieldsSchema,
  customFieldValueSchema,
  tagSchema,
  type ContactFields,
} from '@worksprig/core/contacts';
import type * as z from 'zod';

const { shape } = contactFieldsSchema;

function fitsSchema(text: string, schema: z.ZodString): boolean {
  return text.length <= (schema.maxLength ?? Infinity);
}

/** A cheap sufficient test. Running the schema on every row would take as long as parsing it. */
function isClearlyWithinLimits(fields: ContactFields): boolean {
  return (
    fitsSchema(fields.firstName, shape.firstName) &&
    fitsSchema(fields.lastName, shape.lastName) &&
    fitsSchema(fields.phone ?? '', shape.phone.unwrap()) &&
    fitsSchema(fields.notes, shape.notes) &&
    fitsSchema(fields.consentSource, shape.consentSource) &&
    fitsSchema(fields.tags.join(''), tagSchema) &&
    fitsSchema(
      Object.values(fields.customFields).join(''),
      customFieldValueSchema,
    )
  );
}

/** Names each field that exceeds a contact's limits. Undefined when none does. */
export function findLimitViolation(fields: ContactFields): string | undefined {
  if (isClearlyWithinLimits(fields)) {
    return undefined;
  }
  const result = validateInput(contactFieldsSchema, fields);
  if (result.success) {
    return undefined;
  }
  const messages = Object.entries(result.errors).map(([path, message]) => {
    const [field, ...customFieldName] = path.split('.');
    const label =
      IMPORT_FIELD_LABELS[field as ImportField] ?? customFieldName.join('.');
    return `${label}: ${message}`;
  });
  return [...new Set(messages)].join(' ');
}
