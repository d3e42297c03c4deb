import { screen } from '@testing-library/react-native';
import { ApiError } from '@worksprig/core/client';
import { buildFixturePage, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { createInstantBilling } from '../../../dev/app/instantBilling';
import { pressButton, renderApp } from '../support/renderApp';
import { MEMBER_FIXTURES } from '../workspaces/fixtures';

const BUY_BUTTON = 'Buy 500 credits for £4.99';

function renderStore({ billing = createInstantBilling(), fixtures } = {}) {
  return renderApp('credits', { services: { billing }, fixtures });
}

/** A purchase fixture that fails with `problem` once, and then succeeds. */
function failFirstPurchase(problem) {
  return {
    credits_purchase: jest
      .fn()
      .mockRejectedValueOnce(
        new ApiError({ title: 'Failed', detail: 'It failed.', ...problem }),
      )
      .mockResolvedValue({ creditsAdded: 500, balance: 500 }),
  };
}

test('a purchase posts its receipt and reports the balance', async () => {
  const { getInputs } = await renderStore();

  await pressButton(BUY_BUTTON);

  expect(
    await screen.findByText('You now have 1,740 credits'),
  ).toBeOnTheScreen();
  expect(getInputs('credits_purchase')).toEqual([
    { productId: 'credits_500', receipt: expect.stringMatching(/^dev:/) },
  ]);
});

test.each(['refused', 'cancelled'])(
  'a %s purchase charges nothing',
  async failure => {
    const { getInputs } = await renderStore({
      billing: createInstantBilling(failure),
    });

    await pressButton(BUY_BUTTON);

    expect(
      await screen.findByText(new RegExp(`${failure}. Nothing was charged`)),
    ).toBeOnTheScreen();
    expect(getInputs('credits_purchase')).toEqual([]);
  },
);

test('a paid purchase that the server did not record points to restore', async () => {
  await renderStore({
    fixtures: failFirstPurchase({ status: 503, code: 'unavailable' }),
  });

  await pressButton(BUY_BUTTON);

  expect(await screen.findByText(/Choose Restore purchases/)).toBeOnTheScreen();
});

test('restore continues past a receipt that another workspace used', async () => {
  const billing = createInstantBilling();
  await billing.purchase('pro');
  await billing.purchase('credits_500');
  await renderStore({
    billing,
    fixtures: failFirstPurchase({ status: 409, code: 'receipt_used' }),
  });

  await pressButton('Restore purchases');

  expect(await screen.findByText('500 credits restored')).toBeOnTheScreen();
});

test('buying is disabled offline', async () => {
  const { setConnected } = await renderStore();
  await screen.findByRole('button', { name: BUY_BUTTON });

  await setConnected(false);

  expect(screen.getByRole('button', { name: BUY_BUTTON })).toBeDisabled();
});

test('a member is told whom to ask', async () => {
  await renderStore({ fixtures: MEMBER_FIXTURES });

  expect(await screen.findByText(/Ask Sam Okafor/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: BUY_BUTTON })).toBeNull();
});

test('with no vendor the store says how to get credits', async () => {
  await renderApp('credits');

  expect(await screen.findByText('How to get credits')).toBeOnTheScreen();
});

test('the ledger names a reason in words', async () => {
  const entry = {
    id: 'entry',
    workspaceId: FIXTURE_WORKSPACE.id,
    delta: -2,
    reason: 'ai_coach',
    description: 'Weekly review',
    at: '2020-03-01T12:00:00.000Z',
  };

  await renderApp('credits/history', {
    fixtures: { credits_ledger: buildFixturePage(entry) },
  });

  expect(await screen.findByText(/^Coach · /)).toBeOnTheScreen();
});
