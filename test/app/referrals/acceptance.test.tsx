import { screen } from '@testing-library/react-native';
import { FIXTURE_USER, FIXTURES } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const { code, url } = FIXTURES.referrals_list;

test('acceptance check 10: a referral link passes its code to sign-up', async () => {
  const { services } = await renderApp(`?ref=${code}`, { isSignedIn: false });

  await enterText('Email', 'bea@example.com');
  await pressButton('Email me a code');
  await enterText('Code', services.auth.getCode('bea@example.com'));
  await pressButton('Sign in');

  expect(services.auth.signIn).toHaveBeenCalledWith(
    expect.objectContaining({ referralCode: code }),
  );
});

test('acceptance check 10: the referrer sees the reward', async () => {
  const referral = {
    id: 'referral',
    code,
    referrerId: FIXTURE_USER.id,
    referredUserId: 'buyer',
    name: 'Bea',
    status: 'rewarded',
    creditsAwarded: 100,
    createdAt: FIXTURE_USER.createdAt,
  };

  await renderApp('referrals', {
    fixtures: {
      referrals_list: { ...FIXTURES.referrals_list, items: [referral] },
    },
  });

  expect(await screen.findByText(/\+100 credits/)).toBeOnTheScreen();
});

test('Share hands the link to the share sheet', async () => {
  const { services } = await renderApp('referrals');

  await pressButton('Share');

  expect(services.sharing.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({ url }),
  );
});

test('the code can be copied', async () => {
  const { services } = await renderApp('referrals');

  await pressButton('Copy code');

  expect(services.sharing.copyText).toHaveBeenCalledWith(code);
});
