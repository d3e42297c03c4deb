import type { ServerModule } from '../../platform/module';

export const contactsFlow: ServerModule = {};
