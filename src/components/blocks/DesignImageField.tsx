import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { ImageField, type FieldProps } from '../ui';
import { DesignButton } from './DesignButton';

/** An `ImageField` that also accepts a design. */
export function DesignImageField(props: FieldProps) {
  const { setValue } = useFormField<string | null>(props.name);
  return (
    <View className="gap-2">
      <ImageField {...props} />
      <DesignButton onPick={setValue} />
    </View>
  );
}
