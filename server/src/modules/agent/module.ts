import type { ServerModule } from '../../platform/module';

export const agentModule: ServerModule = {};
