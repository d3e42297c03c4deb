import { expect, test } from 'vitest';
import { createLogger } from '../../../server/src/platform/logger';

test('a logged error keeps its code and omits the message', () => {
  const lines = [];
  const logger = createLogger('info', { write: line => lines.push(line) });
  const cause = Object.assign(
    new Error('Key (email)=(ada@example.com) exists'),
    { code: '23505' },
  );

  logger.error(
    { error: new Error('params: ada@example.com', { cause }) },
    'Request failed',
  );

  expect(lines[0]).toContain('23505');
  expect(lines[0]).not.toContain('ada@example.com');
});
