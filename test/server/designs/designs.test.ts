import {
  createDesign,
  createDesignFromTemplate,
  createSavedColor,
  deleteDesign,
  getDesign,
  listDesigns,
  listSavedColors,
  updateDesign,
} from '@worksprig/core/designs';
import { expect, test } from 'vitest';
import { uploadSampleImage } from '../files/samples';
import { startTestServer } from '../support/testServer';
import { buildLayer, createSampleDesign, SAMPLE_FIELDS } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

function listTexts(slide) {
  return slide.layers.flatMap(layer => layer.props.text ?? []);
}

test('a new design has one blank slide and version 1', async () => {
  expect(await owner.call(createDesign, SAMPLE_FIELDS)).toMatchObject({
    version: 1,
    slides: [{ background: '#FFFFFF', layers: [] }],
  });
});

test('layers with missing or repeated ids get distinct ones', async () => {
  const layers = [
    buildLayer('star'),
    buildLayer('line', { id: '1' }),
    buildLayer('text', { id: '1' }),
  ];

  const { slides } = await createSampleDesign(owner, { layers });

  expect(slides[0].layers.map(layer => layer.id)).toEqual(['2', '1', '3']);
});

test('a save with a stale version responds 409 with the current design and changes nothing', async () => {
  const { id } = await createSampleDesign(owner);
  const current = await owner.call(updateDesign, {
    id,
    version: 1,
    title: 'From the web',
  });

  const response = await owner.send(updateDesign, {
    id,
    version: 1,
    title: 'From the phone',
  });

  expect(response.body).toMatchObject({
    status: 409,
    code: 'version_conflict',
  });
  expect(response.body.current).toEqual(current);
  expect(await owner.call(getDesign, { id })).toEqual(current);
});

test('only one of several concurrent saves of a version succeeds', async () => {
  const { id } = await createSampleDesign(owner);

  const responses = await Promise.all(
    ['A', 'B', 'C'].map(title =>
      owner.send(updateDesign, { id, version: 1, title }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    200, 409, 409,
  ]);
});

test.for([
  ['no slides', [], 'slides'],
  ['201 slides', Array(201).fill({}), 'slides'],
  [
    '501 layers',
    [{ layers: Array(501).fill(buildLayer('star')) }],
    'slides.0.layers',
  ],
  [
    'an unknown layer type',
    [{ layers: [buildLayer('video')] }],
    'slides.0.layers.0.type',
  ],
  ['a colour name', [{ background: 'red' }], 'slides.0.background'],
])('a design with %s responds 422', async ([, slides, field]) => {
  const response = await owner.send(createDesign, { ...SAMPLE_FIELDS, slides });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.errors)).toEqual([field]);
});

test('an image of another workspace responds 404', async () => {
  const { id: fileId } = await uploadSampleImage(await server.createOwner());

  const response = await owner.send(createDesign, {
    ...SAMPLE_FIELDS,
    slides: [{ layers: [buildLayer('image', { props: { fileId } })] }],
  });

  expect(response.status).toBe(404);
});

test('a design references its images until it is deleted', async () => {
  const { id: fileId } = await uploadSampleImage(owner);
  const listReferences = () =>
    server.query('select from file_references where file_id = $1', [fileId]);
  const { id } = await createSampleDesign(owner, {
    layers: [buildLayer('image', { props: { fileId } })],
  });
  expect(await listReferences()).toHaveLength(1);

  await owner.call(deleteDesign, { id });

  expect(await listReferences()).toHaveLength(0);
});

test('the list starts with the design changed last, and carries its first slide', async () => {
  const { id } = await createSampleDesign(owner, {
    slides: [{ background: '#112233' }, {}],
  });
  await createSampleDesign(owner);
  await server.advanceTime(1000);
  await owner.call(updateDesign, { id, version: 1, title: 'Changed' });

  const { items } = await owner.call(listDesigns);

  expect(items[0]).toMatchObject({
    id,
    slideCount: 2,
    firstSlide: { background: '#112233' },
  });
});

test('search ignores case, accents and word order', async () => {
  const { id } = await createSampleDesign(owner, { title: 'Café opening' });

  const { items } = await owner.call(listDesigns, { q: 'OPEN cafe' });

  expect(items.map(item => item.id)).toEqual([id]);
});

test('a design from a template holds only the given words and the workspace name', async () => {
  const design = await owner.call(createDesignFromTemplate, {
    template: 'announcement',
    headline: 'Autumn fair',
    details: '9 October',
  });

  expect(design.title).toBe('Autumn fair');
  expect(listTexts(design.slides[0])).toEqual([
    'Autumn fair',
    '9 October',
    'Harbour Studio',
  ]);
});

test('the pitch template makes a slide for each section', async () => {
  const sections = [{ heading: 'Why' }, { heading: 'How', body: 'Slowly' }];

  const design = await owner.call(createDesignFromTemplate, {
    template: 'pitch',
    headline: 'Plan',
    sections,
  });

  expect(design.slides).toHaveLength(3);
  expect(listTexts(design.slides[2])).toEqual([
    '02',
    'How',
    'Slowly',
    'Harbour Studio',
  ]);
});

test('a colour saved twice is listed once, for every member', async () => {
  const member = await server.createMember(owner);
  await owner.call(createSavedColor, { color: '#aabbcc' });
  await owner.call(createSavedColor, { color: '#AABBCC' });

  expect((await member.call(listSavedColors)).items).toMatchObject([
    { color: '#AABBCC' },
  ]);
});
