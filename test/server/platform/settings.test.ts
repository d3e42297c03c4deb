import { expect, test } from 'vitest';
import { parseSettings } from '../../../server/src/platform/settings';

const validEnvironment = {
  DATABASE_URL: 'postgres://localhost/worksprig',
  PUBLIC_URL: 'https://work.example.com',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://mail.example.com',
  MAIL_FROM: 'mail@example.com',
};

test('sign-up needs an invitation by default', () => {
  expect(parseSettings(validEnvironment).SIGN_UP).toBe('invite');
});

test.each([
  ['DATABASE_URL', undefined],
  ['PUBLIC_URL', 'http://work.example.com'],
  ['PUBLIC_URL', 'work'],
  ['APP_SECRET', 'short'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Worksprig'],
  ['PORT', 'eighty'],
  ['ROLE', 'both'],
  ['TRUST_PROXY', 'sometimes'],
])('%s=%s stops the start with one line that names it', (name, value) => {
  expect(() => parseSettings({ ...validEnvironment, [name]: value })).toThrow(
    new RegExp(`^Invalid settings: ${name} [^\\n]+$`),
  );
});
