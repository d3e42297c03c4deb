import { getContactName } from '@worksprig/core/contacts';
import type { MailingList } from '@worksprig/core/mailingLists';
import {
  useNewestSubscribers,
  useOpenListSegment,
} from '../../hooks/mailingLists/useMailingLists';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Avatar, Button, Card, QueryView, Row, RowGroup, Text } from '../ui';

export function SubscribersCard({ list }: { list: MailingList }) {
  const subscribers = useNewestSubscribers(list);
  const openSegment = useOpenListSegment(list);
  const openLink = useOpenLink();

  return (
    <Card
      title="Subscribers"
      action={
        <Button label="Open segment" variant="link" onPress={openSegment.run} />
      }
    >
      <QueryView query={subscribers}>
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="small" tone="muted">
              Nobody yet. Share the sign-up form to get your first subscriber.
            </Text>
          ) : (
            <RowGroup>
              {items.map(contact => (
                <Row
                  key={contact.id}
                  title={getContactName(contact)}
                  subtitle={contact.email}
                  leading={<Avatar name={getContactName(contact)} />}
                  hasChevron
                  onPress={() => openLink({ type: 'contact', id: contact.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Card>
  );
}
