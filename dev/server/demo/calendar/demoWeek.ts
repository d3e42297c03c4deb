import type { MemberContext } from '../../../../server/src/platform/context';
import {
  formatInstant,
  MINUTE_MS,
} from '../../../../server/src/platform/time/clock';
import {
  addDays,
  getLocalDate,
  resolveLocalTime,
} from '../../../../server/src/platform/time/zones';
import type { Demo } from '../demoWorkspace';

export function getTeam({ owner, members }: Demo) {
  const [sam = owner, elena = owner, noah = owner] = members;
  return { maya: owner, sam, elena, noah };
}

export type TeamMemberName = keyof ReturnType<typeof getTeam>;

/** The date `dayIndex` days after this week's Monday. */
export function getWeekDate(
  { clock, workspace }: MemberContext,
  dayIndex: number,
): string {
  const today = getLocalDate(clock.now(), workspace.timeZone);
  return addDays(today, dayIndex - ((new Date(today).getUTCDay() + 6) % 7));
}

export function buildRange(
  { workspace }: MemberContext,
  date: string,
  startHour: number,
  durationMin: number,
) {
  const startMs = resolveLocalTime(date, startHour * 60, workspace.timeZone);
  return {
    start: formatInstant(startMs),
    end: formatInstant(startMs + durationMin * MINUTE_MS),
  };
}
