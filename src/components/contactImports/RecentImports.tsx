import { formatCount, joinDetails } from '@worksprig/core/common';
import type { ContactImport } from '@worksprig/core/contactImports';
import { View } from 'react-native';
import { useRecentImports } from '../../hooks/contactImports/useContactImports';
import { formatDateTime } from '../../utils/dates';
import { ListRow, QueryView, Text } from '../ui';
import { describeProgress, IMPORT_BADGES } from './importStatus';

function describeImport(contactImport: ContactImport): string {
  const { status, created, updated, createdAt } = contactImport;
  return status === 'running'
    ? describeProgress(contactImport)
    : joinDetails(
        formatDateTime(createdAt),
        status !== 'draft' && formatCount(created + updated, 'contact'),
      );
}

export function RecentImports({ onOpen }: { onOpen(id: string): void }) {
  return (
    <QueryView query={useRecentImports()}>
      {({ items }) =>
        items.length > 0 && (
          <View className="gap-3">
            <Text role="heading" aria-level={2} variant="heading">
              Recent imports
            </Text>
            {items.map(contactImport => (
              <ListRow
                key={contactImport.id}
                title={contactImport.fileName}
                subtitle={describeImport(contactImport)}
                status={IMPORT_BADGES[contactImport.status].status}
                badge={IMPORT_BADGES[contactImport.status].label}
                onPress={() => onOpen(contactImport.id)}
              />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
