import {
  editAgentStep,
  toolArgumentsSchema,
  type AgentStep,
  type AgentStepForm,
} from '@worksprig/core/agent';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { FormSheet, SelectField } from '../../ui';
import { ArgumentFields } from './ArgumentFields';

interface EditStepSheetProps {
  step: AgentStep;
  stepForm: AgentStepForm;
  onClose(): void;
}

export function EditStepSheet({ step, stepForm, onClose }: EditStepSheetProps) {
  const call = useApiCall();
  // The server validates the arguments with the tool's own schema, and reports errors by field.
  const form = useForm({
    schema: toolArgumentsSchema,
    initialValues: stepForm.values,
    async onSubmit(args) {
      if (form.dirty) {
        await call(editAgentStep, { id: step.id, args });
      }
      onClose();
    },
  });
  const recordOptions = stepForm.records.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <FormSheet
      form={form}
      title="Edit this step"
      submitLabel="Save and review"
      operation={editAgentStep}
      onClose={onClose}
    >
      {recordOptions.length > 0 && (
        <SelectField name="id" label="Which one" options={recordOptions} />
      )}
      <ArgumentFields
        values={stepForm.values}
        step={step}
        stepForm={stepForm}
      />
    </FormSheet>
  );
}
