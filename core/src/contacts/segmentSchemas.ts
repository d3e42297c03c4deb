import * as z from 'zod';
import {
  dateSchema,
  defineRequiredText,
  defineText,
  idSchema,
} from '../common';
import {
  consentSchema,
  customFieldNameSchema,
  tagSchema,
} from './contactSchemas';

export const MAX_SEGMENT_RULE_COUNT = 30;

export const TEXT_RULE_FIELDS = [
  'email',
  'firstName',
  'lastName',
  'phone',
] as const;

/** Rule fields whose facts belong to other modules. */
export const ACTIVITY_RULE_FIELDS = [
  'opened',
  'clicked',
  'booked',
  'signed',
] as const;

export const segmentRuleSchema = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('tag'),
    op: z.enum(['has', 'lacks']),
    value: tagSchema,
  }),
  z.object({
    field: z.enum(TEXT_RULE_FIELDS),
    op: z.enum(['equals', 'contains']),
    value: defineText(200).min(1),
  }),
  z.object({
    field: z.literal('custom'),
    name: customFieldNameSchema,
    op: z.enum(['equals', 'contains']),
    value: defineText(200).min(1),
  }),
  z.object({
    field: z.literal('createdAt'),
    op: z.enum(['before', 'after']),
    value: dateSchema,
  }),
  z.object({
    field: z.literal('consent'),
    op: z.literal('equals'),
    value: consentSchema,
  }),
  // `value` narrows the rule to one record, such as a campaign. Without it any record matches.
  z.object({
    field: z.enum(ACTIVITY_RULE_FIELDS),
    op: z.enum(['has', 'lacks']),
    value: idSchema.optional(),
  }),
]);

export const segmentFieldsSchema = z.object({
  name: defineRequiredText(100),
  match: z.enum(['all', 'any']),
  rules: z.array(segmentRuleSchema).max(MAX_SEGMENT_RULE_COUNT),
});

export const segmentCriteriaSchema = z.object({
  match: segmentFieldsSchema.shape.match.default('all'),
  rules: segmentFieldsSchema.shape.rules.default([]),
});

export const segmentSchema = segmentFieldsSchema.extend({
  id: z.string(),
  workspaceId: z.string(),
  createdAt: z.string(),
});

export type ActivityRuleField = (typeof ACTIVITY_RULE_FIELDS)[number];
export type Segment = z.infer<typeof segmentSchema>;
export type SegmentCriteria = z.infer<typeof segmentCriteriaSchema>;
export type SegmentFields = z.infer<typeof segmentFieldsSchema>;
export type SegmentRule = z.infer<typeof segmentRuleSchema>;
