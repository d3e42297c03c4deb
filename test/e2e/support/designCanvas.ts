import { readFile } from 'node:fs/promises';
import { getDesign } from '@worksprig/core/designs';
import { expect, getButton, getText } from './fixtures';

const DRAG_STEP_COUNT = 8;

function interpolatePoint(from, to, step) {
  const fraction = step / DRAG_STEP_COUNT;
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

/** Moves one finger along each `[from, to]` pair of `paths`, all at once. */
export async function dragFingers(page, paths, waitUntilHeld = async () => {}) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, step) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(([from, to]) => interpolatePoint(from, to, step)),
    });
  await sendTouches('touchStart', 0);
  await waitUntilHeld();
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await sendTouches('touchMove', step);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export const POINTERS = {
  touch: {
    tap: (page, { x, y }) => page.touchscreen.tap(x, y),
    drag: (page, from, to, waitUntilHeld) =>
      dragFingers(page, [[from, to]], waitUntilHeld),
  },
  mouse: {
    tap: (page, { x, y }) => page.mouse.click(x, y),
    async drag(page, from, to, waitUntilHeld) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await waitUntilHeld?.();
      await page.mouse.move(to.x, to.y, { steps: DRAG_STEP_COUNT });
      await page.mouse.up();
    },
  },
};

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Unlike Playwright's bounding box, this excludes the outline's stroke. */
export function getSlideBounds(page) {
  return page.getByTestId('slide-bounds').evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x, y, width, height };
  });
}

/** The screen position of a point given as fractions of the slide. */
export async function getSlidePoint(page, xFraction, yFraction) {
  const { x, y, width, height } = await getSlideBounds(page);
  return { x: x + width * xFraction, y: y + height * yFraction };
}

export async function captureSlide(page) {
  const clip = await getSlideBounds(page);
  await page.evaluate('document.fonts.ready');
  return page.screenshot({ clip });
}

export async function readSavedDesign(page, owner) {
  await expect(getText(page, 'Saved')).toBeVisible();
  return owner.call(getDesign, { id: page.url().split('/').at(-1) });
}

export async function addShape(page, name) {
  await getButton(page, 'Shape').click();
  await getButton(page, name).click();
}

export async function pickImage(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Image').click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function downloadFromExportSheet(page, choiceTitle) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  await getText(page, choiceTitle).click();
  return readFile(await (await download).path());
}
