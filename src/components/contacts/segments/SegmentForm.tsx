import { formatNumber, joinDetails } from '@worksprig/core/common';
import {
  createSegment,
  deleteSegment,
  MAX_SEGMENT_RULE_COUNT,
  segmentFieldsSchema,
  updateSegment,
  type Segment,
  type SegmentFields,
} from '@worksprig/core/contacts';
import { useEffect, useState } from 'react';
import { useCustomFieldNames } from '../../../hooks/contacts/useContacts';
import { useSegmentCount } from '../../../hooks/contacts/useSegmentCount';
import { useAction } from '../../../hooks/useAction';
import { useApiCall } from '../../../hooks/useApiCall';
import { pickChangedFields, useForm } from '../../../hooks/useForm';
import {
  buildOptions,
  Button,
  FormPage,
  IconButton,
  SegmentedField,
  showToast,
  Text,
  TextField,
  useConfirm,
} from '../../ui';
import { RuleCard } from './RuleCard';
import { createRule } from './ruleOptions';
import { SegmentPreview } from './SegmentPreview';

const NEW_SEGMENT: SegmentFields = { name: '', match: 'all', rules: [] };
const MATCH_OPTIONS = buildOptions({ all: 'All rules', any: 'Any rule' });
const CONJUNCTIONS = { all: 'And', any: 'Or' };

export function SegmentForm({
  segment,
  onDone,
}: {
  segment?: Segment;
  onDone(): void;
}) {
  const call = useApiCall();
  const confirm = useConfirm();
  const customFieldNames = useCustomFieldNames();
  const [initialValues] = useState<SegmentFields>(segment ?? NEW_SEGMENT);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    schema: segmentFieldsSchema,
    initialValues,
    async onSubmit(fields) {
      await (segment
        ? call(updateSegment, {
            id: segment.id,
            ...pickChangedFields(fields, initialValues),
          })
        : call(createSegment, fields));
      showToast('Segment saved');
      onDone();
    },
  });
  const { match, rules } = form.values;
  const count = useSegmentCount(form.values);
  const counts = count.query.data;

  const removeSegment = useAction(async ({ id, name }: Segment) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'The contacts in it are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteSegment, { id });
      form.resetForm();
      setIsDeleted(true);
    }
  });

  // Leaves after the reset has rendered, so that the discard guard does not ask about a deleted segment.
  useEffect(() => {
    if (isDeleted) {
      onDone();
    }
  }, [isDeleted, onDone]);

  return (
    <FormPage
      form={form}
      title={segment ? 'Edit segment' : 'New segment'}
      subtitle={
        counts &&
        joinDetails(
          `${formatNumber(counts.total)} matching`,
          `${formatNumber(counts.mailable)} mailable`,
        )
      }
      operation={updateSegment}
      actions={
        segment && (
          <IconButton
            icon="trash-can-outline"
            label="Delete segment"
            isLoading={removeSegment.isPending}
            onPress={() => removeSegment.run(segment)}
          />
        )
      }
    >
      <TextField name="name" label="Name" placeholder="Regular customers" />
      {rules.length > 1 && (
        <SegmentedField
          name="match"
          label="Contacts must meet"
          options={MATCH_OPTIONS}
        />
      )}
      {rules.length === 0 && (
        <Text variant="small" tone="muted">
          With no rules, this segment holds all your contacts.
        </Text>
      )}
      {rules.map((rule, index) => (
        <RuleCard
          key={index}
          index={index}
          heading={index === 0 ? 'Where' : CONJUNCTIONS[match]}
          customFieldNames={customFieldNames}
          onRemove={() =>
            form.setFieldValue(
              'rules',
              rules.filter(other => other !== rule),
            )
          }
        />
      ))}
      <Button
        label="Add a rule"
        icon="plus"
        variant="secondary"
        isDisabled={rules.length >= MAX_SEGMENT_RULE_COUNT}
        onPress={() =>
          form.setFieldValue('rules', [...rules, createRule('tag')])
        }
      />
      <SegmentPreview {...count} />
    </FormPage>
  );
}
