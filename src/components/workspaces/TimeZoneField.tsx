import { listTimeZones } from '@worksprig/core/workspaces';
import { useFormField } from '../../hooks/useFormField';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { getDeviceTimeZone } from '../../utils/dates';
import { SelectField, type FieldProps } from '../ui';

/** `America/New_York` becomes "New York, America". */
export function formatTimeZone(zoneId: string): string {
  return zoneId.replace(/_/g, ' ').split('/').reverse().join(', ');
}

/** A searchable list of IANA zones. The chosen zone and the device's come first. */
export function TimeZoneField({
  name = 'timeZone',
  label = 'Time zone',
  hint,
}: Partial<FieldProps>) {
  const { value } = useFormField<string | undefined>(name);
  const zones =
    useOperationQuery(
      listTimeZones,
      {},
      { staleTime: Infinity, meta: { isUnaffectedByWrites: true } },
    ).data?.items ?? [];
  const namesById = new Map(zones.map(zone => [zone.id, zone.name]));
  const deviceZone = getDeviceTimeZone();
  const zoneIds = new Set([
    value || deviceZone,
    deviceZone,
    ...namesById.keys(),
  ]);
  const options = [...zoneIds].map(id => ({
    value: id,
    label: formatTimeZone(id),
    description: namesById.get(id),
  }));
  return (
    <SelectField name={name} label={label} hint={hint} options={options} />
  );
}
