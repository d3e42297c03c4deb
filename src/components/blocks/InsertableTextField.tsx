import { insertText } from '@worksprig/core/blocks';
import { useContext } from 'react';
import { View } from 'react-native';
import { useTextCommands } from '../../hooks/blocks/useTextCommands';
import { FieldFrame, Input, type FieldProps } from '../ui';
import { TextInserterContext } from './TextInserterContext';

/** A one-line field with the insert button of the surrounding `TextInserterContext`. */
export function InsertableTextField({ name, label, hint }: FieldProps) {
  const inserter = useContext(TextInserterContext);
  const { inputProps, error, applyCommand } = useTextCommands(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View className="justify-center">
        <Input label={label} className={inserter && 'pr-12'} {...inputProps} />
        {inserter && (
          <View className="absolute right-0.5">
            <inserter.InsertButton
              onInsert={text =>
                applyCommand(selection => insertText(selection, text))
              }
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
