import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { buildRun, buildStep, DECISION, renderRun, STEP_ID } from './fixtures';

test('acceptance check 4: rejecting the write step approves nothing, and the run shows rejected', async () => {
  let run = buildRun();
  const app = await renderRun(() => run, {
    agent_steps_reject() {
      run = buildRun({
        status: 'rejected',
        steps: [buildStep({ status: 'rejected', ...DECISION })],
      });
      return run.steps[0];
    },
  });
  await screen.findByText('Add “lead” to 5 contacts');

  await pressButton('Reject');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  expect(app.getInputs('agent_steps_reject')).toEqual([{ id: STEP_ID }]);
  expect(app.getInputs('agent_steps_approve')).toEqual([]);
});
