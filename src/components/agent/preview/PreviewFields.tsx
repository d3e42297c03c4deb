import {
  listArgumentFields,
  type AgentStep,
  type ArgumentField,
  type StepReference,
  type ToolArguments,
} from '@worksprig/core/agent';
import type { SiteBlock } from '@worksprig/core/blocks';
import { tagContacts } from '@worksprig/core/contacts';
import { createDesignFromTemplate } from '@worksprig/core/designs';
import type { SitePage } from '@worksprig/core/sites';
import { View } from 'react-native';
import { FileImage, Row, RowGroup, Text } from '../../ui';
import { BlockChanges, PageChanges } from './BlockChanges';
import { DesignPreview } from './DesignPreview';
import { describeListItem, formatArgument } from './formatArgument';

const MAX_INLINE_TEXT_LENGTH = 36;

interface FieldChangeProps {
  field: ArgumentField;
  /** Undefined for a record that is created. */
  before: unknown;
  /** Undefined for a record that is deleted. */
  after: unknown;
  references: StepReference[];
}

function ImageList({ label, fileIds }: { label: string; fileIds: string[] }) {
  return (
    <View className="flex-row gap-3">
      <Text variant="small" tone="muted" className="w-24">
        {label}
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-2">
        {fileIds.length === 0 && <Text variant="small">None</Text>}
        {fileIds.map((fileId, index) => (
          <FileImage
            key={index}
            fileId={fileId}
            label={`Image ${index + 1}`}
            width={320}
            resizeMode="contain"
            className="h-14 w-14"
          />
        ))}
      </View>
    </View>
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
  const isInline =
    Math.max(oldText.length, newText.length) <= MAX_INLINE_TEXT_LENGTH;
  return (
    <View className={isInline ? 'flex-row gap-3' : ''}>
      <Text variant="small" tone="muted" className={isInline ? 'w-24' : ''}>
        {field.label}
      </Text>
      <View className={isInline ? 'flex-1' : ''}>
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

function FieldChange(props: FieldChangeProps) {
  const { field, before, after } = props;
  switch (field.kind) {
    case 'blocks':
    case 'siteBlocks':
      return (
        <BlockChanges
          label={field.label}
          before={before as SiteBlock[] | undefined}
          after={after as SiteBlock[]}
        />
      );
    case 'pages':
      return (
        <PageChanges
          before={before as SitePage[]}
          after={after as SitePage[]}
        />
      );
    case 'list':
      return (
        <RowGroup>
          {(after as ToolArguments[]).map((item, index) => (
            <Row key={index} {...describeListItem(item, props.references)} />
          ))}
        </RowGroup>
      );
    case 'images':
      return (
        <>
          {Array.isArray(before) && (
            <ImageList label={`${field.label} before`} fileIds={before} />
          )}
          <ImageList label={field.label} fileIds={after as string[]} />
        </>
      );
    default:
      return <ValueChange {...props} />;
  }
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
      {listArgumentFields({ ...before, ...after }).map(field => (
        <FieldChange
          key={field.name}
          field={field}
          before={before[field.name]}
          after={after[field.name]}
          references={targets?.references ?? []}
        />
      ))}
    </View>
  );
}
