import dayjs, { type ConfigType } from 'dayjs';

// Everything here uses the device's zone. Arithmetic in other zones belongs to the server.

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The API's `YYYY-MM-DD` form of `value`, which defaults to now. */
export function formatIsoDate(value?: ConfigType): string {
  return dayjs(value).format('YYYY-MM-DD');
}

export function formatTime(value: ConfigType): string {
  return dayjs(value).format('HH:mm');
}

export function formatTimeRange(start: ConfigType, end: ConfigType): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** "9 March", with the year when it is not the current one. */
export function formatDate(value: ConfigType): string {
  const date = dayjs(value);
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(value: ConfigType): string {
  const dayOffset = dayjs(value)
    .startOf('day')
    .diff(dayjs().startOf('day'), 'day');
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(value);
}

export function formatDateTime(value: ConfigType): string {
  return `${formatDay(value)}, ${formatTime(value)}`;
}
