import { useRotaNames } from '../../hooks/rota/useShifts';
import { Button, FilterPill } from '../ui';

interface RotaFilterProps {
  value: string | undefined;
  onChange(rotaName: string | undefined): void;
}

export function RotaFilter({ value, onChange }: RotaFilterProps) {
  return (
    <FilterPill
      label={value ?? 'All rotas'}
      options={useRotaNames().map(name => ({ value: name, label: name }))}
      value={value}
      onChange={onChange}
      renderFooter={closeSheet => (
        <Button
          variant="secondary"
          label="Show all rotas"
          onPress={() => {
            onChange(undefined);
            closeSheet();
          }}
        />
      )}
    />
  );
}
