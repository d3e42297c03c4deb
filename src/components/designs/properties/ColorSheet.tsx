import { createSavedColor, listSlideColors } from '@worksprig/core/designs';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { useSavedColors } from '../../../hooks/designs/useSavedColors';
import { useForm } from '../../../hooks/useForm';
import {
  Button,
  ColorPicker,
  FieldFrame,
  OnlineButton,
  Sheet,
  TextField,
} from '../../ui';

const MAX_DESIGN_COLOR_COUNT = 14;

export interface ColorChoiceProps {
  label: string;
  editor: DesignEditor;
  value: string | null;
  onChange(color: string): void;
  /** Offers "no colour". */
  onClear?(): void;
}

function ColorCodeForm({
  color,
  onSubmit,
}: {
  color: string;
  onSubmit(color: string): void;
}) {
  const form = useForm({
    schema: createSavedColor.input,
    initialValues: { color },
    onSubmit: async values => onSubmit(values.color),
  });
  return (
    <FormikProvider value={form}>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            name="color"
            label="Colour code"
            kind="code"
            placeholder="#007A3D"
            onChangeText={text =>
              form.setFieldValue('color', `#${text.replace(/#/g, '')}`)
            }
            onSubmitEditing={form.submitForm}
          />
        </View>
        <Button label="Use" variant="secondary" onPress={form.submitForm} />
      </View>
    </FormikProvider>
  );
}

export function ColorSheet({
  label,
  editor,
  value,
  onChange,
  onClear,
  onClose,
}: ColorChoiceProps & { onClose(): void }) {
  const { savedColors, toggleSavedColor } = useSavedColors();
  const isSaved = value !== null && savedColors.includes(value);

  function chooseColor(color: string) {
    onChange(color);
    onClose();
  }

  function clearColor() {
    onClear?.();
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <FieldFrame label="Saved colours">
        {savedColors.length > 0 && (
          <ColorPicker
            label="Saved colours"
            colors={savedColors}
            value={value}
            onChange={chooseColor}
          />
        )}
        {value ? (
          <OnlineButton
            operation={createSavedColor}
            label={
              isSaved
                ? 'Remove this colour from saved'
                : 'Save this colour for the workspace'
            }
            icon={isSaved ? 'minus' : 'plus'}
            variant="link"
            className="-mb-2 self-start"
            isLoading={toggleSavedColor.isPending}
            onPress={() => toggleSavedColor.run(value)}
          />
        ) : null}
      </FieldFrame>
      <FieldFrame label="In this design">
        <ColorPicker
          label="In this design"
          colors={listSlideColors(editor.slides).slice(
            0,
            MAX_DESIGN_COLOR_COUNT,
          )}
          value={value}
          onChange={chooseColor}
        />
      </FieldFrame>
      <FieldFrame label="Palette">
        <ColorPicker label="Palette" value={value} onChange={chooseColor} />
      </FieldFrame>
      <ColorCodeForm color={value ?? ''} onSubmit={chooseColor} />
      {onClear && (
        <Button
          label={`No ${label.toLowerCase()}`}
          icon="circle-off-outline"
          variant="secondary"
          onPress={clearColor}
        />
      )}
    </Sheet>
  );
}
