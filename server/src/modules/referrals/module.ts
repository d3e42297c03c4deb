import type { ServerModule } from '../../platform/module';

export const referralsModule: ServerModule = {};
