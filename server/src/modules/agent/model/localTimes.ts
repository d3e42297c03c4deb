import { dateSchema } from '@worksprig/core/common';
import { formatInstant } from '../../../platform/time/clock';
import {
  getZoneOffsetMs,
  resolveLocalTime,
} from '../../../platform/time/zones';

// The model reads and writes wall-clock times, so it never has to know a date's UTC offset.

const LOCAL_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d)(:[\d.]+)?$/;

/** `YYYY-MM-DDTHH:mm` in `timeZone`. */
export function formatLocalTime(epochMs: number, timeZone: string): string {
  return formatInstant(epochMs + getZoneOffsetMs(epochMs, timeZone)).slice(
    0,
    16,
  );
}

/** Returns the UTC instant of a time without an offset, or undefined for any other text. */
export function parseLocalTime(
  text: string,
  timeZone: string,
): string | undefined {
  const [, dateText, hours, minutes] = LOCAL_TIME_PATTERN.exec(text) ?? [];
  const { data: date } = dateSchema.safeParse(dateText);
  return (
    date &&
    formatInstant(
      resolveLocalTime(date, Number(hours) * 60 + Number(minutes), timeZone),
    )
  );
}
