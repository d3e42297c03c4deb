import type { ServerModule } from '../../platform/module';

export const agreementsModule: ServerModule = {};
