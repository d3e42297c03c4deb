import {
  getSelectedText,
  insertText,
  toggleList,
  toggleStyle,
} from '@worksprig/core/blocks';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import {
  useTextCommands,
  type TextCommand,
} from '../../hooks/blocks/useTextCommands';
import type { IconName } from '../../theme/iconNames';
import { IconButton, Input, Text, type FieldProps } from '../ui';
import { LinkSheet } from './LinkSheet';
import { TextInserterContext } from './TextInserterContext';

const FORMAT_TOOLS: { label: string; icon: IconName; command: TextCommand }[] =
  [
    {
      label: 'Bold',
      icon: 'format-bold',
      command: selection => toggleStyle(selection, 'bold'),
    },
    {
      label: 'Italic',
      icon: 'format-italic',
      command: selection => toggleStyle(selection, 'italic'),
    },
    {
      label: 'Bulleted list',
      icon: 'format-list-bulleted',
      command: selection => toggleList(selection, 'bulletList'),
    },
    {
      label: 'Numbered list',
      icon: 'format-list-numbered',
      command: selection => toggleList(selection, 'numberedList'),
    },
  ];

/** A text area with a formatting toolbar. `label` is only read by screen readers. */
export function RichTextField({ name, label }: Omit<FieldProps, 'hint'>) {
  const inserter = useContext(TextInserterContext);
  const { inputProps, error, getSelection, applyCommand } =
    useTextCommands(name);
  const [isAddingLink, setIsAddingLink] = useState(false);
  const insertAtCaret = (text: string) =>
    applyCommand(selection => insertText(selection, text));

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap rounded-lg bg-raised">
        {FORMAT_TOOLS.map(({ command, ...buttonProps }) => (
          <IconButton
            key={buttonProps.label}
            {...buttonProps}
            variant="plain"
            onPress={() => applyCommand(command)}
          />
        ))}
        <IconButton
          icon="link-variant"
          label="Insert link"
          variant="plain"
          onPress={() => setIsAddingLink(true)}
        />
        {inserter && <inserter.InsertButton onInsert={insertAtCaret} />}
      </View>
      <Input label={label} multiline className="h-56" {...inputProps} />
      {error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {error}
        </Text>
      ) : null}
      {isAddingLink && (
        <LinkSheet
          initialLabel={getSelectedText(getSelection())}
          onInsert={insertAtCaret}
          onClose={() => setIsAddingLink(false)}
        />
      )}
    </View>
  );
}
