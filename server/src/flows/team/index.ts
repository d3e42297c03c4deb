import type { ServerModule } from '../../platform/module';
import { registerApiReference } from './apiReference/routes';
import { membershipHandlers } from './membership';
import { purchaseHandler } from './purchase';

export const teamFlow: ServerModule = {
  handlers: [...membershipHandlers, purchaseHandler],
  registerPages: registerApiReference,
};
