import { getIn, useFormikContext } from 'formik';
import { View } from 'react-native';
import {
  ActionMenu,
  Icon,
  IconButton,
  Text,
  Touchable,
  useConfirm,
} from '../ui';
import type { BlockDefinition, TypedBlock } from './blockDefinition';

interface BlockCardProps {
  block: TypedBlock;
  path: string;
  definition: BlockDefinition;
  isExpanded: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  canDuplicate: boolean;
  onExpandedChange(isExpanded: boolean): void;
  onMove(offset: -1 | 1): void;
  onDuplicate(): void;
  onRemove(): void;
}

function findFirstMessage(errors: unknown): string | undefined {
  return typeof errors === 'string'
    ? errors
    : Object.values(errors ?? {})
        .map(findFirstMessage)
        .find(Boolean);
}

export function BlockCard({
  block,
  path,
  definition,
  isExpanded,
  canMoveUp,
  canMoveDown,
  canDuplicate,
  onExpandedChange,
  onMove,
  onDuplicate,
  onRemove,
}: BlockCardProps) {
  const confirm = useConfirm();
  const { errors, submitCount } = useFormikContext();
  const errorMessage = findFirstMessage(getIn(errors, path));
  const { label, icon, renderFields } = definition;
  const noun = label.toLowerCase();
  const fields = isExpanded && renderFields?.(path);

  async function requestRemoval() {
    const isBlank =
      JSON.stringify(block) === JSON.stringify(definition.createBlock());
    if (
      isBlank ||
      (await confirm({
        title: `Remove this ${noun}?`,
        message: 'Its content will be lost.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    ) {
      onRemove();
    }
  }

  const title = (
    <View className="min-h-11 flex-row items-center gap-2 pl-3">
      <Icon name={icon} size={18} tone={fields ? 'action' : 'muted'} />
      <Text variant="overline" tone="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
  const summary = (
    <View className="gap-2 px-3 pb-3">
      {definition.renderSummary(block)}
      {errorMessage ? (
        <Text variant="small" tone={submitCount > 0 ? 'danger-ink' : 'muted'}>
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
  const collapsedBody = renderFields ? (
    <Touchable onPress={() => onExpandedChange(true)}>{summary}</Touchable>
  ) : (
    summary
  );

  return (
    <View
      className={`rounded-xl border ${fields ? 'border-action bg-page' : 'border-line bg-surface'}`}
    >
      <View className="flex-row items-center">
        <View className="flex-1">
          {renderFields ? (
            <Touchable
              aria-label={`Edit ${noun}`}
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
            >
              {title}
            </Touchable>
          ) : (
            title
          )}
        </View>
        <IconButton
          icon="arrow-up"
          label={`Move ${noun} up`}
          variant="plain"
          isDisabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${noun} down`}
          variant="plain"
          isDisabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
        <ActionMenu
          label={`More ${noun} actions`}
          title={label}
          variant="plain"
          actions={[
            canDuplicate && {
              label: 'Duplicate',
              icon: 'content-copy',
              onPress: onDuplicate,
            },
            {
              label: 'Remove',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: requestRemoval,
            },
          ]}
        />
      </View>
      {fields ? (
        <View className="gap-3 px-3 pb-3">{fields}</View>
      ) : (
        collapsedBody
      )}
    </View>
  );
}
