import { matchesSearch } from '@worksprig/core/common';
import {
  customFieldNameSchema,
  type CustomFields,
} from '@worksprig/core/contacts';
import { getIn, useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { useCustomFieldNames } from '../../hooks/contacts/useContacts';
import { useForm } from '../../hooks/useForm';
import { useFormField } from '../../hooks/useFormField';
import {
  Button,
  FieldFrame,
  FormSheet,
  IconButton,
  Input,
  Notice,
  Pill,
  TextField,
} from '../ui';

const newFieldSchema = z.object({ name: customFieldNameSchema });

interface AddFieldSheetProps {
  usedNames: string[];
  onAdd(name: string): void;
  onClose(): void;
}

function AddFieldSheet({ usedNames, onAdd, onClose }: AddFieldSheetProps) {
  const knownNames = useCustomFieldNames();
  const form = useForm({
    schema: newFieldSchema,
    initialValues: { name: '' },
    // "city" joins an existing "City", so that one segment rule finds both.
    onSubmit: async ({ name }) =>
      onAdd(
        [...usedNames, ...knownNames].find(
          known => known.toLowerCase() === name.toLowerCase(),
        ) ?? name,
      ),
  });
  const suggestions = knownNames.filter(
    name => !usedNames.includes(name) && matchesSearch(name, form.values.name),
  );
  return (
    <FormSheet
      form={form}
      title="Add a field"
      submitLabel="Add field"
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Field name"
        placeholder="Company"
        hint="Segments and campaigns can use this field."
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map(name => (
            <Pill
              key={name}
              label={name}
              icon="plus"
              onPress={() => onAdd(name)}
            />
          ))}
        </View>
      )}
    </FormSheet>
  );
}

/** Edits the form's `customFields` as one value, because a field name may contain Formik's path separators. */
export function CustomFieldsEditor() {
  const {
    value: fields,
    error,
    setValue,
  } = useFormField<CustomFields>('customFields');
  const { errors } = useFormikContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = Object.entries(fields);
  const usedNames = Object.keys(fields);

  function addField(name: string) {
    if (!usedNames.includes(name)) {
      setValue({ ...fields, [name]: '' });
    }
    setIsSheetOpen(false);
  }

  function getFieldError(name: string): string | undefined {
    const message: unknown = error
      ? undefined
      : getIn(errors, `customFields.${name}`);
    return typeof message === 'string' ? message : undefined;
  }

  return (
    <>
      {entries.map(([name, text]) => (
        <FieldFrame key={name} label={name} error={getFieldError(name)}>
          <View className="flex-row items-center gap-1">
            <Input
              label={name}
              value={text}
              className="flex-1"
              isInvalid={getFieldError(name) !== undefined}
              onChangeText={newText => setValue({ ...fields, [name]: newText })}
            />
            <IconButton
              icon="close"
              label={`Remove ${name}`}
              variant="plain"
              onPress={() =>
                setValue(
                  Object.fromEntries(
                    entries.filter(([otherName]) => otherName !== name),
                  ),
                )
              }
            />
          </View>
        </FieldFrame>
      ))}
      {error ? <Notice status="danger" message={error} /> : null}
      <Button
        label="Add a field"
        icon="plus"
        variant="link"
        className="self-start"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddFieldSheet
          usedNames={usedNames}
          onAdd={addField}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
