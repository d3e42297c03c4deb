import { formatInZone } from '../../platform/time/zones';

/** "GMT-4". */
export function formatZoneOffset(instant: string, timeZone: string): string {
  return formatInZone(Date.parse(instant), timeZone, {
    timeZoneName: 'shortOffset',
  }).replace(/^.*, /, '');
}

export function formatZoneName(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** "America/New York (GMT-4)". The offset tells a repeated hour apart. */
export function describeZone(instant: string, timeZone: string): string {
  return `${formatZoneName(timeZone)} (${formatZoneOffset(instant, timeZone)})`;
}
