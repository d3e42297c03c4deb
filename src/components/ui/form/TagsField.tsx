import { matchesSearch } from '@worksprig/core/common';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormField } from '../../../hooks/useFormField';
import { Input } from '../Input';
import { Pill, PillRow } from '../Pill';
import { FieldFrame, type FieldProps } from './FieldFrame';

const MAX_SUGGESTION_COUNT = 8;

export function TagsField({
  name,
  label,
  hint,
  suggestions = [],
}: FieldProps & { suggestions?: readonly string[] }) {
  const { value, error, setValue } = useFormField<string[]>(name);
  const [draft, setDraft] = useState('');
  // The draft is the last entry of the value, so that saving without pressing Enter keeps it.
  const tags = draft.trim() ? value.slice(0, -1) : value;
  const matches = suggestions
    .filter(tag => !tags.includes(tag) && matchesSearch(tag, draft))
    .slice(0, MAX_SUGGESTION_COUNT);

  function updateTags(newTags: string[], newDraft: string) {
    setDraft(newDraft);
    setValue(
      [...new Set(newTags.map(tag => tag.trim())), newDraft.trim()].filter(
        Boolean,
      ),
    );
  }

  function handleTextChange(text: string) {
    const parts = text.split(',');
    updateTags([...tags, ...parts.slice(0, -1)], parts.at(-1) ?? '');
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map(tag => (
            <Pill
              key={tag}
              label={tag}
              accessibilityLabel={`Remove ${tag}`}
              trailingIcon="close"
              isSelected
              onPress={() =>
                updateTags(
                  tags.filter(other => other !== tag),
                  draft,
                )
              }
            />
          ))}
        </View>
      )}
      <Input
        label={label}
        kind="code"
        placeholder="Add a tag"
        value={draft}
        onChangeText={handleTextChange}
        onSubmitEditing={() => updateTags([...tags, draft], '')}
        submitBehavior="submit"
        blurOnSubmit={false}
        isInvalid={error !== undefined}
      />
      {matches.length > 0 && (
        <PillRow>
          {matches.map(tag => (
            <Pill
              key={tag}
              label={tag}
              accessibilityLabel={`Add ${tag}`}
              icon="plus"
              onPress={() => updateTags([...tags, tag], '')}
            />
          ))}
        </PillRow>
      )}
    </FieldFrame>
  );
}
