import type { ServerModule } from '../../platform/module';

export const contactImportsModule: ServerModule = {};
