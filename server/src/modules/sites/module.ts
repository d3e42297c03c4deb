import type { ServerModule } from '../../platform/module';

export const sitesModule: ServerModule = {};
