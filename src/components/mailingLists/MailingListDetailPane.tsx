import { useNavigation } from '@react-navigation/native';
import { createCampaign } from '@worksprig/core/campaigns';
import { formatNumber } from '@worksprig/core/common';
import type { MailingList } from '@worksprig/core/mailingLists';
import {
  useDeleteMailingList,
  useMailingList,
  useWriteListCampaign,
} from '../../hooks/mailingLists/useMailingLists';
import {
  Card,
  FigureCard,
  Grid,
  IconButton,
  LinkCard,
  Notice,
  OnlineButton,
  Page,
  QueryView,
  Row,
  RowGroup,
  type DetailPaneProps,
} from '../ui';
import { SubscribersCard } from './SubscribersCard';

function SignUpStepsCard({ list }: { list: MailingList }) {
  return (
    <Card title="When someone signs up">
      <RowGroup>
        <Row
          icon="check-decagram-outline"
          title="They confirm by email"
          subtitle={`“${list.consentWording}”`}
        />
        <Row icon="tag-outline" title="They get a tag" subtitle={list.tag} />
        {list.welcomeEmail && (
          <Row
            icon="email-outline"
            title="They get a welcome email"
            subtitle={list.welcomeEmail.subject}
          />
        )}
      </RowGroup>
    </Card>
  );
}

function MailingListDetail({
  list,
  onClose,
}: {
  list: MailingList;
  onClose(): void;
}) {
  const navigation = useNavigation();
  const deleteList = useDeleteMailingList(list, onClose);
  const writeCampaign = useWriteListCampaign(list);

  return (
    <Page
      title={list.name}
      footer={
        <OnlineButton
          operation={createCampaign}
          label="Write a campaign"
          icon="email-outline"
          isLoading={writeCampaign.isPending}
          onPress={writeCampaign.run}
        />
      }
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit list"
            onPress={() =>
              navigation.navigate('MailingListForm', { id: list.id })
            }
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete list"
            onPress={deleteList.run}
          />
        </>
      }
    >
      {!list.active && (
        <Notice
          status="warning"
          message="Sign-ups are closed. Edit the list to open them again."
        />
      )}
      <Grid columnCount={2}>
        <FigureCard
          label="Subscribed"
          value={formatNumber(list.subscriberCount)}
          icon="account-multiple-outline"
          status="success"
        />
        <FigureCard
          label="To confirm"
          value={formatNumber(list.pendingCount)}
          icon="clock-outline"
          status="warning"
        />
      </Grid>
      <LinkCard label="Sign-up form" url={list.url} shareTitle={list.name} />
      <SignUpStepsCard list={list} />
      <SubscribersCard list={list} />
    </Page>
  );
}

export function MailingListDetailPane({ id, onClose }: DetailPaneProps) {
  return (
    <QueryView query={useMailingList(id)} pageTitle="Mailing list">
      {list => <MailingListDetail list={list} onClose={onClose} />}
    </QueryView>
  );
}
