import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** The current time, updated every minute. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => dayjs());
  useEffect(() => {
    const timer = setInterval(() => setNow(dayjs()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
