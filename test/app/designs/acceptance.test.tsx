import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { addShape, DESIGN, listLayerTypes, renderEditor } from './fixtures';

const WEB_VERSION = {
  ...DESIGN,
  version: 4,
  slides: [{ ...DESIGN.slides[0], layers: [] }],
};

async function saveAfterWebEdit() {
  const app = await renderEditor();
  app.designs.set(DESIGN.id, WEB_VERSION);
  await addShape('Star');
  return app;
}

test('acceptance check 8: Keep mine saves over version 4, which becomes a copy', async () => {
  const app = await saveAfterWebEdit();

  await pressButton('Keep mine');

  const saved = await app.readSavedDesign();
  expect(saved.version).toBe(5);
  expect(listLayerTypes(saved)).toEqual(['rectangle', 'star']);
  await waitFor(() =>
    expect(app.getInputs('designs_create')).toMatchObject([
      { title: 'Bake sale (their version)', slides: WEB_VERSION.slides },
    ]),
  );
});

test('acceptance check 8: Take theirs continues from version 4, and mine becomes a copy', async () => {
  const app = await saveAfterWebEdit();

  await pressButton('Take theirs');
  await screen.findByText('Saved');
  await addShape('Arrow');

  expect(listLayerTypes(await app.readSavedDesign())).toEqual(['arrow']);
  const [copy] = app.getInputs('designs_create');
  expect(copy.title).toBe('Bake sale (my version)');
  expect(listLayerTypes(copy)).toEqual(['rectangle', 'star']);
});
