import { tagContacts } from '@worksprig/core/contacts';
import { createMailingList } from '@worksprig/core/mailingLists';
import { startDoubleOptIn } from '../../../server/src/modules/mailingLists';
import { runOperation } from '../../../server/src/platform/http/execute';
import { rewindClock, type Demo } from './demoWorkspace';

export async function seedMailingLists({ owner }: Demo): Promise<void> {
  await runOperation(rewindClock(owner, 90), createMailingList, {
    name: 'Retreat updates',
    slug: 'riverside-retreats',
    tag: 'retreat',
    description: 'Hear first when a retreat opens for booking.',
  });
  const newsletter = await runOperation(
    rewindClock(owner, 80),
    createMailingList,
    {
      name: 'Studio newsletter',
      slug: 'riverside-newsletter',
      tag: 'newsletter',
      description:
        'New classes, workshops and a short practice to try at home. One email a month.',
      welcomeEmail: {
        subject: 'Welcome to Riverside Yoga',
        text: 'Thank you for joining us.\n\nYour first class is free: just mention this email at the front desk.',
      },
    },
  );
  await runOperation(owner, tagContacts, {
    select: { tag: 'student', consent: 'opted_in' },
    add: [newsletter.tag],
  });
  await startDoubleOptIn(owner, newsletter, {
    email: 'freya.holm@example.org',
    name: 'Freya Holm',
  });
}
