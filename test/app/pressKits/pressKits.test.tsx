import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const id = '0190a000-0000-7000-8000-000000000001';
const KIT = {
  id,
  title: 'Harbour Studio',
  slug: 'harbour',
  bio: 'By the water.',
  logos: [],
  assets: [],
  links: [],
  contactName: '',
  contactEmail: '',
  contactPhone: '',
  isPublic: true,
  url: 'https://fixtures.example/press/harbour',
  createdAt: '2027-03-09T09:00:00.000Z',
};
const fixtures = {
  press_kits_get: KIT,
  press_kits_create: KIT,
  press_kits_update: KIT,
};

test('saving a new kit shows its public link', async () => {
  const app = await renderApp('press-kits', { fixtures });
  await pressButton('Create a press kit');

  await enterText('Title', 'Spring launch');
  await pressButton('Save');

  expect(app.getInputs('press_kits_create')).toMatchObject([
    { title: 'Spring launch', slug: 'spring-launch' },
  ]);
  expect(await screen.findByText(KIT.url)).toBeOnTheScreen();
});

test('an invalid link gets a message by its field', async () => {
  const app = await renderApp('press-kits/edit', { fixtures });
  await pressButton('Add link');

  await enterText('Link 1', 'ftp://harbour.example');
  await pressButton('Save');

  expect(screen.getByText(/Enter a link that starts with/)).toBeOnTheScreen();
  expect(app.getInputs('press_kits_create')).toEqual([]);
});

test('hiding a kit changes nothing else', async () => {
  const app = await renderApp(`press-kits/${id}`, { fixtures });

  await pressButton('Press kit actions');
  await pressButton('Hide page');

  expect(app.getInputs('press_kits_update')).toEqual([{ id, isPublic: false }]);
});

test('the detail copies the public link', async () => {
  const app = await renderApp(`press-kits/${id}`, { fixtures });

  await pressButton('Copy link');

  expect(app.services.sharing.copyText).toHaveBeenCalledWith(KIT.url);
});
