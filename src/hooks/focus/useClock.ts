import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns `readValue()`, and renders again whenever the passing of time changes it. */
export function useClock<Value extends string | number>(
  readValue: () => Value,
): Value {
  const [, setValue] = useState(readValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(readValue()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);
  return readValue();
}
