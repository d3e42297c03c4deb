import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { CONFLICT_FIXTURES, SITE, SITE_FIXTURES } from './fixtures';

const { id } = SITE;
const getHeadline = content => content.pages[0].blocks[0].heading;

async function editHeadline(fixtures) {
  const app = await renderApp(`sites/${id}/edit`, { fixtures });
  await pressButton('Edit hero');
  await enterText('Headline', 'My headline');
  return app;
}

test('Publish saves the edit first, and publishes that version', async () => {
  const app = await editHeadline(SITE_FIXTURES);

  await pressButton('Publish');

  expect(app.getInputs('sites_update').map(getHeadline)).toEqual([
    'My headline',
  ]);
  expect(app.getInputs('sites_publish')).toEqual([{ id, draftVersion: 4 }]);
});

test('Keep mine backs up their version and saves over it', async () => {
  const app = await editHeadline(CONFLICT_FIXTURES);
  await pressButton('Preview');

  await pressButton('Keep mine');

  expect(app.getInputs('sites_create_backup').map(getHeadline)).toEqual([
    'Welcome to Quay Studio',
  ]);
  expect(
    app
      .getInputs('sites_update')
      .filter(input => input.draftVersion === 4)
      .map(getHeadline),
  ).toEqual(['My headline']);
});

test('Take theirs backs up my version and shows theirs', async () => {
  const app = await editHeadline(CONFLICT_FIXTURES);
  await pressButton('Preview');

  await pressButton('Take theirs');

  expect(app.getInputs('sites_create_backup').map(getHeadline)).toEqual([
    'My headline',
  ]);
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue(
    'Welcome to Quay Studio',
  );
});

test('a failed save is shown and keeps the text', async () => {
  const app = await renderApp(`sites/${id}/edit`, { fixtures: SITE_FIXTURES });
  await pressButton('Edit hero');
  await app.setConnected(false);
  await enterText('Headline', 'My headline');

  await pressButton('Preview');

  expect(
    await screen.findByText(/latest changes aren’t saved/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Headline')).toHaveDisplayValue('My headline');
});

test('an empty gallery stops the publish', async () => {
  const app = await renderApp(`sites/${id}/edit`, { fixtures: SITE_FIXTURES });
  await pressButton('Add gallery');

  await pressButton('Publish');

  expect(
    screen.getByText('Add an image to the gallery, or remove its block.'),
  ).toBeOnTheScreen();
  expect(app.getInputs('sites_publish')).toEqual([]);
});

test('a new theme brings its font and keeps a chosen colour', async () => {
  const app = await renderApp(`sites/${id}/appearance`, {
    fixtures: SITE_FIXTURES,
  });
  await pressButton('Pink', 'radio');

  await pressButton('Poster', 'radio');
  await pressButton('Publish');

  expect(app.getInputs('sites_update').at(-1).theme).toMatchObject({
    name: 'poster',
    font: 'Oswald',
    color: '#DB2777',
  });
});

test('the preview opens the edited page in the web view', async () => {
  await renderApp(`sites/${id}/edit?page=%2Fabout`, {
    fixtures: SITE_FIXTURES,
  });

  await pressButton('Preview');

  expect(await screen.findByLabelText('Site preview')).toHaveProp('source', {
    uri: 'https://fixtures.example/site-preview/token/about',
  });
});
