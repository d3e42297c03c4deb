import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { createDesignFixtures, DESIGN } from './fixtures';

function renderDesigns(path = 'designs') {
  return renderApp(path, { fixtures: createDesignFixtures().fixtures });
}

test('renaming sends only the title, with the version', async () => {
  const app = await renderDesigns();
  await pressButton('Actions for Bake sale');
  await pressButton('Rename');

  await enterText('Title', 'Plant sale');
  await pressButton('Save');

  expect(await screen.findByText('Plant sale')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.getInputs('designs_update')).toEqual([
      { id: DESIGN.id, version: 3, title: 'Plant sale' },
    ]),
  );
});

test('a duplicate has the same slides', async () => {
  const app = await renderDesigns();

  await pressButton('Actions for Bake sale');
  await pressButton('Duplicate');

  expect(await screen.findByText('Bake sale (copy)')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.getInputs('designs_create')).toMatchObject([
      { slides: DESIGN.slides },
    ]),
  );
});

test('deleting asks first, then leaves the empty state', async () => {
  const app = await renderDesigns();
  await pressButton('Actions for Bake sale');
  await pressButton('Delete');
  await screen.findByText('Delete “Bake sale”?');
  expect(app.getInputs('designs_delete')).toEqual([]);

  await pressButton('Delete');

  expect(await screen.findByText('No designs yet')).toBeOnTheScreen();
});

test('a custom size outside the limits shows an error', async () => {
  await renderDesigns('designs/new');
  await pressButton('Custom');

  await enterText('Width in pixels', '9000');
  await pressButton('Create');

  expect(
    await screen.findByText('Enter a number from 16 to 4096.'),
  ).toBeOnTheScreen();
});

test('the design picker exports the chosen design and closes', async () => {
  const app = await renderDesigns('agreements/new');
  await pressButton('Use a design');

  await pressButton('Bake sale');

  expect(app.getInputs('designs_export')).toEqual([
    { id: DESIGN.id, format: 'pdf' },
  ]);
  expect(screen.queryByText('Choose a design')).toBeNull();
});
