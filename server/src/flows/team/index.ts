import type { ServerModule } from '../../platform/module';

export const teamFlow: ServerModule = {};
