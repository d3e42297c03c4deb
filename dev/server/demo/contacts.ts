import { suggestSlug, type OperationInput } from '@worksprig/core/common';
import { createContact, createSegment } from '@worksprig/core/contacts';
import { runOperation } from '../../../server/src/platform/http/execute';
import { rewindClock, type Demo } from './demoWorkspace';
import { seedFollowUps } from './followUps';

type NewContact = OperationInput<typeof createContact>;

const OPTED_IN = {
  consent: 'opted_in',
  consentSource: 'Sign-up sheet at the front desk',
} as const;

const FEATURED_CONTACTS: NewContact[] = [
  {
    firstName: 'Tom',
    lastName: 'Baker',
    email: 'tom@example.org',
    tags: ['walk-in'],
  },
  {
    firstName: 'Priya',
    lastName: 'Nair',
    email: 'priya@example.com',
    tags: ['vip', 'student'],
    ...OPTED_IN,
  },
  {
    firstName: 'Jonas',
    lastName: 'Müller',
    email: 'jonas@example.com',
    tags: ['teacher'],
    ...OPTED_IN,
  },
  {
    firstName: 'Ana',
    lastName: 'Souza',
    email: 'ana@example.org',
    tags: ['beginner'],
    consent: 'unsubscribed',
  },
  {
    firstName: 'Li',
    lastName: 'Wei',
    email: 'liwei@example.com',
    tags: ['student'],
  },
  {
    firstName: 'Omar',
    lastName: 'Haddad',
    email: 'omar@example.org',
    phone: '+44 7700 900456',
    customFields: { City: 'Bath', Company: 'Haddad & Lane Architects' },
    tags: ['retreat'],
    ...OPTED_IN,
  },
  {
    firstName: 'Zoë',
    lastName: 'Martin',
    email: 'zoe@example.com',
    phone: '+44 7700 900123',
    tags: ['student', 'vip'],
    notes:
      'Prefers the early class. Recovering from a wrist injury, so offer forearm variations.',
    customFields: { City: 'Bristol', Membership: 'Annual' },
    ...OPTED_IN,
  },
];

const FIRST_NAMES =
  'Amara Ben Chloé Dev Elif Farid Grace Hugo Inês Jack Keiko Łucja Mateo Nora Søren Tess Yusuf'.split(
    ' ',
  );
const LAST_NAMES =
  'Adeyemi Brooks Costa Dubois Evans Fischer García Hughes Ito Jensen Kaya Novak Patel'.split(
    ' ',
  );
const TAG_SETS = [
  ['student'],
  ['student', 'beginner'],
  ['retreat'],
  ['student', 'retreat'],
  ['walk-in'],
];
const GENERATED_CONTACT_COUNT = 150;

function generateContact(index: number): NewContact {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  const email = `${suggestSlug(`${firstName} ${lastName}`).replace('-', '.')}@example.com`;
  return {
    firstName,
    lastName,
    email,
    tags: TAG_SETS[index % TAG_SETS.length],
    customFields: { City: index % 3 === 0 ? 'Bath' : 'Bristol' },
    ...(index % 7 !== 0 && OPTED_IN),
  };
}

/** Rises with `rank`, unevenly, so that sign-ups come in waves and grow towards the present. */
function getAgeInDays(rank: number): number {
  return 10 + (rank + 2 * Math.sin(rank / 3)) ** 1.5 / 25;
}

export async function seedContacts(demo: Demo): Promise<void> {
  const { owner } = demo;
  const generatedContacts = Array.from(
    { length: GENERATED_CONTACT_COUNT },
    (_, index) => generateContact(index),
  );
  const contacts = [...generatedContacts, ...FEATURED_CONTACTS];
  for (const [index, contact] of contacts.entries()) {
    const ageInDays = getAgeInDays(contacts.length - index);
    await runOperation(rewindClock(owner, ageInDays), createContact, contact);
  }
  await seedFollowUps(demo);
  await runOperation(owner, createSegment, { name: 'Everyone' });
  await runOperation(owner, createSegment, {
    name: 'Bath, not yet on a retreat',
    rules: [
      { field: 'custom', name: 'City', op: 'equals', value: 'Bath' },
      { field: 'tag', op: 'lacks', value: 'retreat' },
    ],
  });
  await runOperation(owner, createSegment, {
    name: 'Retreat guests',
    rules: [{ field: 'tag', op: 'has', value: 'retreat' }],
  });
  await runOperation(owner, createSegment, {
    name: 'Active students',
    rules: [{ field: 'tag', op: 'has', value: 'student' }],
  });
}
