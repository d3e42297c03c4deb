import { Card, Page, Row, RowGroup } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import {
  createOpenAction,
  DESTINATION_NAMES,
  DESTINATIONS,
  isTabName,
} from '../../navigation/destinations';
import type { ScreenProps } from '../../navigation/routeParams';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  return (
    <Page title="More" subtitle={useWorkspace().name}>
      <Card className="py-1">
        <RowGroup>
          {DESTINATION_NAMES.filter(name => !isTabName(name)).map(name => (
            <Row
              key={name}
              title={DESTINATIONS[name].label}
              icon={DESTINATIONS[name].icon}
              iconTone="action"
              hasChevron
              onPress={() => navigation.dispatch(createOpenAction(name))}
            />
          ))}
        </RowGroup>
      </Card>
    </Page>
  );
}
