import { useNavigation } from '@react-navigation/native';
import { listBookingPages } from '@worksprig/core/booking';
import { LIMITS } from '@worksprig/core/common';
import { listMailingLists } from '@worksprig/core/mailingLists';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { Button, Notice, QueryView, SelectField, Text } from '../ui';

const RECORD_KINDS = {
  bookingPage: {
    label: 'Booking page',
    listOperation: listBookingPages,
    formRoute: 'BookingPageForm',
  },
  mailingList: {
    label: 'Mailing list',
    listOperation: listMailingLists,
    formRoute: 'MailingListForm',
  },
} as const;

type RecordKind = keyof typeof RECORD_KINDS;

/** The live site leaves out a block whose record is not active. */
function useActiveRecordOptions(kind: RecordKind) {
  const { data, error, refetch } = useOperationQuery(
    RECORD_KINDS[kind].listOperation,
    { limit: LIMITS.pageSize },
  );
  const options = data?.items
    .filter(record => record.active)
    .map(record => ({
      value: record.id,
      label: 'title' in record ? record.title : record.name,
    }));
  return { data: options, error, refetch };
}

export function LinkedRecordSummary({
  kind,
  id,
}: {
  kind: RecordKind;
  id: string | null;
}) {
  const options = useActiveRecordOptions(kind).data;
  if (!id || !options) {
    return null;
  }
  const option = options.find(({ value }) => value === id);
  return option ? (
    <Text variant="heading">{option.label}</Text>
  ) : (
    <Text variant="small" tone="warning-ink">
      This {RECORD_KINDS[kind].label.toLowerCase()} is closed or deleted, so
      visitors don’t see it.
    </Text>
  );
}

export function LinkedRecordField({
  kind,
  name,
}: {
  kind: RecordKind;
  name: string;
}) {
  const navigation = useNavigation();
  const { label, formRoute } = RECORD_KINDS[kind];
  return (
    <QueryView query={useActiveRecordOptions(kind)}>
      {options =>
        options.length > 0 ? (
          <SelectField name={name} label={label} options={options} />
        ) : (
          <Notice
            message={`You have no open ${label.toLowerCase()} yet.`}
            action={
              <Button
                label="Create one"
                variant="link"
                onPress={() => navigation.navigate(formRoute)}
              />
            }
          />
        )
      }
    </QueryView>
  );
}
