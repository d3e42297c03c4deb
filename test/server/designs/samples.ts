import { createDesign, createSavedColor } from '@worksprig/core/designs';

export const SAMPLE_FIELDS = {
  title: 'Bake sale',
  kind: 'graphic',
  width: 600,
  height: 400,
};

export function buildLayer(type, fields = {}) {
  return { type, x: 100, y: 100, w: 200, h: 100, ...fields };
}

export function createSampleDesign(client, { layers = [], ...fields } = {}) {
  return client.call(createDesign, {
    ...SAMPLE_FIELDS,
    slides: [{ layers }],
    ...fields,
  });
}

async function createDesignInput(owner) {
  return { id: (await createSampleDesign(owner)).id };
}

export const operationSamples = {
  designs_create: () => SAMPLE_FIELDS,
  designs_create_from_template: () => ({
    template: 'poster',
    headline: 'Bake sale',
  }),
  designs_get: createDesignInput,
  designs_delete: createDesignInput,
  designs_update: async owner => ({
    ...(await createDesignInput(owner)),
    version: 1,
    title: 'Plant sale',
    slides: [{ layers: [buildLayer('star')] }],
  }),
  designs_export: async owner => ({
    ...(await createDesignInput(owner)),
    format: 'pdf',
  }),
  design_colors_create: () => ({ color: '#123456' }),
  design_colors_delete: async owner => ({
    id: (await owner.call(createSavedColor, { color: '#123456' })).id,
  }),
};
