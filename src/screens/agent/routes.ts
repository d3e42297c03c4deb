import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadHistoryScreen = async () =>
  (await import('./AgentHistoryScreen')).AgentHistoryScreen;

export const agentScreens: ScreensByDestination = {
  Agent: [
    defineScreen(
      'Agent',
      'agent',
      async () => (await import('./AgentScreen')).AgentScreen,
    ),
    defineScreen('AgentHistory', 'agent/runs', loadHistoryScreen),
    defineScreen('AgentRun', RECORD_PATHS.agentRun, loadHistoryScreen),
    defineScreen(
      'AgentSettings',
      'agent/settings',
      async () => (await import('./AgentSettingsScreen')).AgentSettingsScreen,
    ),
  ],
};
