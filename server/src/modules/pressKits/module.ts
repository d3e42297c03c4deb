import type { ServerModule } from '../../platform/module';

export const pressKitsModule: ServerModule = {};
