import {
  INK_COLOR,
  MAX_SIGNATURE_LENGTH,
  type Signature,
} from '@worksprig/core/agreements';
import { useState } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useFormField } from '../../../hooks/useFormField';
import {
  buildOptions,
  Button,
  FieldFrame,
  Input,
  SegmentedControl,
  Text,
} from '../../ui';
import { SignaturePad } from './SignaturePad';

const METHOD_OPTIONS = buildOptions({ draw: 'Draw', type: 'Type' });
const SCRIPT_STYLE = {
  fontFamily: 'Caveat-Regular',
  fontSize: 44,
  color: INK_COLOR,
};

export function SignatureField({
  name,
  signerName,
}: {
  name: string;
  signerName: string;
}) {
  const { value, error, setValue } = useFormField<Signature>(name);
  const isDrawn = 'strokes' in value;
  const memberError = useFormField(
    `${name}.${isDrawn ? 'strokes' : 'text'}`,
  ).error;
  // The value of the other method, so that switching back loses nothing.
  const [inactiveValue, setInactiveValue] = useState<Signature>({
    text: signerName,
  });
  const method = isDrawn ? 'draw' : 'type';

  function selectMethod(newMethod: typeof method) {
    if (newMethod !== method) {
      setValue(inactiveValue);
      setInactiveValue(value);
    }
  }

  return (
    <FieldFrame label="Your signature" error={error ?? memberError}>
      <SegmentedControl
        label="Method"
        options={METHOD_OPTIONS}
        value={method}
        onChange={selectMethod}
      />
      {isDrawn ? (
        <View className="mt-1">
          <SignaturePad
            strokes={value.strokes}
            onChange={strokes => setValue({ strokes })}
          />
          <View className="-mb-2 flex-row items-center gap-2">
            <Text variant="small" tone="muted" className="flex-1">
              Draw with your finger or mouse.
            </Text>
            <Button
              label="Clear"
              variant="link"
              onPress={() => setValue({ strokes: [] })}
            />
          </View>
        </View>
      ) : (
        <View className="mt-1 gap-2">
          <Input
            label="Your full name"
            kind="name"
            value={value.text}
            maxLength={MAX_SIGNATURE_LENGTH}
            onChangeText={text => setValue({ text })}
          />
          <View
            aria-hidden
            className="min-h-28 justify-center rounded-lg border border-outline bg-white p-4"
          >
            <NativeText
              allowFontScaling={false}
              className="text-center"
              style={SCRIPT_STYLE}
            >
              {value.text}
            </NativeText>
          </View>
        </View>
      )}
    </FieldFrame>
  );
}
