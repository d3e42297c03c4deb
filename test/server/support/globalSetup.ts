import { randomUUID } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../../dev/server/databases';
import {
  createPool,
  migrateDatabase,
} from '../../../server/src/platform/database/connection';
import { createLogger } from '../../../server/src/platform/logger';

/** Migrates one template database, which each test server then copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `worksprig_template_${randomUUID().slice(0, 8)}`;
  const pool = createPool(
    await ensureDatabase(templateName),
    2,
    createLogger(),
  );
  await migrateDatabase(pool);
  await pool.end();
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
