import type { ServerModule } from '../../platform/module';

export const bookingModule: ServerModule = {};
