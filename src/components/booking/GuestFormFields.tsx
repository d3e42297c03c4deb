import { MAX_QUESTION_COUNT } from '@worksprig/core/booking';
import { LIMITS } from '@worksprig/core/common';
import { listMailingLists } from '@worksprig/core/mailingLists';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { ValueSelectField } from '../calendar/ValueSelectField';
import { Button, IconButton, TextField } from '../ui';

export function QuestionsField() {
  const { value: questions, setValue } = useFormField<string[]>('questions');
  return (
    <>
      {questions.map((_question, index) => (
        <View key={index} className="flex-row gap-1">
          <View className="flex-1">
            <TextField
              name={`questions.${index}`}
              label={`Question ${index + 1}`}
            />
          </View>
          <View className="pt-7">
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove question ${index + 1}`}
              onPress={() =>
                setValue(
                  questions.filter(
                    (_other, otherIndex) => otherIndex !== index,
                  ),
                )
              }
            />
          </View>
        </View>
      ))}
      {questions.length < MAX_QUESTION_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add a question"
          onPress={() => setValue([...questions, ''])}
        />
      )}
    </>
  );
}

export function MailingListField() {
  const lists =
    useOperationQuery(listMailingLists, { limit: LIMITS.pageSize }).data
      ?.items ?? [];
  return (
    <ValueSelectField
      name="mailingListId"
      label="Mailing list"
      hint="Guests get an unticked box to join it, and then confirm by email."
      values={[null, ...lists.map(list => list.id)]}
      formatValue={id => lists.find(list => list.id === id)?.name ?? 'None'}
    />
  );
}
