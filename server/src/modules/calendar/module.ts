import type { ServerModule } from '../../platform/module';

export const calendarModule: ServerModule = {};
