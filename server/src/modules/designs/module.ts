import type { ServerModule } from '../../platform/module';

export const designsModule: ServerModule = {};
