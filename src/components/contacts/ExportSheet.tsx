import { formatCount } from '@worksprig/core/common';
import {
  countContacts,
  exportContacts,
  type ContactFilter,
} from '@worksprig/core/contacts';
import { useContactExport } from '../../hooks/contacts/useContactExport';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { OnlineButton, Sheet, Text } from '../ui';

export function ExportSheet({
  filter,
  onClose,
}: {
  filter: ContactFilter;
  onClose(): void;
}) {
  const contactExport = useContactExport(filter, onClose);
  const total = useOperationQuery(countContacts, filter, {
    isCached: !filter.q,
  }).data?.total;
  const contactsText =
    total === undefined ? 'contacts' : formatCount(total, 'contact');
  const scopeText = Object.values(filter).some(Boolean)
    ? 'in your current search and filters'
    : 'in this workspace';
  return (
    <Sheet
      title="Export as CSV"
      onClose={onClose}
      footer={
        <OnlineButton
          operation={exportContacts}
          label="Export"
          icon="tray-arrow-up"
          isLoading={contactExport.isPending}
          onPress={contactExport.run}
        />
      }
    >
      <Text tone="secondary">
        The file holds the {contactsText} {scopeText}, with their tags, notes,
        custom fields and consent.
      </Text>
    </Sheet>
  );
}
