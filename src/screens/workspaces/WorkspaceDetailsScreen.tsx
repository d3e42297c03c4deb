import {
  updateWorkspace,
  workspaceFieldsSchema,
  type Workspace,
} from '@worksprig/core/workspaces';
import {
  Card,
  FormPage,
  Notice,
  Page,
  Row,
  RowGroup,
  showToast,
  TextField,
} from '../../components/ui';
import {
  formatTimeZone,
  TimeZoneField,
} from '../../components/workspaces/TimeZoneField';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useApiCall } from '../../hooks/useApiCall';
import { pickChangedFields, useForm } from '../../hooks/useForm';
import { useMembers } from '../../hooks/workspaces/useMembers';
import type { ScreenProps } from '../../navigation/routeParams';

const TITLE = 'Workspace details';

function DetailsForm({
  workspace,
  onSaved,
}: {
  workspace: Workspace;
  onSaved(): void;
}) {
  const { id, name, timeZone, replyTo, postalAddress } = workspace;
  const call = useApiCall();
  const form = useForm({
    schema: workspaceFieldsSchema,
    initialValues: { name, timeZone, replyTo, postalAddress },
    async onSubmit(values): Promise<void> {
      await call(updateWorkspace, {
        id,
        ...pickChangedFields(values, form.initialValues),
      });
      showToast('Workspace saved');
      onSaved();
    },
  });
  return (
    <FormPage title={TITLE} form={form} operation={updateWorkspace}>
      <TextField
        name="name"
        label="Workspace name"
        kind="name"
        hint="Guests see it on your pages and emails."
      />
      <TimeZoneField hint="Decides where each day starts in reports and segments." />
      <TextField
        name="replyTo"
        label="Reply address"
        kind="email"
        hint="Replies to your emails go here."
      />
      <TextField
        name="postalAddress"
        label="Postal address"
        multiline
        hint="Shown at the foot of your emails. You need one to send campaigns."
      />
    </FormPage>
  );
}

function DetailsSummary({ workspace }: { workspace: Workspace }) {
  const ownerName = useMembers().getMemberName(workspace.ownerId);
  return (
    <Page title={TITLE} layout="form">
      <Card className="py-1">
        <RowGroup>
          <Row title="Workspace name" subtitle={workspace.name} />
          <Row
            title="Time zone"
            subtitle={formatTimeZone(workspace.timeZone)}
          />
          <Row title="Reply address" subtitle={workspace.replyTo} />
          <Row
            title="Postal address"
            subtitle={workspace.postalAddress || 'Not set'}
          />
        </RowGroup>
      </Card>
      <Notice message={`Only ${ownerName ?? 'the owner'} can change these.`} />
    </Page>
  );
}

export function WorkspaceDetailsScreen({
  navigation,
}: ScreenProps<'WorkspaceDetails'>) {
  const workspace = useWorkspace();
  return workspace.role === 'owner' ? (
    <DetailsForm workspace={workspace} onSaved={navigation.goBack} />
  ) : (
    <DetailsSummary workspace={workspace} />
  );
}
