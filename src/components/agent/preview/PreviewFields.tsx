import {
  listArgumentFields,
  type AgentStep,
  type ArgumentField,
  type StepReference,
} from '@worksprig/core/agent';
import { tagContacts } from '@worksprig/core/contacts';
import { createDesignFromTemplate } from '@worksprig/core/designs';
import { View } from 'react-native';
import { Text } from '../../ui';
import { BlockList } from './BlockList';
import { DesignPreview } from './DesignPreview';
import { formatArgument } from './formatArgument';

interface FieldChangeProps {
  field: ArgumentField;
  /** Undefined for a record that is created. */
  before: unknown;
  /** Undefined for a record that is deleted. */
  after: unknown;
  references: StepReference[];
}

function BlocksChange({ field: { label }, before, after }: FieldChangeProps) {
  return (
    <>
      {Array.isArray(before) && (
        <BlockList label={`${label} before`} blocks={before} />
      )}
      {Array.isArray(after) && (
        <BlockList label={before ? `${label} after` : label} blocks={after} />
      )}
    </>
  );
}

function ValueChange({ field, before, after, references }: FieldChangeProps) {
  const oldText = formatArgument(
    field,
    before === undefined ? after : before,
    references,
  );
  const newText =
    after === undefined ? oldText : formatArgument(field, after, references);
  if (!oldText && !newText) {
    return null;
  }
  const isChanged = oldText !== newText;
  return (
    <View className="flex-row gap-3">
      <Text variant="small" tone="muted" className="w-24">
        {field.label}
      </Text>
      <View className="flex-1">
        {isChanged && (
          <Text variant="small" tone="muted">
            Was: {oldText || 'none'}
          </Text>
        )}
        <Text
          selectable
          variant={isChanged ? 'label' : 'small'}
          tone={isChanged ? 'success-ink' : 'ink'}
        >
          {newText || 'None'}
        </Text>
      </View>
    </View>
  );
}

/** Each field of a write, with its value before and after. */
export function PreviewFields({
  step: { tool, args, preview, targets },
}: {
  step: AgentStep;
}) {
  // Tags are shown beside each contact.
  if (!preview || tool === tagContacts.name) {
    return null;
  }
  const { before, after } = preview;
  return (
    <View className="gap-2">
      {tool === createDesignFromTemplate.name && <DesignPreview args={args} />}
      {listArgumentFields({ ...before, ...after }).map(field => {
        const FieldChange =
          field.kind === 'blocks' ? BlocksChange : ValueChange;
        return (
          <FieldChange
            key={field.name}
            field={field}
            before={before[field.name]}
            after={after[field.name]}
            references={targets?.references ?? []}
          />
        );
      })}
    </View>
  );
}
