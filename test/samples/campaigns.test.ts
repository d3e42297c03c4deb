import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { parseMailReport } from '../../server/src/modules/campaigns/bounces/parseMailReport';

const REPORT_KINDS = {
  hard: 'bounce',
  soft: 'bounce',
  delayed: 'delay',
  complaint: 'complaint',
  'not-a-bounce': 'other',
};

function readSample(fileName) {
  return readFileSync(
    path.join(process.env.SAMPLES_DIRECTORY, 'bounces', fileName),
  );
}

const samples = Object.entries(JSON.parse(readSample('expected.json'))).map(
  ([fileName, label]) => ({
    ...label,
    fileName,
    kind:
      label.cause === 'sender-refused'
        ? 'senderRefusal'
        : REPORT_KINDS[label.kind],
  }),
);

test.for(samples.filter(({ format }) => format !== 'text'))(
  '$fileName is read as $kind',
  async ({ fileName, kind, status }) => {
    const report = await parseMailReport(readSample(fileName));

    expect([report.kind, report.status ?? null]).toEqual([kind, status]);
  },
);

test.for(samples.filter(({ format }) => format === 'text'))(
  '$fileName, a prose $kind, is read as that or ignored',
  async ({ fileName, kind }) => {
    const report = await parseMailReport(readSample(fileName));

    expect([kind, 'other']).toContain(report.kind);
  },
);
