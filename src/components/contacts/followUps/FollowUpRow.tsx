import { updateFollowUp, type FollowUp } from '@worksprig/core/contacts';
import { useToggleFollowUp } from '../../../hooks/contacts/useFollowUps';
import { Checkbox, Row, useOfflineReason } from '../../ui';

interface FollowUpRowProps {
  followUp: FollowUp;
  subtitle: string;
  onPress(): void;
}

function DoneCheckbox({
  followUp,
  title,
}: {
  followUp: FollowUp;
  title: string;
}) {
  const toggle = useToggleFollowUp();
  return (
    <Checkbox
      label={`Done: ${title}`}
      isLabelHidden
      isChecked={followUp.done !== toggle.isPending}
      isDisabled={useOfflineReason(updateFollowUp) !== undefined}
      onChange={() => toggle.run(followUp)}
    />
  );
}

export function FollowUpRow({ followUp, ...rowProps }: FollowUpRowProps) {
  const title = followUp.note || 'Follow up';
  return (
    <Row
      title={title}
      action={
        <DoneCheckbox key={followUp.id} followUp={followUp} title={title} />
      }
      {...rowProps}
    />
  );
}
