import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const id = '0190a000-0000-7000-8000-000000000001';
const LIST = {
  id,
  name: 'Newsletter',
  slug: 'news',
  tag: 'news',
  description: '',
  consentWording: 'Send me the news.',
  welcomeEmail: { subject: 'Hello', text: 'Thank you.' },
  active: true,
  url: 'https://fixtures.example/join/news',
  subscriberCount: 12,
  pendingCount: 1,
  createdAt: '2027-03-09T09:00:00.000Z',
};
const fixtures = {
  mailing_lists_get: LIST,
  mailing_lists_create: LIST,
  mailing_lists_update: LIST,
  mailing_lists_delete: { id },
};

test('a workspace without lists is offered one', async () => {
  await renderApp('mailing-lists');

  await pressButton('Create a list');

  expect(await screen.findByLabelText('Consent wording')).toBeOnTheScreen();
});

test('the link of a new list follows its name, but an edited tag does not', async () => {
  const app = await renderApp('mailing-lists/edit', { fixtures });

  await enterText('Tag', 'vip');
  await enterText('Name', 'Spring offers');
  await pressButton('Save');

  expect(app.getInputs('mailing_lists_create')).toMatchObject([
    { slug: expect.stringMatching(/-spring-offers$/), tag: 'vip' },
  ]);
});

test('renaming a list changes nothing else', async () => {
  const app = await renderApp(`mailing-lists/edit?id=${id}`, { fixtures });

  await enterText('Name', 'Monthly news');
  await pressButton('Save');

  expect(app.getInputs('mailing_lists_update')).toEqual([
    { id, name: 'Monthly news' },
  ]);
});

test('switching the welcome email off and on keeps its text', async () => {
  await renderApp(`mailing-lists/edit?id=${id}`, { fixtures });

  await pressButton(/Send a welcome email/, 'switch');
  await pressButton(/Send a welcome email/, 'switch');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thank you.');
});

test('the detail copies the link of the sign-up form', async () => {
  const app = await renderApp(`mailing-lists/${id}`, { fixtures });

  await pressButton('Copy link');

  expect(app.services.sharing.copyText).toHaveBeenCalledWith(LIST.url);
});

test('a list is deleted only after a confirmation', async () => {
  const app = await renderApp(`mailing-lists/${id}`, { fixtures });

  await pressButton('Delete list');
  expect(app.getInputs('mailing_lists_delete')).toEqual([]);
  await pressButton('Delete');

  expect(app.getInputs('mailing_lists_delete')).toEqual([{ id }]);
});
