import { SUGGESTED_TASKS } from '@worksprig/core/agent';
import { createEvent } from '@worksprig/core/calendar';
import { listCampaigns } from '@worksprig/core/campaigns';
import {
  countContacts,
  createContact,
  updateContact,
} from '@worksprig/core/contacts';
import { DESKTOP_VIEWPORT } from './support/browser';
import {
  expect,
  expectAccessiblePage,
  getButton,
  getField,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

const FIRST_NAMES = ['Ada', 'Ben', 'Cleo', 'Dev', 'Elif'];
const TAG_CARD_TITLE = 'Add “march-event” to 5 contacts';

async function openAgent(page) {
  const owner = await server.createOwner();
  const contacts = await Promise.all(
    FIRST_NAMES.map(firstName =>
      owner.call(createContact, {
        firstName,
        email: `${firstName}.${owner.user.email}`,
        consent: 'opted_in',
        consentSource: 'Sign-up sheet',
      }),
    ),
  );
  const now = new Date();
  const year = now.getUTCFullYear() - (now.getUTCMonth() < 2 ? 1 : 0);
  await owner.call(createEvent, {
    title: 'Open Day',
    start: `${year}-03-01T10:00:00Z`,
    end: `${year}-03-01T16:00:00Z`,
    attendeeIds: contacts.map(({ id }) => id),
  });
  await signInAs(page, owner.user.email, 'agent');
  const countTagged = async tag =>
    (await owner.call(countContacts, { tag })).total;
  return { owner, contacts, countTagged };
}

async function sendTask(page, prompt) {
  await getField(page, 'Give the agent a task').fill(prompt);
  await getButton(page, 'Send').click();
}

async function approveCard(page, title) {
  await expect(getText(page, title)).toBeVisible();
  await getButton(page, 'Approve').click();
}

test('acceptance check 4: rejecting the write step changes no tags, and the run shows rejected', async ({
  page,
}) => {
  const { countTagged } = await openAgent(page);
  await sendTask(page, SUGGESTED_TASKS.tagAttendees);
  await expect(getText(page, TAG_CARD_TITLE)).toBeVisible();
  await expect(getButton(page, 'Agent', 'tab')).toContainText('1');
  await expectAccessiblePage(page);

  await getButton(page, 'Reject').click();

  await expect(getText(page, 'Rejected')).toBeVisible();
  expect(await countTagged('march-event')).toBe(0);
});

test('an approved tagging is undone, except for a contact who was changed since', async ({
  page,
}) => {
  const { owner, contacts, countTagged } = await openAgent(page);
  await sendTask(page, SUGGESTED_TASKS.tagAttendees);
  await approveCard(page, TAG_CARD_TITLE);
  await expect(
    getText(page, 'I tagged 5 contacts from Open Day.'),
  ).toBeVisible();
  await expect(page.getByText(/^Approved by Olivia Owner/)).toBeVisible();
  expect(await countTagged('march-event')).toBe(5);
  await owner.call(updateContact, { id: contacts[0].id, tags: ['regular'] });

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo step').click();

  await expect(getText(page, 'Later changes were kept for Ada.')).toBeVisible();
  expect([
    await countTagged('march-event'),
    await countTagged('regular'),
  ]).toEqual([0, 1]);
});

test('a card is edited in a form to another tag for fewer contacts', async ({
  page,
}) => {
  const { countTagged } = await openAgent(page);
  await sendTask(page, SUGGESTED_TASKS.tagAttendees);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove march-event').click();
  await getField(page, 'Tags to add').fill('customer');
  await getButton(page, 'Ada', 'checkbox').click();
  await getButton(page, 'Ben', 'checkbox').click();
  await getButton(page, 'Save and review').click();
  await approveCard(page, 'Add “customer” to 3 contacts');

  await expect(getText(page, 'Done')).toBeVisible();
  expect([
    await countTagged('customer'),
    await countTagged('march-event'),
  ]).toEqual([3, 0]);
});

test('one task crosses the calendar, contacts and campaigns, and the next sends the mail', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  const { owner, contacts } = await openAgent(page);

  await sendTask(page, SUGGESTED_TASKS.thankAttendees);
  await approveCard(page, TAG_CARD_TITLE);
  await approveCard(page, 'Create the segment “Open Day guests”');
  await expect(getText(page, 'It was lovely to see you')).toBeVisible();
  await page.reload();
  await approveCard(page, 'Draft the campaign “Thank you for coming”');
  await expect(getText(page, 'Done')).toBeVisible();
  expect((await owner.call(listCampaigns)).items).toMatchObject([
    { status: 'draft', audienceName: 'Open Day guests' },
  ]);

  await sendTask(page, SUGGESTED_TASKS.sendDraft);
  await approveCard(page, 'Send “Thank you for coming” to 5 contacts');

  expect(
    (await server.waitForMail(contacts[0].email, /Thank you for coming/)).text,
  ).toContain('Hi Ada');
});

test('with auto-approve on, tagging runs without a card', async ({ page }) => {
  const { countTagged } = await openAgent(page);
  await getButton(page, 'Approval settings').click();
  await getButton(page, 'Auto-approve', 'switch').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Auto-approve is on')).toBeVisible();

  await sendTask(page, SUGGESTED_TASKS.tagAttendees);

  await expect(page.getByText(/^Auto-approved for Olivia Owner/)).toBeVisible();
  expect(await countTagged('march-event')).toBe(5);
});
