import {
  BOUNCE_LIMIT,
  listContacts,
  updateContact,
} from '@worksprig/core/contacts';
import {
  deleteMailingList,
  getMailingList,
  updateMailingList,
} from '@worksprig/core/mailingLists';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordBounce } from '../../../server/src/modules/contacts';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { extractLink } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { createSampleMailingList } from './samples';

const WELCOME_EMAIL = { subject: 'Welcome aboard', text: 'Thank you.' };

const server = await startTestServer();
let owner;
let list;
let email;

beforeEach(async () => {
  owner = await server.createOwner();
  list = await createSampleMailingList(owner, {
    consentWording: 'Send me the news.',
  });
  email = generateEmail('guest');
});

function submitForm(fields) {
  return server.guest.request('POST', list.url, {
    body: new URLSearchParams(fields),
  });
}

async function requestConfirmationLink(fields = {}) {
  const message = await server.readNextMail(email, () =>
    submitForm({ email, ...fields }),
  );
  return extractLink(message, '/join/confirm/');
}

function confirmLink(link) {
  return server.guest.request('POST', link);
}

async function findContact() {
  return (await owner.call(listContacts, { q: email })).items[0];
}

async function listSubjects() {
  return (await server.readMail(email)).map(message => message.subject);
}

describe('the sign-up form', () => {
  test('shows the consent wording', async () => {
    const page = await server.guest.request('GET', list.url);

    expect(page.body).toContain('Send me the news.');
  });

  test('shows markup in a description as text', async () => {
    await owner.call(updateMailingList, { ...list, description: '<b>Hi</b>' });

    const page = await server.guest.request('GET', list.url);

    expect(page.body).toContain('&lt;b&gt;Hi&lt;/b&gt;');
  });

  test('adds no contact before the confirmation', async () => {
    await requestConfirmationLink();

    expect(await findContact()).toBeUndefined();
  });

  test('keeps the typed name beside the error for a bad address', async () => {
    const page = await submitForm({ email: 'nobody', name: 'Ada Byron' });

    expect(page.status).toBe(422);
    expect(page.body).toContain('Enter an email address like');
    expect(page.body).toContain('value="Ada Byron"');
  });

  test.for([
    ['no body', undefined],
    ['a NUL', new URLSearchParams({ email: 'a@example.com', name: 'A\0' })],
    ['a repeated field', new URLSearchParams('email=a@b.co&email=c@d.co')],
  ])('responds 422 to %s', async ([_description, body]) => {
    const page = await server.guest.request('POST', list.url, { body });

    expect(page.status).toBe(422);
  });

  test.for(['unknown', '%00'])('responds 404 for the slug %s', async slug => {
    const page = await server.guest.request('GET', `/join/${slug}`);

    expect(page.status).toBe(404);
  });

  test.for([OPTED_IN, { consent: 'unsubscribed' }])(
    'responds alike for a stranger and a contact who is $consent',
    async consentFields => {
      const strangerPage = await submitForm({ email });
      await createSampleContact(owner, {
        email,
        tags: [list.tag],
        ...consentFields,
      });

      const contactPage = await submitForm({ email });

      expect(contactPage.status).toBe(strangerPage.status);
      expect(contactPage.body).toBe(strangerPage.body);
    },
  );

  test('mails one address at most three times a day, without saying so', async () => {
    const pages = [];
    for (let attempt = 0; attempt < 5; attempt++) {
      pages.push(await submitForm({ email }));
    }

    expect(await listSubjects()).toHaveLength(3);
    expect(pages[4].body).toBe(pages[0].body);
  });

  test('responds 429 to the 31st sign-up from one network', async () => {
    for (let attempt = 0; attempt < 30; attempt++) {
      await submitForm({ email });
    }

    const page = await submitForm({ email: generateEmail() });

    expect(page.status).toBe(429);
  });

  test('sends nothing when the honeypot field is filled', async () => {
    await submitForm({ email, website: 'https://spam.example' });

    expect(await listSubjects()).toEqual([]);
  });

  test('sends nothing while the list is closed', async () => {
    await owner.call(updateMailingList, { id: list.id, active: false });

    const page = await submitForm({ email });

    expect(page.status).toBe(410);
    expect(await listSubjects()).toEqual([]);
  });

  test('keeps the typed name out of the confirmation email', async () => {
    await submitForm({ email, name: 'Visit spam.example' });

    const [message] = await server.readMail(email);

    expect(message.text).not.toContain('spam.example');
  });
});

describe('the confirmation link', () => {
  test('confirms nothing on HEAD or GET', async () => {
    const link = await requestConfirmationLink();

    await server.guest.request('HEAD', link);
    await server.guest.request('GET', link);

    expect(await findContact()).toBeUndefined();
  });

  test('creates a tagged, opted-in contact on POST', async () => {
    await confirmLink(await requestConfirmationLink({ name: 'Ada Byron' }));

    expect(await findContact()).toMatchObject({
      firstName: 'Ada',
      lastName: 'Byron',
      tags: ['news'],
      consent: 'opted_in',
      consentSource: 'Sign-up form “Newsletter”, confirmed by email',
    });
  });

  test('records the wording that was shown, even after the list changes it', async () => {
    const link = await requestConfirmationLink();
    await owner.call(updateMailingList, {
      id: list.id,
      consentWording: 'Share my address.',
    });

    const page = await server.guest.request('GET', link);
    await confirmLink(link);

    expect(page.body).toContain('Send me the news.');
    expect(
      await server.query(
        'select wording from consent_events where workspace_id = $1',
        [owner.workspace.id],
      ),
    ).toEqual([{ wording: 'Send me the news.' }]);
  });

  test('lifts an unsubscribe without renaming the contact', async () => {
    await createSampleContact(owner, {
      email,
      firstName: 'Nora',
      consent: 'unsubscribed',
    });

    await confirmLink(await requestConfirmationLink({ name: 'Ben' }));

    expect(await findContact()).toMatchObject({
      firstName: 'Nora',
      consent: 'opted_in',
    });
  });

  test('cannot lift an unsubscribe that follows the confirmation', async () => {
    const usedLink = await requestConfirmationLink();
    const spareLink = await requestConfirmationLink();
    await confirmLink(usedLink);
    const { id } = await findContact();
    await owner.call(updateContact, { id, consent: 'unsubscribed' });

    await confirmLink(usedLink);
    await confirmLink(spareLink);

    expect((await findContact()).consent).toBe('unsubscribed');
  });

  test('expires after seven days', async () => {
    const link = await requestConfirmationLink();
    await server.advanceTime(7 * DAY_MS + 1000);

    expect((await confirmLink(link)).status).toBe(410);
  });

  test('stops working when the list is deleted', async () => {
    const link = await requestConfirmationLink();
    await owner.call(deleteMailingList, { id: list.id });

    expect((await confirmLink(link)).status).toBe(410);
  });

  test('moves the address from pending to subscribed', async () => {
    await requestConfirmationLink();
    const link = await requestConfirmationLink();
    const before = await owner.call(getMailingList, { id: list.id });

    await confirmLink(link);

    expect(before).toMatchObject({ pendingCount: 1, subscriberCount: 0 });
    expect(await owner.call(getMailingList, { id: list.id })).toMatchObject({
      pendingCount: 0,
      subscriberCount: 1,
    });
  });
});

describe('the welcome email', () => {
  test('is not sent by default', async () => {
    await confirmLink(await requestConfirmationLink());

    expect(await listSubjects()).toHaveLength(1);
  });

  test('is sent once for two simultaneous confirmations', async () => {
    list = await createSampleMailingList(owner, {
      welcomeEmail: WELCOME_EMAIL,
    });
    const link = await requestConfirmationLink();

    await Promise.all([confirmLink(link), confirmLink(link)]);

    expect(await listSubjects()).toEqual([
      'Confirm your subscription to Newsletter',
      WELCOME_EMAIL.subject,
    ]);
  });

  test('is not sent to someone who was already subscribed', async () => {
    list = await createSampleMailingList(owner, {
      welcomeEmail: WELCOME_EMAIL,
    });
    await createSampleContact(owner, { email, tags: [list.tag], ...OPTED_IN });

    await confirmLink(await requestConfirmationLink());

    expect(await listSubjects()).not.toContain(WELCOME_EMAIL.subject);
  });
});

describe('after a bounced address confirms an opt-in', () => {
  beforeEach(async () => {
    for (let index = 0; index < BOUNCE_LIMIT; index++) {
      await recordBounce(owner.context, email);
    }
    await confirmLink(await requestConfirmationLink());
  });

  test('its bounce count is zero', async () => {
    expect((await findContact()).bounceCount).toBe(0);
  });

  test('its next bounce counts as the first', async () => {
    await recordBounce(owner.context, email);

    expect((await findContact()).bounceCount).toBe(1);
  });
});
