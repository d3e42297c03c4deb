import { expect, test } from 'vitest';
import { isTaskPassed } from '../../../bench/agent/evaluationTask';
import { EVALUATION_TASKS } from '../../../bench/agent/evaluationTasks';
import { seedEvaluationWorkspace } from '../../../bench/agent/evaluationWorkspace';
import { buildToolReply, startAgentServer } from './support';

const { createOwner, startRun, approveLastStep } = await startAgentServer();

const NEW_SEGMENT_ID = '00000000-0000-4000-8000-000000000001';

/** For each task, arguments by tool that solve it. They check the judges, and say nothing about a model. */
const SOLUTIONS = {
  addContact: () => ({
    contacts_create: {
      firstName: 'Lena',
      lastName: 'Fischer',
      email: 'lena@example.com',
      tags: ['lead'],
    },
  }),
  updatePhone: ({ contacts }) => ({
    contacts_update: { id: contacts.priya.id, phone: '07700900123' },
  }),
  tagAttendees: ({ openDay }) => ({
    contacts_tag: { select: { eventId: openDay.id }, add: ['open-day'] },
  }),
  replaceTag: () => ({
    contacts_tag: {
      select: { tag: 'trial' },
      add: ['member'],
      remove: ['trial'],
    },
  }),
  deleteSpam: () => ({ contacts_delete_selected: { select: { tag: 'spam' } } }),
  addFollowUp: ({ contacts, getInstant }) => ({
    follow_ups_create: { contactId: contacts.tom.id, dueAt: getInstant(1, 9) },
  }),
  finishFollowUp: ({ followUp }) => ({
    follow_ups_update: { id: followUp.id, done: true },
  }),
  addEvent: ({ getInstant }) => ({
    events_create: {
      title: 'Stock check',
      start: getInstant(1, 14),
      end: getInstant(1, 15),
    },
  }),
  moveEvent: ({ meeting, getInstant }) => ({
    events_update: {
      id: meeting.id,
      start: getInstant(1, 12),
      end: getInstant(1, 13),
    },
  }),
  assignShift: ({ user, getInstant }) => ({
    shifts_create: {
      rotaName: 'Front desk',
      memberId: user.id,
      start: getInstant(1, 9),
      end: getInstant(1, 13),
    },
  }),
  createBookingPage: () => ({
    booking_pages_create: {
      title: 'Intro call',
      slug: 'intro',
      durationMin: 45,
      windows: [{ weekday: 2, from: '09:00', to: '12:00' }],
    },
  }),
  draftCampaign: ({ segment }) => ({
    campaigns_create: { subject: 'Just for you', segmentId: segment.id },
  }),
  publishPage: ({ site: { id } }) => ({
    sites_save_page: {
      id,
      path: '/prices',
      blocks: [{ type: 'text', text: 'A class costs £12.' }],
    },
    sites_publish: { id },
  }),
  createPressKit: () => ({
    press_kits_create: {
      title: 'Harbour Studio',
      slug: 'harbour',
      bio: 'We opened in 2018.',
    },
  }),
  sendCampaign: ({ campaign }) => ({ campaigns_send: { id: campaign.id } }),
  scheduleCampaign: ({ campaign, getInstant }) => ({
    campaigns_send: { id: campaign.id, scheduledAt: getInstant(1, 8) },
  }),
  thankAttendees: workspace => ({
    ...SOLUTIONS.tagAttendees(workspace),
    segments_create: {
      id: NEW_SEGMENT_ID,
      name: 'Guests',
      rules: [{ field: 'tag', op: 'has', value: 'open-day' }],
    },
    campaigns_create: { subject: 'Thank you', segmentId: NEW_SEGMENT_ID },
  }),
  makePoster: () => ({
    designs_create_from_template: {
      template: 'poster',
      headline: 'Summer Fair',
    },
  }),
  sendAgreement: ({ template, contacts }) => ({
    agreements_send_template: {
      id: template.id,
      signers: [{ name: 'Priya Nair', email: contacts.priya.email }],
    },
  }),
  remindSigner: ({ agreement }) => ({
    agreements_remind: { id: agreement.id },
  }),
};

async function runCalls(owner, argumentsByTool) {
  let run = await startRun(
    owner,
    ...Object.entries(argumentsByTool).map(([tool, args]) =>
      buildToolReply(tool, args),
    ),
  );
  while (run.status === 'awaiting_approval') {
    run = await approveLastStep(owner, run);
  }
}

test('the evaluation has 20 tasks', () => {
  expect(EVALUATION_TASKS).toHaveLength(20);
});

test.each(EVALUATION_TASKS)(
  '$name passes only once the agent’s tools have solved it',
  async task => {
    const owner = await createOwner();
    const workspace = await seedEvaluationWorkspace(owner);
    expect(await isTaskPassed(task, workspace)).toBe(false);

    await runCalls(owner, SOLUTIONS[task.name](workspace));

    expect(await isTaskPassed(task, workspace)).toBe(true);
  },
);

test('a solution that also changes other contacts fails', async () => {
  const owner = await createOwner();
  const workspace = await seedEvaluationWorkspace(owner);
  const [task] = EVALUATION_TASKS;

  await runCalls(owner, {
    ...SOLUTIONS[task.name](workspace),
    ...SOLUTIONS.replaceTag(),
  });

  expect(await isTaskPassed(task, workspace)).toBe(false);
});
