import {
  buildCopyTitle,
  changeViewport,
  convertToSlidePoint,
  createEditorState,
  findLayerAt,
  fitViewport,
  getBoxPoint,
  getImageFrame,
  layerSchema,
  listHandles,
  panImage,
  reduceEditorState,
  resizeLayer,
  slidesSchema,
  startDrag,
} from '@worksprig/core/designs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const SLIDE_SIZE = { width: 1000, height: 1000 };
const FILE_ID = '00000000-0000-4000-8000-000000000001';

const buildPointArbitrary = limit =>
  fc.record({
    x: fc.integer({ min: -limit, max: limit }),
    y: fc.integer({ min: -limit, max: limit }),
  });

function buildLayer(type, fields = {}) {
  return layerSchema.parse({
    id: type,
    type,
    x: 100,
    y: 100,
    w: 200,
    h: 100,
    props: { fileId: FILE_ID, text: 'Hi' },
    ...fields,
  });
}

function dragPointer(layer, from, to, context = {}) {
  return startDrag(from, {
    layers: [layer],
    selectedLayer: layer,
    slideSize: SLIDE_SIZE,
    scale: 1,
    isCropping: false,
    ...context,
  })?.(to);
}

function applyActions(layers, actions) {
  return actions.reduce(
    reduceEditorState,
    createEditorState(slidesSchema.parse([{ id: '1', layers }])),
  );
}

test('a layer dragged near the centre of the slide snaps to it and shows a guide', () => {
  const { layer, guides } = dragPointer(
    buildLayer('rectangle'),
    { x: 200, y: 150 },
    { x: 497, y: 250 },
  );

  expect(layer).toMatchObject({ x: 400, y: 200 });
  expect(guides).toEqual({ x: 500, y: undefined });
});

test('a dragged layer snaps to the edge of another layer', () => {
  const [dragged, other] = [
    buildLayer('rectangle'),
    buildLayer('star', { x: 123, y: 700 }),
  ];

  const { layer } = dragPointer(
    dragged,
    { x: 200, y: 150 },
    { x: 220, y: 150 },
    { layers: [dragged, other] },
  );

  expect(layer.x).toBe(123);
});

test('a locked layer cannot be dragged', () => {
  expect(
    dragPointer(
      buildLayer('rectangle', { isLocked: true }),
      { x: 200, y: 150 },
      { x: 0, y: 0 },
    ),
  ).toBeUndefined();
});

test('the rotate handle snaps to a right angle', () => {
  expect(
    dragPointer(buildLayer('rectangle'), { x: 200, y: 234 }, { x: 100, y: 153 })
      .layer.rotation,
  ).toBe(90);
});

test('a corner handle scales the font of a text layer', () => {
  expect(
    resizeLayer(buildLayer('text'), { x: 1, y: 1 }, { x: 200, y: 100 }),
  ).toMatchObject({ w: 400, props: { fontSize: 96 } });
});

test('dragging one end of a line turns it around the other', () => {
  const line = resizeLayer(
    buildLayer('line'),
    { x: 1, y: 0 },
    { x: -200, y: 300 },
  );

  expect(line).toMatchObject({ w: 300, rotation: 90 });
  expect(getBoxPoint(line, { x: -1, y: 0 })).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(150),
  });
});

test('a tap inside an unfilled frame reaches the layer behind it', () => {
  const frame = buildLayer('rectangle', {
    x: 0,
    y: 0,
    w: 900,
    h: 900,
    props: { fill: null, stroke: '#000000' },
  });

  expect(
    findLayerAt([buildLayer('text'), frame], { x: 200, y: 150 }, 1).type,
  ).toBe('text');
});

test('resizing keeps the opposite corner fixed at any rotation', () => {
  fc.assert(
    fc.property(fc.nat(359), buildPointArbitrary(500), (rotation, delta) => {
      const layer = buildLayer('rectangle', { rotation });
      const expected = getBoxPoint(layer, { x: -1, y: -1 });
      const resized = resizeLayer(layer, { x: 1, y: 1 }, delta);
      expect(getBoxPoint(resized, { x: -1, y: -1 })).toEqual({
        x: expect.closeTo(expected.x),
        y: expect.closeTo(expected.y),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any drag of any handle leaves a design that the server accepts', () => {
  const typeArbitrary = fc.constantFrom('star', 'arrow', 'text', 'image');
  fc.assert(
    fc.property(
      typeArbitrary,
      fc.nat(300),
      fc.nat(300),
      fc.nat(),
      buildPointArbitrary(100_000),
      (type, w, h, handleIndex, point) => {
        const layer = buildLayer(type, { w, h });
        const handles = listHandles(layer, 1);
        const dragged = dragPointer(
          layer,
          handles[handleIndex % handles.length].position,
          point,
        ).layer;
        const { slides } = applyActions(
          [layer],
          [{ type: 'updateLayer', layer: dragged }],
        );
        expect(slidesSchema.safeParse(slides).error).toBeUndefined();
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a panned image still covers its layer', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8 }),
      buildPointArbitrary(2000),
      (zoom, delta) => {
        const frame = getImageFrame(
          panImage(
            buildLayer('image', { props: { fileId: FILE_ID, crop: { zoom } } }),
            delta,
          ),
        );
        expect(
          Math.max(
            frame.x,
            frame.y,
            200 - frame.x - frame.w,
            100 - frame.y - frame.h,
          ),
        ).toBeLessThan(1e-9);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('zooming keeps the point under the pointer in place', () => {
  const [area, pointer] = [
    { width: 400, height: 600 },
    { x: 120, y: 250 },
  ];
  const fitted = fitViewport(SLIDE_SIZE, area);

  const zoomed = changeViewport(
    fitted,
    { from: pointer, to: pointer, zoomFactor: 2 },
    SLIDE_SIZE,
    area,
  );

  expect(zoomed.scale).toBe(fitted.scale * 2);
  expect(convertToSlidePoint(zoomed, pointer).x).toBeCloseTo(
    convertToSlidePoint(fitted, pointer).x,
  );
});

test('undo restores a deleted slide and selects it', () => {
  const state = applyActions(
    [],
    [
      { type: 'addSlide', layers: [buildLayer('star')] },
      { type: 'deleteSlide' },
      { type: 'undo' },
    ],
  );

  expect(state.slideIndex).toBe(1);
  expect(state.slides[1].layers).toHaveLength(1);
});

test('a change after undo clears the redo history', () => {
  const setBackground = background => ({ type: 'setBackground', background });

  const state = applyActions(
    [],
    [
      setBackground('#111111'),
      { type: 'undo' },
      setBackground('#222222'),
      { type: 'redo' },
    ],
  );

  expect(state.slides[0].background).toBe('#222222');
});

test('selecting another layer ends cropping', () => {
  const state = applyActions(
    [buildLayer('image'), buildLayer('star')],
    [
      { type: 'selectLayer', layerId: 'image' },
      { type: 'setCropping', isCropping: true },
      { type: 'selectLayer', layerId: 'star' },
    ],
  );

  expect(state.isCropping).toBe(false);
});

test('the title of a copy stays within the limit without splitting an emoji', () => {
  expect(buildCopyTitle('🎉'.repeat(60), 'copy')).toBe(
    `${'🎉'.repeat(56)} (copy)`,
  );
});
