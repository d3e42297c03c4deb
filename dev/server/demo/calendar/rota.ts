import { acceptShift, createShifts, declineShift } from '@worksprig/core/rota';
import { runOperation } from '../../../../server/src/platform/http/execute';
import {
  addDays,
  getLocalDate,
} from '../../../../server/src/platform/time/zones';
import { rewindClock, type Demo } from '../demoWorkspace';
import {
  buildRange,
  getTeam,
  getWeekDate,
  type TeamMemberName,
} from './demoWeek';

const WEEKLY_SHIFTS: [
  member: TeamMemberName,
  rotaName: string,
  dayIndexes: number[],
  startHour: number,
  hourCount: number,
][] = [
  ['sam', 'Front desk', [0, 1, 3, 4], 10, 4],
  ['elena', 'Front desk', [0, 2, 4], 14, 4],
  ['noah', 'Front desk', [2, 5, 6], 8, 5.5],
  ['elena', 'Cleaning', [1], 20, 2],
  ['noah', 'Cleaning', [3], 22, 3],
];

export async function seedRota(demo: Demo): Promise<void> {
  const { owner } = demo;
  const team = getTeam(demo);
  const today = getLocalDate(owner.clock.now(), owner.workspace.timeZone);

  async function assignShifts(
    name: TeamMemberName,
    rotaName: string,
    dates: string[],
    startHour: number,
    hourCount: number,
  ) {
    const shifts = dates.map(date => ({
      rotaName,
      memberId: team[name].actor.userId,
      ...buildRange(owner, date, startHour, hourCount * 60),
    }));
    return (await runOperation(owner, createShifts, { shifts })).items;
  }

  for (const [
    name,
    rotaName,
    dayIndexes,
    startHour,
    hourCount,
  ] of WEEKLY_SHIFTS) {
    const dates = dayIndexes.map(dayIndex => getWeekDate(owner, dayIndex));
    for (const { id, start } of await assignShifts(
      name,
      rotaName,
      dates,
      startHour,
      hourCount,
    )) {
      if (start < addDays(today, 2)) {
        await runOperation(rewindClock(team[name], 8), acceptShift, { id });
      }
    }
  }
  for (const { id } of await assignShifts(
    'maya',
    'Front desk',
    [today],
    19.5,
    2,
  )) {
    await runOperation(rewindClock(owner, 1), acceptShift, { id });
  }
  for (const { id } of await assignShifts(
    'sam',
    'Front desk',
    [addDays(today, 1)],
    17,
    4,
  )) {
    await runOperation(team.sam, declineShift, { id });
  }
}
