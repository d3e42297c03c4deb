import type { ServerModule } from '../../platform/module';

export const focusModule: ServerModule = {};
