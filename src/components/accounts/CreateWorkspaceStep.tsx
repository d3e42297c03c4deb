import { updateProfile } from '@worksprig/core/accounts';
import { createWorkspace } from '@worksprig/core/workspaces';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import * as z from 'zod';
import { useDataScope } from '../../context/DataScopeProvider';
import { useUser } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useForm } from '../../hooks/useForm';
import { DeleteAccountLink } from '../privacy/DeleteAccountLink';
import { Button, SubmitButton, TextField } from '../ui';
import { AuthPage } from './AuthPage';

const welcomeFormSchema = z.object({
  userName: updateProfile.input.shape.name.unwrap(),
  name: createWorkspace.input.shape.name,
});

export function CreateWorkspaceStep() {
  const user = useUser();
  const signOut = useSignOut();
  const { call, refreshQueries } = useDataScope();
  const form = useForm({
    schema: welcomeFormSchema,
    initialValues: { userName: user.name, name: '' },
    async onSubmit({ userName, name }) {
      await call(updateProfile, { name: userName });
      await call(createWorkspace, { name, timeZone: user.timeZone });
      await refreshQueries();
    },
  });

  return (
    <AuthPage
      title="Name your workspace"
      message="It holds your contacts, campaigns, calendar and everything else."
    >
      <FormikProvider value={form}>
        <TextField
          name="userName"
          label="Your name"
          kind="name"
          autoComplete="name"
        />
        <TextField
          name="name"
          label="Workspace name"
          kind="name"
          hint="Usually the name of your business."
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton
          submitLabel="Create workspace"
          operation={createWorkspace}
        />
      </FormikProvider>
      <View className="flex-row flex-wrap justify-between">
        <DeleteAccountLink />
        <Button label="Sign out" variant="link" onPress={signOut} />
      </View>
    </AuthPage>
  );
}
