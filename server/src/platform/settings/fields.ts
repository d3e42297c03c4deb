import * as z from 'zod';

export function defineUrl(protocol: RegExp, example: string) {
  return z.url({
    protocol,
    abort: true,
    error: `must be a URL such as ${example}`,
  });
}

export function defineInteger(minimum: number, maximum: number) {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(error)
    .int(error)
    .min(minimum, error)
    .max(maximum, error);
}
