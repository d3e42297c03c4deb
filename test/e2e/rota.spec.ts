import { acceptInvitation, createInvitation } from '@worksprig/core/workspaces';
import { extractLink, signInUser } from '../server/support/testAccounts';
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

const ROTA_PATH = 'calendar?view=rota&date=2097-06-17';

test('a shift is assigned, accepted by mail, declined in the app and reassigned', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const member = await signInUser(server, { name: 'Max Member' });
  const { id } = await owner.call(createInvitation, {
    email: member.user.email,
  });
  await member.call(acceptInvitation, { id });

  await signInAs(page, owner.user.email, ROTA_PATH);
  await getButton(page, 'Add a shift for Max Member on Tue 18 Jun').click();
  await page.getByRole('textbox', { name: 'Rota' }).fill('Night desk');
  await getField(page, 'Start').fill('22:00');
  await getField(page, 'End').fill('06:00');
  await getButton(page, 'Assign').click();
  await expect(getText(page, '1 shift · 8 h filled')).toBeVisible();

  const memberPage = await openDevice();
  await memberPage.goto(
    extractLink(
      await server.waitForMail(member.user.email, /1 shift to confirm/),
      '/rota/',
    ),
  );
  await getButton(memberPage, 'Accept').click();
  await expect(getText(memberPage, 'Accepted')).toBeVisible();
  await expectAccessiblePage(memberPage);

  await signInAs(memberPage, member.user.email, ROTA_PATH);
  await getButton(memberPage, /^Night desk.*Accepted$/).click();
  await getButton(memberPage, 'Decline').click();
  await expect(getText(memberPage, 'Decline this shift?')).toBeVisible();
  await getButton(memberPage, 'Decline').click();
  await server.waitForMail(owner.user.email, /declined a shift/);

  await page.reload();
  await expect(getText(page, '8 h · Declined by Max Member')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Reassign').click();
  await getButton(page, /^Olivia Owner/).click();
  await expect(getText(page, '8 h · Olivia Owner')).toBeVisible();
});
