import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

export interface FieldProps {
  /** The field's path in the form's values. */
  name: string;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger-ink">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
