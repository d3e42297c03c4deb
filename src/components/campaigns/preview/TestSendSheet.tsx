import { sendCampaignTest } from '@worksprig/core/campaigns';
import { formatCount } from '@worksprig/core/common';
import { useUser } from '../../../hooks/accounts/useSession';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { useMembers } from '../../../hooks/workspaces/useMembers';
import { FormSheet, SelectField, showToast } from '../../ui';

interface TestSendSheetProps {
  campaignId: string;
  /** Fills the merge tags. */
  contactId: string | undefined;
  onClose(): void;
}

export function TestSendSheet({
  campaignId,
  contactId,
  onClose,
}: TestSendSheetProps) {
  const call = useApiCall();
  const { options } = useMembers();
  const form = useForm({
    schema: sendCampaignTest.input,
    initialValues: { id: campaignId, contactId, memberIds: [useUser().id] },
    async onSubmit(input) {
      const { sent } = await call(sendCampaignTest, input);
      onClose();
      showToast(`Test sent to ${formatCount(sent, 'person', 'people')}`);
    },
  });
  return (
    <FormSheet
      form={form}
      title="Send a test"
      submitLabel="Send test"
      operation={sendCampaignTest}
      onClose={onClose}
    >
      <SelectField
        name="memberIds"
        label="To"
        hint="Tests are free, and go only to members of your team."
        options={options}
        isMultiple
      />
    </FormSheet>
  );
}
