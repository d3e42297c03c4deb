import type { TextSelection } from '@worksprig/core/blocks';
import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { useFormField } from '../useFormField';

export type TextCommand = (selection: TextSelection) => TextSelection;

type Range = Omit<TextSelection, 'text'>;

/** Connects an `Input` to the form field `name`, and applies commands at its selection. */
export function useTextCommands(name: string) {
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const inputRef = useRef<TextInput>(null);
  const selectedRange = useRef<Range>({ start: Infinity, end: Infinity });
  // The selection is controlled only right after a command: on Android it would fight the keyboard.
  const [requestedRange, setRequestedRange] = useState<Range>();

  useEffect(() => {
    if (requestedRange) {
      inputRef.current?.focus();
    }
  }, [requestedRange]);

  function getSelection(): TextSelection {
    const { start, end } = selectedRange.current;
    return {
      text: value,
      start: Math.min(start, value.length),
      end: Math.min(end, value.length),
    };
  }

  function applyCommand(command: TextCommand): void {
    const { text, ...range } = command(getSelection());
    selectedRange.current = range;
    setValue(text);
    setRequestedRange(range);
  }

  const inputProps = {
    ref: inputRef,
    value,
    selection: requestedRange,
    isInvalid: error !== undefined,
    onBlur: markTouched,
    onChangeText(text: string) {
      setRequestedRange(undefined);
      setValue(text);
    },
    onSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent) {
      selectedRange.current = nativeEvent.selection;
      setRequestedRange(undefined);
    },
  };
  return { inputProps, error, getSelection, applyCommand };
}
