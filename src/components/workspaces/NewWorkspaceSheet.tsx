import { createWorkspace } from '@worksprig/core/workspaces';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { useEnterWorkspace } from '../../hooks/workspaces/useEnterWorkspace';
import { getDeviceTimeZone } from '../../utils/dates';
import { FormSheet, TextField } from '../ui';
import { TimeZoneField } from './TimeZoneField';

export function NewWorkspaceSheet({ onClose }: { onClose(): void }) {
  const call = useApiCall();
  const enterWorkspace = useEnterWorkspace();
  const form = useForm({
    schema: createWorkspace.input,
    initialValues: { name: '', timeZone: getDeviceTimeZone() },
    async onSubmit(values) {
      const workspace = await call(createWorkspace, values);
      onClose();
      enterWorkspace(workspace);
    },
  });
  return (
    <FormSheet
      title="New workspace"
      submitLabel="Create workspace"
      form={form}
      operation={createWorkspace}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Workspace name"
        kind="name"
        autoFocus
        hint="It has its own contacts, members and credits."
      />
      <TimeZoneField />
    </FormSheet>
  );
}
