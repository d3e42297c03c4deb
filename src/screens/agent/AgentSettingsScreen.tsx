import { getUserName } from '@worksprig/core/accounts';
import { getAgent } from '@worksprig/core/agent';
import { ROLE_LABELS } from '@worksprig/core/workspaces';
import { AutoApproveCard } from '../../components/agent/AutoApproveCard';
import {
  Avatar,
  Button,
  Card,
  Page,
  QueryView,
  Row,
  RowGroup,
} from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { useMembers } from '../../hooks/workspaces/useMembers';
import type { ScreenProps } from '../../navigation/routeParams';

export function AgentSettingsScreen({
  navigation,
}: ScreenProps<'AgentSettings'>) {
  const agent = useOperationQuery(getAgent, {});
  const approvers = useMembers().members.filter(
    member => member.canApproveAgent,
  );

  return (
    <Page layout="form" title="Agent approvals">
      <QueryView query={agent}>
        {({ autoApprove }) => <AutoApproveCard isEnabled={autoApprove} />}
      </QueryView>
      <Card overline="Always needs a person" className="pb-2">
        <RowGroup>
          <Row
            icon="email-outline"
            title="Anything that emails someone"
            subtitle="Campaigns, agreements, invitations and follow-ups"
          />
          <Row
            icon="web"
            title="Anything public"
            subtitle="Sites, booking pages and press kits"
          />
          <Row
            icon="trash-can-outline"
            title="Deleting, and changes of consent"
            subtitle="These can’t be undone"
          />
          <Row
            icon="calendar-clock-outline"
            title="A scheduled campaign"
            subtitle="Its content, and who gets it"
          />
          <Row
            icon="shield-check-outline"
            title="Changes after reading outside text"
            subtitle="Names, notes and answers could mislead the agent"
          />
        </RowGroup>
      </Card>
      <Card
        overline="Who may approve"
        className="pb-2"
        action={
          <Button
            variant="link"
            label="Members"
            onPress={() => navigation.navigate('Members')}
          />
        }
      >
        <RowGroup>
          {approvers.map(member => (
            <Row
              key={member.id}
              title={getUserName(member)}
              subtitle={ROLE_LABELS[member.role]}
              leading={<Avatar name={getUserName(member)} />}
            />
          ))}
        </RowGroup>
      </Card>
    </Page>
  );
}
