import { DESKTOP_VIEWPORT } from './support/browser';
import {
  expect,
  expectAccessiblePage,
  getButton,
  signInAs,
  test,
} from './support/fixtures';

const DEMO_OWNER_EMAIL = 'maya@riverside.example';

/** For each sidebar destination, the buttons that lead to its main detail screens, in order. */
const DETAIL_BUTTON_NAMES = {
  Home: [/^Notifications/],
  Agent: ['History', /^Make a poster/],
  Contacts: [/Zoë Martin/, 'Segments', /^Active students/],
  Calendar: [/^Morning flow/, 'Back', 'Booking pages', /^Beginners’ class/],
  Campaigns: [/^Our new timetable/, /^A breathwork evening/, 'Edit'],
  Design: [/^Retreat post/],
  Sites: [/^Riverside Yoga/, /^Home.*blocks/],
  Sign: [/^Teaching agreement.*Your turn/, 'Review and sign'],
  Focus: ['See all'],
  'Press kits': [/^Riverside Yoga/],
  Referrals: [],
  Analytics: [],
  Settings: [/^Members and roles/, 'Back', /^Credits store/, 'See all'],
};

async function openAndCheckScreen(page, button) {
  const previousUrl = page.url();
  await button.click();
  await expect(page).not.toHaveURL(previousUrl);
  await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
  // A paged list keeps a loading row at its end, outside the viewport.
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }).first(),
  ).not.toBeInViewport();
  await expect(getButton(page, 'Retry')).toBeHidden();
  await expectAccessiblePage(page);
}

test.use({ viewport: DESKTOP_VIEWPORT });

test('the main screens of the demo workspace open without serious axe violations or console errors', async ({
  page,
}) => {
  test.slow();
  const sidebar = page.getByRole('navigation');
  const consoleErrors = [];
  await signInAs(page, DEMO_OWNER_EMAIL, 'settings');
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(`${page.url()}: ${message.text()}`);
    }
  });
  const destinations = Object.entries(DETAIL_BUTTON_NAMES);
  await expect(sidebar.getByRole('button')).toHaveCount(destinations.length);

  for (const [destination, buttonNames] of destinations) {
    await test.step(destination, async () => {
      await openAndCheckScreen(page, getButton(sidebar, destination));
      for (const buttonName of buttonNames) {
        await openAndCheckScreen(page, getButton(page, buttonName));
      }
    });
  }

  expect(consoleErrors).toEqual([]);
});
