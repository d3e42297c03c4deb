import { existsSync } from 'node:fs';
import * as z from 'zod';
import { StartupError } from '../startup';
import { defineInteger, defineUrl } from './fields';
import { mailSettingsSchema } from './mail';
import { modelSettingsSchema } from './model';
import { phoneAppSettingsSchema } from './phoneApps';
import { sealingSettingsSchema } from './sealing';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const serverSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://user@host/database',
    ),
  PUBLIC_URL: defineUrl(/^https?$/, 'https://work.example.com')
    .transform(text => new URL(text))
    .refine(
      url =>
        url.protocol === 'https:' || LOOPBACK_HOST_PATTERN.test(url.hostname),
      'must use https unless its host is loopback',
    )
    .refine(url => url.pathname === '/', 'must have no path')
    .transform(url => url.origin),
  APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PORT: defineInteger(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  ROLE: z
    .enum(['all', 'web', 'worker'], 'must be all, web or worker')
    .default('all'),
  SIGN_UP: z
    .enum(['open', 'invite'], 'must be open or invite')
    .default('invite'),
  TRUST_PROXY: z
    .union(
      [
        defineInteger(0, 10),
        // `true` trusts one hop. Trusting every hop would let a client choose its own IP.
        z.stringbool().transform(Number),
        z
          .string()
          .regex(
            /^((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/\d+)?)(,\s*|$))+$/i,
          ),
      ],
      'must be a hop count or a list of proxy addresses',
    )
    .default(0),
});

const settingsSchema = serverSettingsSchema
  .and(mailSettingsSchema)
  .and(modelSettingsSchema)
  .and(phoneAppSettingsSchema)
  .and(sealingSettingsSchema);

export type Settings = z.output<typeof settingsSchema>;

export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `${name} ${name in values ? issue.message : 'is not set'}`;
  });
  throw new StartupError(`Invalid settings: ${messages.join('; ')}.`);
}
