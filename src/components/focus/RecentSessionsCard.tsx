import { useNavigation } from '@react-navigation/native';
import type { FocusSession } from '@worksprig/core/focus';
import { Badge, Button, Card, Row, RowGroup } from '../ui';
import { describeSession } from './describeSession';

export function RecentSessionsCard({ sessions }: { sessions: FocusSession[] }) {
  const navigation = useNavigation();
  if (sessions.length === 0) {
    return null;
  }
  return (
    <Card
      title="Recent sessions"
      action={
        <Button
          label="See all"
          variant="link"
          onPress={() => navigation.navigate('FocusHistory')}
        />
      }
    >
      <RowGroup>
        {sessions.map(session => {
          const { title, subtitle, badge, status } = describeSession(session);
          return (
            <Row
              key={session.id}
              title={title}
              subtitle={subtitle}
              trailing={<Badge label={badge} status={status} />}
            />
          );
        })}
      </RowGroup>
    </Card>
  );
}
