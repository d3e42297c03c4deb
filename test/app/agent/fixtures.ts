import { FIXTURE_USER, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { renderApp } from '../support/renderApp';

export const RUN_ID = '00000000-0000-4000-8000-0000000000a1';
export const STEP_ID = '00000000-0000-4000-8000-0000000000a2';

export const TARGET_CONTACTS = ['Ada', 'Ben', 'Cleo', 'Dev', 'Elif'].map(
  (name, index) => ({
    id: `00000000-0000-4000-8000-0000000000b${index}`,
    name,
    email: `${name.toLowerCase()}@example.com`,
    tags: index === 0 ? ['lead'] : [],
  }),
);

export function buildStep({ preview, ...fields } = {}) {
  return {
    id: STEP_ID,
    runId: RUN_ID,
    kind: 'write',
    tool: 'contacts_tag',
    args: { select: { tag: 'fair' }, add: ['lead'], remove: [] },
    status: 'pending',
    revision: 1,
    result: null,
    title: 'Tag them',
    summary: 'Add “lead” to 5 contacts',
    links: [],
    preview: {
      title: 'Add “lead” to 5 contacts',
      before: {},
      after: { add: ['lead'], remove: [] },
      notes: [],
      contactCount: 5,
      cost: 0,
      canUndo: true,
      ...preview,
    },
    targets: { firstContacts: TARGET_CONTACTS, references: [] },
    isEdited: false,
    isAutoApproved: false,
    decidedById: null,
    decidedAt: null,
    undoneById: null,
    undoneAt: null,
    undoReport: null,
    ...fields,
  };
}

export function buildRun(fields = {}) {
  return {
    id: RUN_ID,
    workspaceId: FIXTURE_WORKSPACE.id,
    userId: FIXTURE_USER.id,
    conversationId: RUN_ID,
    prompt: 'Tag the people from the fair',
    status: 'awaiting_approval',
    creditsUsed: 3,
    createdAt: FIXTURE_USER.createdAt,
    steps: [buildStep()],
    plannedSteps: [],
    reply: null,
    failure: null,
    ...fields,
  };
}

export const DECISION = {
  decidedById: FIXTURE_USER.id,
  decidedAt: FIXTURE_USER.createdAt,
};

/** Opens the Agent tab on the run that `getRun` currently returns. */
export function renderRun(getRun, fixtures = {}) {
  return renderApp('agent', {
    fixtures: {
      agent_get: {
        isAvailable: true,
        autoApprove: false,
        currentRunId: RUN_ID,
      },
      agent_runs_get_conversation: () => ({ items: [getRun()] }),
      ...fixtures,
    },
  });
}
