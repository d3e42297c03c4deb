import { measureText } from '@worksprig/core/designs';
import sharp from 'sharp';
import {
  downloadExport,
  listInkRuns,
  measureDifference,
  readPdfPage,
} from '../server/designs/pictures';
import { buildLayer, createSampleDesign } from '../server/designs/samples';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/browser';
import {
  addShape,
  captureSlide,
  downloadFromExportSheet,
  dragFingers,
  getCenter,
  getSlideBounds,
  getSlidePoint,
  pickImage,
  POINTERS,
  readSavedDesign,
} from './support/designCanvas';
import {
  expect,
  expectAccessiblePage,
  getButton,
  getField,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

const DEVICES = {
  touch: { viewport: PHONE_VIEWPORT, hasTouch: true },
  mouse: { viewport: DESKTOP_VIEWPORT },
};
const COMPARISON_SIZE = { width: 350, height: 350 };
const MAX_DIFFERENCE = 0.001;
/** Pixels by which kerning and side bearings may shorten the ink of a line. */
const EDGE_TOLERANCE = 8;
const THREE_SLIDES = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

async function openDesign(page, fields) {
  const owner = await server.createOwner();
  const design = await createSampleDesign(owner, fields);
  await signInAs(page, owner.user.email, `designs/${design.id}`);
  return { owner, design };
}

for (const [name, { tap, drag }] of Object.entries(POINTERS)) {
  test.describe(`by ${name}`, () => {
    test.use(DEVICES[name]);

    async function dragListItem(page, handle, offset) {
      const start = await getCenter(handle);
      const liftedItem = page.locator('[style*="z-index: 999"]');
      await drag(
        page,
        start,
        { x: start.x + offset.x, y: start.y + offset.y },
        () => liftedItem.waitFor(),
      );
      await expect(getButton(page, 'Undo')).toBeEnabled();
    }

    test('a design made from a blank page looks the same on the canvas, in the PNG and in the PDF', async ({
      page,
    }) => {
      const owner = await server.createOwner();
      const dragOnSlide = async (from, xFraction, yFraction) =>
        drag(page, await from, await getSlidePoint(page, xFraction, yFraction));
      const photo = sharp({
        create: { width: 200, height: 200, channels: 3, background: 'red' },
      }).extend({ right: 200, background: 'blue' });
      await signInAs(page, owner.user.email, 'designs');
      await getButton(page, 'New design').click();
      await getButton(page, 'Post').click();

      await pickImage(page, await photo.jpeg().toBuffer());
      await getButton(page, 'Crop').click();
      await getButton(page, 'Square').click();
      await dragOnSlide(getSlidePoint(page, 0.5, 0.5), 0.7, 0.5);
      await addShape(page, 'Star');
      await dragOnSlide(getSlidePoint(page, 0.5, 0.5), 0.25, 0.25);
      await dragOnSlide(getCenter(page.getByTestId('resize 1 1')), 0.35, 0.35);
      await dragOnSlide(getCenter(page.getByTestId('rotate 0 1')), 0, 0.2);
      await getButton(page, 'Text').click();
      await getField(page, 'Your text').fill('Bread');
      await getButton(page, 'Done').click();
      await tap(page, await getSlidePoint(page, 0.5, 0.5));
      await getField(page, 'Your text').fill('Fresh bread every Saturday');
      await getButton(page, 'Done').click();
      await tap(page, await getSlidePoint(page, 0.95, 0.95));

      const design = await readSavedDesign(page, owner);
      const [image, star, text] = design.slides[0].layers;
      expect(image.props.crop.x).toBeCloseTo(0.21, 1);
      expect(star).toMatchObject({
        x: expect.closeTo(54, -1),
        w: expect.closeTo(324, -1),
        rotation: 90,
      });
      expect(text.props.text).toBe('Fresh bread every Saturday');
      const canvas = await captureSlide(page);
      const png = await downloadFromExportSheet(page, 'PNG image');
      const pdfPage = await readPdfPage(
        await downloadFromExportSheet(page, 'PDF document'),
        design,
      );
      expect(
        await measureDifference(canvas, png, COMPARISON_SIZE),
      ).toBeLessThan(MAX_DIFFERENCE);
      expect(
        await measureDifference(canvas, pdfPage.picture, COMPARISON_SIZE),
      ).toBeLessThan(MAX_DIFFERENCE);
      await expectAccessiblePage(page);
    });

    test('dragging a slide reorders the deck', async ({ page }) => {
      const { owner } = await openDesign(page, {
        width: 400,
        slides: THREE_SLIDES,
      });

      await dragListItem(page, page.getByTestId('slide-drag-handle'), {
        x: 160,
        y: 0,
      });

      expect(
        (await readSavedDesign(page, owner)).slides.map(slide => slide.id),
      ).toEqual(['b', 'c', 'a']);
    });

    test('dragging a row of the layers panel sends the layer back', async ({
      page,
    }) => {
      await page.setViewportSize(PHONE_VIEWPORT);
      const { owner } = await openDesign(page, {
        layers: [buildLayer('line'), buildLayer('star', { id: 'star' })],
      });
      await getButton(page, 'Layers').click();

      await dragListItem(page, page.getByTestId('layer-drag-handle-star'), {
        x: 0,
        y: 70,
      });

      expect((await readSavedDesign(page, owner)).slides[0].layers[0].id).toBe(
        'star',
      );
    });
  });
}

test('a pinch zooms the canvas without moving a layer', async ({
  openDevice,
}) => {
  const page = await openDevice(DEVICES.touch);
  await openDesign(page, {
    layers: [buildLayer('rectangle', { w: 400, h: 200 })],
  });
  const { width } = await getSlideBounds(page);
  const { x, y } = await getSlidePoint(page, 0.5, 0.5);

  await dragFingers(
    page,
    [-1, 1].map(side => [
      { x: x + side * 30, y },
      { x: x + side * 150, y },
    ]),
  );

  await expect
    .poll(async () => (await getSlideBounds(page)).width)
    .toBeGreaterThan(width * 2);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('lines break after the same words, and Arabic is joined and right-aligned, in all three pictures', async ({
  page,
}) => {
  const buildTextLayer = (y, props) =>
    buildLayer('text', {
      y,
      w: 400,
      props: { fontSize: 48, fontWeight: 'bold', lineHeight: 1.875, ...props },
    });
  const layers = [
    buildTextLayer(0, { text: 'Fresh bread every Saturday morning' }),
    buildTextLayer(270, { text: 'خبز\nكل سبت', align: 'right' }),
  ];
  // At this width, one pixel of the design is one pixel on screen.
  await page.setViewportSize({ width: 640, height: 844 });
  const { owner, design } = await openDesign(page, { height: 460, layers });
  const pictures = [
    await captureSlide(page),
    await downloadExport(owner, design, { format: 'png' }),
    (
      await readPdfPage(
        await downloadExport(owner, design, { format: 'pdf' }),
        design,
      )
    ).picture,
  ];

  const expectedRightEdges = [
    ...['Fresh bread', 'every Saturday', 'morning'].map(
      line => 100 + measureText(line, 'Inter-Bold', 48),
    ),
    500,
    500,
  ];
  for (const picture of pictures) {
    const lines = await Promise.all(
      [0, 1, 2, 3, 4].map(index =>
        listInkRuns(picture, { top: index * 90, height: 90 }),
      ),
    );
    const edgeErrors = lines.map((runs, index) =>
      Math.abs(runs.at(-1).right - expectedRightEdges[index]),
    );
    expect(Math.max(...edgeErrors)).toBeLessThan(EDGE_TOLERANCE);
    // A joined word is one unbroken run of ink.
    expect(lines.slice(3).map(runs => runs.length)).toEqual([1, 2]);
  }
});

test.describe('on a desktop', () => {
  test.use(DEVICES.mouse);

  test('the wheel zooms until Fit to screen', async ({ page }) => {
    await openDesign(page);
    const { width } = await getSlideBounds(page);
    const getWidth = async () => (await getSlideBounds(page)).width;
    await page.getByLabel('Canvas, slide 1').hover();

    await page.mouse.wheel(0, -100);

    await expect.poll(getWidth).toBeCloseTo(width * 1.25);
    await getButton(page, 'Fit to screen').click();
    await expect.poll(getWidth).toBeCloseTo(width);
  });

  test('keys nudge, duplicate, delete and undo', async ({ page }) => {
    const { owner } = await openDesign(page, { layers: [buildLayer('star')] });
    await getButton(page, 'Select Star').click();

    for (const key of [
      'Shift+ArrowRight',
      'ArrowLeft',
      'Control+d',
      'Delete',
      'Control+z',
    ]) {
      await page.keyboard.press(key);
    }

    expect(
      (await readSavedDesign(page, owner)).slides[0].layers.map(
        layer => layer.x,
      ),
    ).toEqual([109, 127]);
  });

  test('a deck is presented full screen, slide by slide', async ({ page }) => {
    const isFullScreen = () =>
      page.evaluate('document.fullscreenElement !== null');
    await openDesign(page, { slides: THREE_SLIDES });

    await getButton(page, 'Present').click();
    await expect.poll(isFullScreen).toBe(true);
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Space');

    await expect(getText(page, '3 of 3')).toBeVisible();
    await getButton(page, 'End presentation').click();
    await expect.poll(isFullScreen).toBe(false);
  });
});
