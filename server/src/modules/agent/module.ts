import * as operations from '@worksprig/core/agent';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { listPendingApprovals, notifyApproversJob } from './approvals';
import { eraseRunMentions } from './erasure';
import { advanceRunJob } from './runs/advanceJob';
import { createRun } from './runs/createRun';
import { getConversation, getRun, listRuns } from './runs/readRuns';
import { cancelMemberRuns, cancelRun, expireRunsJob } from './runs/stopRuns';
import { getAgent, updateSettings } from './settings';
import { approveStep, editStep, rejectStep } from './steps/decideStep';
import { getStep, listStepContacts } from './steps/readSteps';
import { getStepForm } from './steps/stepForm';
import { undoStep } from './steps/undoStep';

export const agentModule: ServerModule = {
  handlers: [
    defineHandler(operations.getAgent, getAgent),
    defineHandler(operations.updateAgentSettings, updateSettings),
    defineHandler(operations.listPendingApprovals, listPendingApprovals),
    defineHandler(operations.createAgentRun, createRun),
    defineHandler(operations.listAgentRuns, listRuns),
    defineHandler(operations.getAgentRun, getRun),
    defineHandler(operations.getAgentConversation, getConversation),
    defineHandler(operations.cancelAgentRun, cancelRun),
    defineHandler(operations.getAgentStep, getStep),
    defineHandler(operations.listAgentStepContacts, listStepContacts),
    defineHandler(operations.getAgentStepForm, getStepForm),
    defineHandler(operations.editAgentStep, editStep),
    defineHandler(operations.approveAgentStep, approveStep, {
      managesTransactions: true,
    }),
    defineHandler(operations.rejectAgentStep, rejectStep),
    defineHandler(operations.undoAgentStep, undoStep),
  ],
  jobs: [advanceRunJob, expireRunsJob, notifyApproversJob],
  reassignMemberRecords: cancelMemberRuns,
  eraseMentions: eraseRunMentions,
  closeWorkspace: cancelMemberRuns,
};
