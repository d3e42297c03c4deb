import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@worksprig/core/client';
import { designSchema } from '@worksprig/core/designs';
import { buildFixturePage, FIXTURE_USER } from '../../../dev/app/fixtures';
import { pressButton, renderApp } from '../support/renderApp';

const { createdAt } = FIXTURE_USER;

export const DESIGN = designSchema.parse({
  id: '00000000-0000-4000-8000-000000000070',
  title: 'Bake sale',
  kind: 'graphic',
  width: 400,
  height: 400,
  slides: [
    {
      id: '1',
      layers: [{ id: '1', type: 'rectangle', x: 20, y: 20, w: 100, h: 100 }],
    },
  ],
  version: 3,
  createdAt,
  updatedAt: createdAt,
});

export const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  mediaType: 'image/jpeg',
  size: 4_000_000,
  width: 4000,
  height: 3000,
};

export function createApiError(status, code, detail, extensions = {}) {
  return new ApiError({ title: 'Error', status, code, detail, ...extensions });
}

function buildFile({ id = '00000000-0000-4000-8000-000000000071' }) {
  return {
    ...PHOTO,
    id,
    kind: 'image',
    contentType: PHOTO.mediaType,
    pages: null,
    createdAt,
    url: 'https://fixtures.example/photo.jpg',
  };
}

/** Fixtures backed by `designs`, a map by id that a test can read and change. */
export function createDesignFixtures() {
  const designs = new Map([[DESIGN.id, DESIGN]]);

  function getDesign({ id }) {
    if (!designs.has(id)) {
      throw createApiError(
        404,
        'not_found',
        'This design doesn’t exist, or has been deleted.',
      );
    }
    return designs.get(id);
  }

  function storeDesign(design) {
    designs.set(design.id, design);
    return design;
  }

  const fixtures = {
    designs_list: () =>
      buildFixturePage(
        ...[...designs.values()].map(design => ({
          ...design,
          firstSlide: design.slides[0],
          slideCount: design.slides.length,
        })),
      ),
    designs_get: getDesign,
    designs_create: input => storeDesign({ ...DESIGN, ...input, version: 1 }),
    designs_update(input) {
      const current = getDesign(input);
      if (input.version !== current.version) {
        throw createApiError(
          409,
          'version_conflict',
          'This design was changed somewhere else.',
          { current },
        );
      }
      return storeDesign({
        ...current,
        ...input,
        version: current.version + 1,
      });
    },
    designs_delete({ id }) {
      designs.delete(id);
      return { id };
    },
    designs_export: { fileId: buildFile({}).id },
    files_upload: buildFile,
    files_link: buildFile,
  };
  return { designs, fixtures };
}

export async function renderEditor(fixtureOverrides = {}) {
  const { designs, fixtures } = createDesignFixtures();
  const app = await renderApp(`designs/${DESIGN.id}`, {
    fixtures: { ...fixtures, ...fixtureOverrides },
  });
  const canvas = await screen.findByTestId('canvas-area');
  // At this size the slide is at scale 1, with its top left at (20, 20).
  await act(async () =>
    fireEvent(canvas, 'layout', {
      nativeEvent: { layout: { width: 440, height: 440 } },
    }),
  );
  return {
    ...app,
    designs,
    async readSavedDesign() {
      await screen.findByText('Saved');
      return designs.get(DESIGN.id);
    },
  };
}

export async function addShape(name) {
  await pressButton('Shape');
  await pressButton(name);
}

export async function pickImage(app, result) {
  app.services.files.pickImage.mockResolvedValueOnce(result);
  await pressButton('Image');
}

export function listLayerTypes(design) {
  return design.slides[0].layers.map(layer => layer.type);
}
