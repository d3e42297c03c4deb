import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { enterText, pressButton } from '../support/renderApp';
import {
  addShape,
  createApiError,
  DESIGN,
  listLayerTypes,
  PHOTO,
  pickImage,
  renderEditor,
} from './fixtures';

test('a drag moves the layer under the finger', async () => {
  const app = await renderEditor();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-pan'), [
      { state: State.BEGAN, x: 90, y: 90 },
      { state: State.ACTIVE, x: 100, y: 100 },
      { state: State.END, x: 120, y: 130 },
    ]),
  );

  expect((await app.readSavedDesign()).slides[0].layers[0]).toMatchObject({
    x: 50,
    y: 60,
  });
});

test('text is saved with the chosen font, size and colour', async () => {
  const app = await renderEditor();
  await pressButton('Text');
  await enterText('Your text', 'Fresh bread');
  await pressButton('Done');

  await pressButton('Font: Inter');
  await pressButton('Oswald');
  await enterText('Size', '64');
  await pressButton('Colour');
  await pressButton('Red', 'radio');

  expect((await app.readSavedDesign()).slides[0].layers[1].props).toMatchObject(
    {
      text: 'Fresh bread',
      fontFamily: 'Oswald',
      fontSize: 64,
      color: '#DC2626',
    },
  );
});

test('undo after a save is saved with the next version', async () => {
  const app = await renderEditor();
  await addShape('Star');
  await app.readSavedDesign();

  await pressButton('Undo');

  expect(await app.readSavedDesign()).toMatchObject({
    version: 5,
    slides: DESIGN.slides,
  });
});

test('leaving the editor saves the last change', async () => {
  const app = await renderEditor();
  await addShape('Star');

  await pressButton('Back');

  await waitFor(() =>
    expect(listLayerTypes(app.designs.get(DESIGN.id))).toEqual([
      'rectangle',
      'star',
    ]),
  );
});

test('an export includes the change made just before it', async () => {
  let exportedDesign;
  const app = await renderEditor({
    designs_export({ id }) {
      exportedDesign = app.designs.get(id);
      return { fileId: 'exported' };
    },
  });
  await addShape('Star');

  await pressButton('Export');
  await pressButton(/^PDF document/);

  await waitFor(() =>
    expect(app.getInputs('files_download')).toEqual([{ id: 'exported' }]),
  );
  expect(listLayerTypes(exportedDesign)).toEqual(['rectangle', 'star']);
});

test.each([
  [
    'denied photo access',
    { status: 'denied' },
    /Allow Worksprig to use your photos/,
  ],
  [
    'an oversized image',
    { status: 'picked', image: { ...PHOTO, size: 30_000_000 } },
    /too large/,
  ],
  [
    'an image that the server cannot read',
    { status: 'picked', image: PHOTO },
    'This image is damaged.',
  ],
])(
  '%s is explained and leaves the design unchanged',
  async (_name, pickResult, expectedMessage) => {
    const app = await renderEditor({
      files_upload: () =>
        Promise.reject(
          createApiError(422, 'unreadable_image', 'This image is damaged.'),
        ),
    });

    await pickImage(app, pickResult);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Undo', includeHiddenElements: true }),
    ).toBeDisabled();
  },
);

test('edits to a design that was deleted elsewhere can be saved as a new design', async () => {
  const app = await renderEditor();
  app.designs.clear();
  await addShape('Star');

  await pressButton('Save as a new design');

  await waitFor(() =>
    expect([...app.designs.values()].map(listLayerTypes)).toEqual([
      ['rectangle', 'star'],
    ]),
  );
});
