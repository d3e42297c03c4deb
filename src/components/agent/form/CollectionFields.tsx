import type { ToolArguments } from '@worksprig/core/agent';
import {
  MAX_SEGMENT_RULE_COUNT,
  type CustomFields,
  type SegmentRule,
} from '@worksprig/core/contacts';
import { PRESS_KIT_LIMITS } from '@worksprig/core/pressKits';
import type { ReactNode } from 'react';
import { useCustomFieldNames } from '../../../hooks/contacts/useContacts';
import { useFormField } from '../../../hooks/useFormField';
import { AddImageButtons } from '../../blocks/AddImageButtons';
import { ListField } from '../../blocks/ListField';
import { RuleCard } from '../../contacts/segments/RuleCard';
import { createRule } from '../../contacts/segments/ruleOptions';
import {
  Button,
  Card,
  FieldFrame,
  FileImage,
  IconButton,
  Input,
  TextField,
  type FieldProps,
} from '../../ui';

/** A field's name may hold dots, so it cannot be part of a form path. */
export function CustomValueFields({ name }: { name: string }) {
  const { value: fields, setValue } = useFormField<CustomFields>(name);
  return Object.entries(fields).map(([label, text]) => (
    <FieldFrame key={label} label={label}>
      <Input
        label={label}
        value={text}
        onChangeText={newText => setValue({ ...fields, [label]: newText })}
      />
    </FieldFrame>
  ));
}

export function RulesField() {
  const { value: rules, setValue } = useFormField<SegmentRule[]>('rules');
  const customFieldNames = useCustomFieldNames();
  return (
    <>
      {rules.map((rule, index) => (
        <RuleCard
          key={index}
          index={index}
          heading={`Rule ${index + 1}`}
          customFieldNames={customFieldNames}
          onRemove={() => setValue(rules.filter(other => other !== rule))}
        />
      ))}
      <Button
        label="Add a rule"
        icon="plus"
        variant="secondary"
        isDisabled={rules.length >= MAX_SEGMENT_RULE_COUNT}
        onPress={() => setValue([...rules, createRule('tag')])}
      />
    </>
  );
}

interface ObjectListFieldProps extends FieldProps {
  itemLabel: string;
  renderItem(item: ToolArguments, path: string): ReactNode;
}

/** Its items can be edited or removed. */
export function ObjectListField({
  name,
  label,
  itemLabel,
  renderItem,
}: ObjectListFieldProps) {
  const { value: items, error, setValue } = useFormField<ToolArguments[]>(name);
  if (items.length === 0 && !error) {
    return null;
  }
  return (
    <FieldFrame label={label} error={error}>
      {items.map((item, index) => (
        <Card
          key={index}
          overline={`${itemLabel} ${index + 1}`}
          action={
            items.length > 1 && (
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove ${itemLabel.toLowerCase()} ${index + 1}`}
                onPress={() => setValue(items.filter(other => other !== item))}
              />
            )
          }
        >
          {renderItem(item, `${name}.${index}`)}
        </Card>
      ))}
    </FieldFrame>
  );
}

export function ImagesField(props: FieldProps) {
  return (
    <ListField<string>
      {...props}
      itemName="image"
      maxCount={PRESS_KIT_LIMITS.assets}
      hasTallItems
      renderItem={(fileId, index) => (
        <FileImage
          fileId={fileId}
          label={`Image ${index + 1}`}
          resizeMode="contain"
          className="h-24"
        />
      )}
      renderAddButton={addImage => (
        <AddImageButtons label="Add image" onAdd={addImage} />
      )}
    />
  );
}

export function LinksField(props: FieldProps) {
  return (
    <ListField<string>
      {...props}
      itemName="link"
      maxCount={PRESS_KIT_LIMITS.links}
      hasTallItems
      renderItem={(_url, index) => (
        <TextField
          name={`${props.name}.${index}`}
          label={`Link ${index + 1}`}
          kind="url"
        />
      )}
      renderAddButton={addLink => (
        <Button
          label="Add link"
          icon="plus"
          variant="secondary"
          onPress={() => addLink('')}
        />
      )}
    />
  );
}
