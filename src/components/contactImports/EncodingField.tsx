import { ENCODING_LABELS } from '@worksprig/core/contactImports';
import { useServices } from '../../context/ServicesContext';
import { buildOptions, FieldFrame } from '../ui';

const LABEL = 'Text encoding';

interface EncodingFieldProps {
  value: string;
  hint: string;
  onChange(encoding: string): void;
}

export function EncodingField({ hint, ...pickerProps }: EncodingFieldProps) {
  const { OptionPicker } = useServices();
  return (
    <FieldFrame label={LABEL} hint={hint}>
      <OptionPicker
        label={LABEL}
        options={buildOptions(ENCODING_LABELS)}
        {...pickerProps}
      />
    </FieldFrame>
  );
}
