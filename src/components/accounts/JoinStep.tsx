import { getUserName, updateProfile } from '@worksprig/core/accounts';
import { getErrorMessage } from '@worksprig/core/client';
import {
  acceptInvitation,
  declineInvitation,
  type ReceivedInvitation,
} from '@worksprig/core/workspaces';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import { useDataScope } from '../../context/DataScopeProvider';
import { useUser } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useForm } from '../../hooks/useForm';
import { useEnterWorkspace } from '../../hooks/workspaces/useEnterWorkspace';
import { Button, SubmitButton, TextField, useConfirm } from '../ui';
import { buildDeclineConfirmation } from '../workspaces/ReceivedInvitationCard';
import { AuthPage } from './AuthPage';

export function JoinStep({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, workspaceName, ownerName, ownerEmail } = invitation;
  const user = useUser();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const { call, refreshQueries } = useDataScope();
  const enterWorkspace = useEnterWorkspace();
  const form = useForm({
    schema: updateProfile.input,
    initialValues: { name: user.name },
    async onSubmit(profile) {
      await call(updateProfile, profile);
      enterWorkspace(await call(acceptInvitation, { id }));
    },
  });

  async function confirmDecline() {
    if (await confirm(buildDeclineConfirmation(workspaceName))) {
      await call(declineInvitation, { id }).catch(error =>
        form.setStatus(getErrorMessage(error)),
      );
      await refreshQueries();
    }
  }

  return (
    <AuthPage
      title={`Join ${workspaceName}`}
      message={`${getUserName({ name: ownerName, email: ownerEmail })} invited you to work together.`}
    >
      <FormikProvider value={form}>
        <TextField
          name="name"
          label="Your name"
          kind="name"
          autoComplete="name"
          hint="Your team sees it on shifts and follow-ups."
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton
          submitLabel="Join workspace"
          operation={acceptInvitation}
        />
      </FormikProvider>
      <View className="flex-row flex-wrap justify-between">
        <Button
          label="Decline invitation"
          variant="link"
          onPress={confirmDecline}
        />
        <Button label="Sign out" variant="link" onPress={signOut} />
      </View>
    </AuthPage>
  );
}
