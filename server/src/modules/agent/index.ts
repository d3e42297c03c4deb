export { listPendingApprovals } from './approvals';
export { agentModule } from './module';
export { agentRuns, agentSteps } from './tables';
