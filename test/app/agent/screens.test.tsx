import { screen, within } from '@testing-library/react-native';
import { SUGGESTED_TASKS } from '@worksprig/core/agent';
import {
  buildFixturePage,
  FIXTURE_USER,
  FIXTURE_WORKSPACE,
} from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import {
  buildRun,
  buildStep,
  DECISION,
  renderRun,
  RUN_ID,
  STEP_ID,
  TARGET_CONTACTS,
} from './fixtures';

const MEMBER_WORKSPACES = buildFixturePage({
  ...FIXTURE_WORKSPACE,
  role: 'member',
  canApproveAgent: false,
});
const HIDDEN = { includeHiddenElements: true };

describe('the chat', () => {
  test('sends a suggested task as a new conversation', async () => {
    const app = await renderApp('agent', {
      fixtures: {
        agent_runs_create: buildRun(),
        agent_runs_get_conversation: { items: [buildRun()] },
      },
    });

    await pressButton(SUGGESTED_TASKS.reportCampaign);
    await pressButton('Send');

    expect(app.getInputs('agent_runs_create')).toEqual([
      { prompt: SUGGESTED_TASKS.reportCampaign, previousRunId: null },
    ]);
    expect(await screen.findByText('Tag them')).toBeOnTheScreen();
  });

  test('is prefilled from the prompt parameter, and sends nothing', async () => {
    const app = await renderApp('agent?prompt=For%20Ada');

    expect(await screen.findByDisplayValue('For Ada')).toBeOnTheScreen();
    expect(app.getInputs('agent_runs_create')).toEqual([]);
  });

  test('continues the run that asked a question', async () => {
    const run = buildRun({ status: 'done', steps: [], reply: 'Which event?' });
    const app = await renderRun(() => run, { agent_runs_create: run });
    await screen.findByText('Which event?');

    await enterText('Give the agent a task', 'The fair');
    await pressButton('Send');

    expect(app.getInputs('agent_runs_create')).toEqual([
      { prompt: 'The fair', previousRunId: RUN_ID },
    ]);
  });

  test('keeps the task and links to the store on a 402', async () => {
    const { services } = await renderApp('agent');
    services.api.forceFailure('402');

    await enterText('Give the agent a task', 'Tag them');
    await pressButton('Send');

    expect(
      await screen.findByRole('button', { name: 'Get credits' }),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Tag them', HIDDEN)).toBeOnTheScreen();
  });

  test('opens the store from a run that ran out of credits', async () => {
    const failure = {
      code: 'insufficient_credits',
      detail: 'This needs 2 credits.',
    };
    const app = await renderRun(() =>
      buildRun({ status: 'failed', steps: [], failure }),
    );

    await pressButton('Get credits');

    expect(app.getInputs('credits_get')).not.toEqual([]);
  });

  test('says so when no model is connected', async () => {
    await renderApp('agent', {
      fixtures: {
        agent_get: {
          isAvailable: false,
          autoApprove: false,
          currentRunId: null,
        },
      },
    });

    expect(
      await screen.findByText(/No AI model is connected/),
    ).toBeOnTheScreen();
  });
});

describe('the approval card', () => {
  test('shows the change for each contact, the cost and that it can be undone', async () => {
    await renderRun(buildRun);

    expect(await screen.findAllByText('+ lead')).toHaveLength(4);
    expect(screen.getByText('No change')).toBeOnTheScreen();
    expect(screen.getByText('0 credits · can be undone')).toBeOnTheScreen();
  });

  test('shows values before and after, in words', async () => {
    const preview = {
      before: { consent: 'opted_in' },
      after: { consent: 'unsubscribed' },
      contactCount: 0,
    };
    await renderRun(() =>
      buildRun({ steps: [buildStep({ tool: 'contacts_update', preview })] }),
    );

    expect(await screen.findByText('Was: Opted in')).toBeOnTheScreen();
    expect(screen.getByText('Unsubscribed')).toBeOnTheScreen();
  });

  test('shows the mail of a send with the targets of its links, and its audience', async () => {
    const preview = {
      after: {
        bodyBlocks: [
          { type: 'text', text: '[Book now](https://example.com/book)' },
        ],
      },
    };
    await renderRun(() =>
      buildRun({ steps: [buildStep({ tool: 'campaigns_send', preview })] }),
    );

    expect(await screen.findByText('Book now')).toBeOnTheScreen();
    expect(
      screen.getByText('Links to https://example.com/book'),
    ).toBeOnTheScreen();
    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  });

  test('shows only the blocks of a page that change', async () => {
    const buildPage = price => ({
      blocks: [
        { type: 'heading', text: 'Prices' },
        { type: 'cards', cards: [{ title: 'Class', text: price }] },
      ],
    });
    const preview = {
      before: buildPage('£10'),
      after: buildPage('£12'),
      contactCount: 0,
    };
    await renderRun(() =>
      buildRun({ steps: [buildStep({ tool: 'sites_save_page', preview })] }),
    );

    expect(await screen.findByText('£10')).toBeOnTheScreen();
    expect(screen.getByText('£12')).toBeOnTheScreen();
    expect(screen.queryByText('Prices')).toBeNull();
  });

  test('approves the revision that it shows', async () => {
    const step = buildStep({ revision: 3 });
    const app = await renderRun(() => buildRun({ steps: [step] }), {
      agent_steps_approve: step,
    });

    await pressButton('Approve');

    expect(app.getInputs('agent_steps_approve')).toEqual([
      { id: STEP_ID, revision: 3 },
    ]);
  });

  test('cannot be approved offline', async () => {
    const app = await renderRun(buildRun);
    await screen.findByRole('button', { name: 'Approve' });

    await app.setConnected(false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('tells a member without the right whom it waits for', async () => {
    await renderRun(buildRun, {
      workspaces_list: MEMBER_WORKSPACES,
      agent_approvals_list: {
        count: 0,
        items: [],
        approverNames: ['Olivia', 'Sam'],
      },
    });

    expect(
      await screen.findByText('Waiting for Olivia or Sam'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});

describe('the edit form', () => {
  async function openForm(values) {
    const app = await renderRun(buildRun, {
      agent_steps_get_form: {
        values,
        contactIds: TARGET_CONTACTS.map(({ id }) => id),
        records: [],
      },
      agent_steps_list_contacts: buildFixturePage(...TARGET_CONTACTS),
      agent_steps_update: buildStep(),
    });
    await pressButton('Edit');
    return app;
  }

  test('turns a selection into the contacts that stay checked', async () => {
    const app = await openForm(buildStep().args);

    await pressButton('Ada', 'checkbox');
    await pressButton('Save and review');

    expect(app.getInputs('agent_steps_update')[0].args.select).toEqual({
      ids: TARGET_CONTACTS.slice(1).map(({ id }) => id),
    });
  });

  test('keeps every kind of value that was not edited', async () => {
    const values = {
      id: RUN_ID,
      title: 'Class',
      customFields: { 'No. of visits': '3' },
      rules: [{ field: 'tag', op: 'has', value: 'vip' }],
      segmentId: null,
      scheduledAt: null,
      bodyBlocks: [{ type: 'text', text: 'Hello' }],
      dueAt: '2099-01-01',
      repeat: 'weekly',
      repeatUntil: null,
      attendeeIds: [FIXTURE_USER.id],
      shifts: [
        {
          rotaName: 'Desk',
          memberId: FIXTURE_USER.id,
          start: '2099-01-01T09:00:00.000Z',
        },
      ],
      durationMin: 45,
      windows: [{ weekday: 1, from: '09:00', to: '12:00' }],
      timeZone: 'Europe/London',
      daysOff: ['2099-01-02'],
      questions: ['Any injuries?'],
      mailingListId: null,
      active: true,
      blocks: [{ type: 'heading', text: 'Prices' }],
      logos: [],
      links: ['https://example.com'],
    };
    const app = await openForm(values);

    await enterText('Rota', 'Front desk');
    await pressButton('Save and review');

    expect(app.getInputs('agent_steps_update')[0].args).toEqual({
      ...values,
      shifts: [{ ...values.shifts[0], rotaName: 'Front desk' }],
    });
  });
});

test('undo asks first, and then names the records that it kept', async () => {
  let step = buildStep({ status: 'done', ...DECISION });
  const undoReport = {
    revertedCount: 4,
    skippedCount: 1,
    skipped: [{ type: 'contact', ...TARGET_CONTACTS[1] }],
  };
  const app = await renderRun(
    () => buildRun({ status: 'done', steps: [step] }),
    {
      agent_steps_undo() {
        step = { ...step, undoneAt: DECISION.decidedAt, undoReport };
        return step;
      },
    },
  );

  await pressButton('Undo');
  expect(app.getInputs('agent_steps_undo')).toEqual([]);
  await pressButton('Undo step');

  expect(
    await screen.findByText('Later changes were kept for Ben.'),
  ).toBeOnTheScreen();
});

test('the tab bar counts the pending approvals', async () => {
  await renderApp('agent', {
    fixtures: {
      agent_approvals_list: { count: 2, items: [], approverNames: [] },
    },
  });

  expect(
    await within(screen.getByRole('tab', { name: 'Agent' })).findByText('2'),
  ).toBeOnTheScreen();
});

test('a run opens from the history', async () => {
  await renderApp('agent/runs', {
    fixtures: {
      agent_runs_list: buildFixturePage(buildRun()),
      agent_runs_get_conversation: { items: [buildRun()] },
    },
  });

  await pressButton(/Tag the people from the fair/);

  expect(
    await screen.findByRole('button', { name: 'Approve' }),
  ).toBeOnTheScreen();
});

test('only the owner can change auto-approve', async () => {
  await renderApp('agent/settings', {
    fixtures: { workspaces_list: MEMBER_WORKSPACES },
  });

  expect(
    await screen.findByRole('switch', { name: 'Auto-approve' }),
  ).toBeDisabled();
});
