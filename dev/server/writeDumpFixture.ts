// `npm run fixture:dump` writes a reduced demo workspace, with waiting jobs, as the dump of this version.
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { parseSettings } from '../../server/src/platform/settings';
import { runEntryPoint } from '../../server/src/platform/startup';
import { openContext } from '../../server/src/server';
import { dropDatabase, ensureDatabase } from './databases';
import { seedDemo } from './demo/seedDemo';
import { shrinkDemo } from './demo/shrinkDemo';
import { createDevServices, DEV_ENVIRONMENT } from './devServices';
import { dumpDatabase } from './dumpDatabase';
import { startInbox } from './inbox/inbox';
import { runDevScripts } from './model/devScripts';
import { startModelServer } from './model/modelServer';

const OUTPUT_DIRECTORY = 'test/server/fixtures';

async function seedDatabase(databaseUrl: string): Promise<void> {
  const inbox = await startInbox();
  const model = await startModelServer(runDevScripts);
  const settings = parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://work.example.com',
    SMTP_URL: inbox.smtpUrl,
    MODEL_URL: model.url,
  });
  const { context, stop } = await openContext(
    settings,
    createDevServices(settings),
  );
  await seedDemo(context);
  await shrinkDemo(context);
  await stop();
  await inbox.close();
  model.close();
}

runEntryPoint(async () => {
  const databaseName = `worksprig_fixture_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  try {
    await seedDatabase(databaseUrl);
    const outputPath = `${OUTPUT_DIRECTORY}/${process.env.npm_package_version}.sql`;
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(outputPath, await dumpDatabase(databaseUrl));
    console.log(`Wrote ${outputPath}`);
  } finally {
    await dropDatabase(databaseName);
  }
});
