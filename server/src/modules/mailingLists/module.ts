import type { ServerModule } from '../../platform/module';

export const mailingListsModule: ServerModule = {};
