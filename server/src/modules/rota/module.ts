import type { ServerModule } from '../../platform/module';

export const rotaModule: ServerModule = {};
