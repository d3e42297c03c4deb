import { AccountExportCard } from '../../components/privacy/AccountExportCard';
import { WorkspaceExportCard } from '../../components/privacy/WorkspaceExportCard';
import { Notice, Page } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';

export function ExportDataScreen() {
  const { name, role } = useWorkspace();
  return (
    <Page title="Export data" subtitle={name} layout="form">
      {role === 'owner' && <WorkspaceExportCard title="The whole workspace" />}
      <AccountExportCard title="Your own data" />
      {role !== 'owner' && (
        <Notice
          status="neutral"
          message="Only the owner can export the whole workspace."
        />
      )}
    </Page>
  );
}
