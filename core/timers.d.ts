// The only host function that core uses. Hermes, browsers and Node all provide it.
declare function setTimeout(callback: () => void, delayMs: number): unknown;
