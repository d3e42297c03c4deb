import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import type { Context } from '../../../server/src/platform/context';

/** Each table keeps this many rows for each value of the expression. Deletions cascade. */
const ROW_LIMITS = [
  ['agreements', 'status', 1],
  ['contacts', 'consent', 6],
  ['campaign_recipients', 'campaign_id', 4],
  ['designs', 'kind', 1],
  ['notifications', 'kind', 1],
  ['site_referrers', 'site_id', 5],
  ['site_stats', 'site_id', 5],
  ['graphile_worker._private_jobs', 'task_id', 1],
] as const;

/** Replaces each image with a flat PNG of the same dimensions. */
async function flattenImages({ db }: Context): Promise<void> {
  const { rows } = await db.execute<{
    id: string;
    width: number;
    height: number;
  }>(sql`select id, width, height from files where kind = 'image'`);
  for (const { id, width, height } of rows) {
    const bytes = await sharp({
      create: { width, height, channels: 3, background: '#007A3D' },
    })
      .png({ colours: 2 })
      .toBuffer();
    await db.execute(
      sql`update file_chunks set content = ${bytes} where file_id = ${id}`,
    );
    await db.execute(sql`
      update files
      set content_type = 'image/png', size = ${bytes.length}, sha256 = encode(sha256(${bytes}), 'hex')
      where id = ${id}`);
  }
}

/** Reduces the demo workspace to a few records of each kind, so that its dump is small. */
export async function shrinkDemo(context: Context): Promise<void> {
  const { db } = context;
  const { rows: agreements } = await db.execute(sql`select id from agreements`);
  for (const [tableName, expression, rowCount] of ROW_LIMITS) {
    await db.execute(
      sql.raw(`
        delete from ${tableName} where ctid in (
          select ctid from (
            select ctid, row_number() over (partition by ${expression}) from ${tableName}
          ) as numbered where row_number > ${rowCount})`),
    );
  }
  await db.execute(sql`
    delete from file_references
    where record_id in ${agreements.map(({ id }) => id)} and record_id not in (select id from agreements)`);
  await db.execute(
    sql`delete from files where id not in (select file_id from file_references)`,
  );
  await flattenImages(context);
}
