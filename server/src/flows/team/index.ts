import type { ServerModule } from '../../platform/module';
import { purchaseHandler } from './purchase';

export const teamFlow: ServerModule = { handlers: [purchaseHandler] };
