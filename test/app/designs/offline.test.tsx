import { screen, waitFor } from '@testing-library/react-native';
import { listContacts } from '@worksprig/core/contacts';
import {
  buildFixturePage,
  FIXTURE_CONTACT,
  FIXTURE_USER,
  FIXTURE_WORKSPACE,
} from '../../../dev/app/fixtures';
import { createResponseCache } from '../../../src/repositories/responseCache';
import { getCacheName } from '../../../src/sync/dataScope';
import { HABIT, renderFocus } from '../focus/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import {
  addShape,
  createApiError,
  createDesignFixtures,
  DESIGN,
  listLayerTypes,
  PHOTO,
  pickImage,
  renderEditor,
} from './fixtures';

const PAGE_SIZE = 50;

async function cacheContacts(contactCount) {
  const cache = createResponseCache([
    'https://fixtures.example',
    FIXTURE_USER.id,
    FIXTURE_WORKSPACE.id,
  ]);
  for (let offset = 0; offset < contactCount; offset += PAGE_SIZE) {
    const input = { cursor: offset > 0 ? String(offset) : undefined };
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      ...FIXTURE_CONTACT,
      id: `contact-${offset + index}`,
      firstName: 'Cached',
    }));
    await cache.write(
      getCacheName(listContacts, input),
      { items, nextCursor: String(offset + PAGE_SIZE) },
      input,
    );
  }
}

test('offline saves merge into one', async () => {
  const app = await renderEditor();
  await app.setConnected(false);
  await addShape('Star');
  await screen.findByText(/1 change will sync/);
  await addShape('Line');
  await pressButton('Back');

  await app.setConnected(true);

  await waitFor(() =>
    expect(app.getInputs('designs_update').map(listLayerTypes)).toEqual([
      ['rectangle', 'star', 'line'],
    ]),
  );
});

test('a design created and edited offline syncs without closing the editor', async () => {
  const { designs, fixtures } = createDesignFixtures();
  const app = await renderApp('designs/new', { fixtures, isConnected: false });
  await pressButton('16:9');
  await addShape('Star');

  await app.setConnected(true);

  await screen.findByText('Saved');
  expect(listLayerTypes([...designs.values()].at(-1))).toEqual(['star']);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('a design that was only listed opens offline', async () => {
  const app = await renderApp('designs', {
    fixtures: createDesignFixtures().fixtures,
  });
  await waitFor(() => expect(app.getInputs('designs_get')).not.toEqual([]));
  await app.setConnected(false);

  await pressButton('Bake sale');

  expect(
    await screen.findByRole('button', { name: 'Layers' }),
  ).toBeOnTheScreen();
});

test('removing a damaged image that was picked offline lets the other edits sync', async () => {
  const app = await renderEditor({
    files_upload: () =>
      Promise.reject(
        createApiError(422, 'unreadable_image', 'This image is damaged.'),
      ),
    files_link: () =>
      Promise.reject(
        createApiError(404, 'not_found', 'This file doesn’t exist.'),
      ),
  });
  await app.setConnected(false);
  await pickImage(app, { status: 'picked', image: PHOTO });
  await addShape('Star');
  await app.setConnected(true);

  await pressButton('Remove the image');

  expect(listLayerTypes(await app.readSavedDesign())).toEqual([
    'rectangle',
    'star',
  ]);
});

test('with 10,000 cached contacts, a queued 4 MB photo and a habit check-in survive a restart and sync', async () => {
  await cacheContacts(10_000);
  const { designs, fixtures } = createDesignFixtures();
  const editorApp = await renderEditor();
  editorApp.unmount();
  const focusApp = await renderFocus('habits', {
    habits_list: buildFixturePage(HABIT),
  });
  await screen.findByText('Stretch');
  await focusApp.setConnected(false);
  await pressButton('Stretch, today', 'checkbox');
  focusApp.unmount();
  const offlineApp = await renderApp(`designs/${DESIGN.id}`, {
    isConnected: false,
  });
  await pickImage(offlineApp, { status: 'picked', image: PHOTO });
  await pressButton('Back');
  offlineApp.unmount();

  const restartedApp = await renderApp('contacts', {
    fixtures: { ...fixtures, habits_add_check_in: HABIT },
    isConnected: false,
  });
  expect(await screen.findAllByText('Cached Martin')).not.toHaveLength(0);
  await restartedApp.setConnected(true);

  await waitFor(() =>
    expect(listLayerTypes(designs.get(DESIGN.id))).toEqual([
      'rectangle',
      'image',
    ]),
  );
  expect(restartedApp.getInputs('files_upload')).toEqual([
    { id: designs.get(DESIGN.id).slides[0].layers[1].props.fileId },
  ]);
  expect(restartedApp.getInputs('habits_add_check_in')).toHaveLength(1);
});
