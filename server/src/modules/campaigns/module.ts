import type { ServerModule } from '../../platform/module';

export const campaignsModule: ServerModule = {};
