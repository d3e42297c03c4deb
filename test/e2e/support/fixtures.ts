import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import {
  createWorkspaceOwner,
  extractCode,
} from '../../server/support/testAccounts';
import { createTestClient } from '../../server/support/testClient';

export { expect };

const { E2E_SERVER_URL, E2E_INBOX_URL } = process.env;

export const server = {
  url: E2E_SERVER_URL,
  guest: createTestClient(E2E_SERVER_URL),

  /** All mail to `recipient`, oldest first. */
  async readMail(recipient) {
    const response = await fetch(
      `${E2E_INBOX_URL}/messages.json?to=${encodeURIComponent(recipient)}`,
    );
    return response.json();
  },

  /** Returns the message to `recipient` that `trigger` causes. */
  async readNextMail(recipient, trigger, subjectPattern = /./) {
    const listMatches = async () =>
      (await server.readMail(recipient)).filter(message =>
        subjectPattern.test(message.subject),
      );
    const previousCount = (await listMatches()).length;
    await trigger();
    await expect
      .poll(async () => (await listMatches()).length)
      .toBeGreaterThan(previousCount);
    return (await listMatches())[previousCount];
  },

  /** Waits for a message whose subject matches, and returns the latest. */
  async waitForMail(recipient, subjectPattern) {
    const findMatch = async () =>
      (await server.readMail(recipient)).findLast(message =>
        subjectPattern.test(message.subject),
      );
    await expect.poll(findMatch).toBeDefined();
    return findMatch();
  },

  /** A new owner and workspace, with an API client for arranging data. */
  createOwner: options =>
    createWorkspaceOwner(server, { timeZone: 'Europe/London', ...options }),
};

/** The last visible match, which is the one in the topmost sheet or dialog. */
export function getButton(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

/** Ignores the hidden screens further down the navigation stack. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *):visible'))
    .last();
}

export function getField(page, label) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last();
}

/** Opens the app route `path` and signs in through the screens. */
export async function signInAs(page, email, path = '') {
  await page.goto(`${server.url}/app/${path}`);
  await getField(page, 'Email').fill(email);
  const message = await server.readNextMail(
    email,
    () => getButton(page, 'Email me a code').click(),
    /sign-in code/,
  );
  await getField(page, 'Code').fill(extractCode(message));
  await getButton(page, 'Sign in').click();
  await expect(getField(page, 'Code')).toBeHidden();
}

export async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  const seriousViolations = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect(
    seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
  ).toEqual([]);
}

export const test = base.extend({
  async page({ page }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** Opens a page with its own storage and cookies, as on another device. */
  async openDevice({ browser }, provide) {
    const contexts = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
