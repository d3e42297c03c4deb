import { designFieldsSchema, type DesignFormat } from '@worksprig/core/designs';
import { useForm } from '../../hooks/useForm';
import { FormSheet, Grid, NumberField, SegmentedField } from '../ui';

const formatSchema = designFieldsSchema.pick({
  kind: true,
  width: true,
  height: true,
});
const KIND_OPTIONS = [
  { value: 'graphic', label: 'Graphic' },
  { value: 'deck', label: 'Slide deck' },
];

interface CustomSizeSheetProps {
  onPick(format: DesignFormat): void;
  onClose(): void;
}

export function CustomSizeSheet({ onPick, onClose }: CustomSizeSheetProps) {
  const form = useForm({
    schema: formatSchema,
    initialValues: { kind: 'graphic', width: 1200, height: 630 },
    async onSubmit(format) {
      onClose();
      onPick(format);
    },
  });
  return (
    <FormSheet
      form={form}
      title="Custom size"
      submitLabel="Create"
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <NumberField name="width" label="Width in pixels" />
        <NumberField name="height" label="Height in pixels" />
      </Grid>
      <SegmentedField name="kind" label="Type" options={KIND_OPTIONS} />
    </FormSheet>
  );
}
