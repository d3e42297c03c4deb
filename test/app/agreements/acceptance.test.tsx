import { act, screen } from '@testing-library/react-native';
import { CONSENT_WORDING } from '@worksprig/core/agreements';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { FIXTURE_USER } from '../../../dev/app/fixtures';
import { pressButton, renderApp } from '../support/renderApp';
import { AGREEMENT_ID, buildFixtures, buildSigner, INSTANT } from './fixtures';

test('acceptance check 7: after the first signer signs on the pad, it shows as partly signed and emailed to the second', async () => {
  const member = buildSigner(1, {
    name: FIXTURE_USER.name,
    email: FIXTURE_USER.email,
  });
  const fixtures = buildFixtures({
    signers: [member, buildSigner(2, { invitedAt: null })],
  });
  let agreement = fixtures.agreements_get;
  const app = await renderApp(`agreements/${AGREEMENT_ID}`, {
    fixtures: {
      ...fixtures,
      agreements_get: () => agreement,
      agreements_sign() {
        const signers = [
          { ...member, status: 'signed', signedAt: INSTANT },
          buildSigner(2),
        ];
        agreement = { ...agreement, status: 'partially_signed', signers };
        return agreement;
      },
    },
  });
  await pressButton('Review and sign');
  await pressButton('Add signature');
  const points = [10, 20, 60, 90, 120].map(x => ({ x, y: x / 2 }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pad'), points),
  );
  await pressButton(CONSENT_WORDING, 'checkbox');

  await pressButton('Sign document');

  expect(app.getInputs('agreements_sign')).toMatchObject([
    {
      consent: true,
      signature: {
        strokes: [
          expect.arrayContaining([
            [10, 5],
            [90, 45],
          ]),
        ],
      },
    },
  ]);
  expect(await screen.findByText('Partly signed')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for Ada Byron')).toBeOnTheScreen();
  expect(screen.getByText('Emailed')).toBeOnTheScreen();
});
