import { Card, Text } from '../ui';
import { AccountExportButton } from './AccountExportButton';

export function AccountExportCard({ title }: { title: string }) {
  return (
    <Card title={title}>
      <Text variant="small" tone="secondary" className="mb-1">
        A ZIP of your profile, focus sessions, habits, coach chat, agent tasks,
        shifts, notifications and devices.
      </Text>
      <AccountExportButton />
    </Card>
  );
}
