import type { FocusSession, FocusStatus } from './sessions';

const MINUTE_MS = 60_000;

type TimerState = Omit<FocusSession, 'id' | 'userId' | 'label'>;

export function isActiveSession({ status }: TimerState): boolean {
  return status === 'running' || status === 'paused';
}

export function getPlannedMs({
  plannedMin,
}: Pick<TimerState, 'plannedMin'>): number {
  return plannedMin * MINUTE_MS;
}

/** When a running session reaches zero, in epoch milliseconds. */
export function getEndTimeMs(session: TimerState): number {
  return (
    Date.parse(session.startedAt) + session.pausedMs + getPlannedMs(session)
  );
}

export function getRemainingMs(session: TimerState, nowMs: number): number {
  const referenceMs = session.pausedAt ? Date.parse(session.pausedAt) : nowMs;
  return Math.min(
    Math.max(getEndTimeMs(session) - referenceMs, 0),
    getPlannedMs(session),
  );
}

/** The fields that change when an active session moves to a different `status`. */
export function buildStatusChange(
  session: TimerState,
  status: FocusStatus,
  nowMs: number,
) {
  const elapsedMs = getPlannedMs(session) - getRemainingMs(session, nowMs);
  const currentPauseMs = session.pausedAt
    ? nowMs - Date.parse(session.pausedAt)
    : 0;
  return {
    status,
    actualMin: status === 'done' ? Math.round(elapsedMs / MINUTE_MS) : 0,
    pausedAt: status === 'paused' ? new Date(nowMs).toISOString() : null,
    pausedMs: session.pausedMs + currentPauseMs,
  };
}

/** "24:59", or "1:30:00" from one hour. A partial second rounds up. */
export function formatCountdown(remainingMs: number): string {
  const time = new Date(Math.ceil(remainingMs / 1000) * 1000)
    .toISOString()
    .slice(11, 19);
  return time.replace(/^(00:|0)/, '');
}

export function formatMinutes(minutes: number): string {
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
