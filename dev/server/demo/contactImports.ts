import {
  createContactImport,
  startContactImport,
} from '@worksprig/core/contactImports';
import { importContactsJob } from '../../../server/src/modules/contactImports/importJob';
import { storeFile } from '../../../server/src/modules/files';
import { runOperation } from '../../../server/src/platform/http/execute';
import { rewindClock, type Demo } from './demoWorkspace';

const FAIR_CSV = `Harbour wellbeing fair: visitors to our stand

Name;E-mail;Mobile;Newsletter
Aisha Rahman;aisha.rahman@example.org;07700 900201;yes
Callum Reid;callum.reid@example.org;;yes
Margaux Petit;margaux.petit@example.org;07700 900202;no
Ana Souza;ana@example.org;;yes
Callum Reid;Callum.Reid@example.org;;yes
Ivo Marsh;ivo at example;07700 900203;yes
`;

export async function seedContactImports({ owner }: Demo): Promise<void> {
  const context = rewindClock(owner, 5);
  const file = await storeFile(
    context,
    { name: 'wellbeing-fair.csv', kind: 'data', contentType: 'text/csv' },
    [Buffer.from(FAIR_CSV)],
  );
  const { id } = await runOperation(context, createContactImport, {
    fileId: file.id,
  });
  await runOperation(context, startContactImport, {
    id,
    fill: { consentSource: 'Sign-up sheet at the fair', tags: ['fair'] },
  });
  // Running the job here dates the contacts with the rewound clock. The queued copy finds it done.
  await importContactsJob.run(
    { ...context, signal: new AbortController().signal, isLastAttempt: true },
    { workspaceId: owner.workspace.id, importId: id },
  );
}
