import * as z from 'zod';
import { customFieldNameSchema, MAX_CUSTOM_FIELD_COUNT } from '../contacts';

export const IMPORT_FIELD_LABELS = {
  email: 'Email',
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  phone: 'Phone',
  tags: 'Tags',
  notes: 'Notes',
  consent: 'Consent',
  consentSource: 'Consent source',
  consentAt: 'Consent date',
  unsubscribed: 'Unsubscribed',
  bounced: 'Bounced',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];
export const MAX_COLUMN_COUNT = 1000;

const columnListSchema = z.array(z.string()).max(MAX_COLUMN_COUNT);

/** Column names by field. For a field with one value, the first filled column wins. */
export const mappingSchema = z
  .strictObject({
    ...(Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, columnListSchema]),
    ) as Record<ImportField, typeof columnListSchema>),
    customFields: z
      .record(customFieldNameSchema, columnListSchema)
      .refine(
        fields => Object.keys(fields).length <= MAX_CUSTOM_FIELD_COUNT,
        `Use at most ${MAX_CUSTOM_FIELD_COUNT} custom fields.`,
      ),
  })
  .partial();

export type ImportMapping = z.infer<typeof mappingSchema>;

// A column's target is an `ImportField`, a prefixed custom field name, or '' when it is not imported.
const CUSTOM_TARGET_PREFIX = 'custom:';

export function buildCustomTarget(fieldName: string): string {
  const maxLength = customFieldNameSchema.maxLength ?? undefined;
  return CUSTOM_TARGET_PREFIX + fieldName.slice(0, maxLength).trim();
}

function listTargets({
  customFields = {},
  ...fields
}: ImportMapping): Map<string, string[]> {
  const targets = new Map(Object.entries(fields));
  for (const [name, columns] of Object.entries(customFields)) {
    targets.set(buildCustomTarget(name), columns);
  }
  return targets;
}

export function listMappedColumns(mapping: ImportMapping): string[] {
  return [...listTargets(mapping).values()].flat();
}

export function getColumnTarget(
  mapping: ImportMapping,
  column: string,
): string {
  const entry = [...listTargets(mapping)].find(([, columns]) =>
    columns.includes(column),
  );
  return entry?.[0] ?? '';
}

export function setColumnTarget(
  mapping: ImportMapping,
  column: string,
  newTarget: string,
): ImportMapping {
  const targets = listTargets(mapping);
  const result: ImportMapping = {};
  for (const target of new Set([...targets.keys(), newTarget])) {
    const columns = (targets.get(target) ?? []).filter(name => name !== column);
    if (target === newTarget) {
      columns.push(column);
    }
    if (target === '' || columns.length === 0) {
      continue;
    }
    if (target.startsWith(CUSTOM_TARGET_PREFIX)) {
      const name = target.slice(CUSTOM_TARGET_PREFIX.length);
      result.customFields = { ...result.customFields, [name]: columns };
    } else {
      result[target as ImportField] = columns;
    }
  }
  return result;
}
