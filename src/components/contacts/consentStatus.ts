import type { Consent } from '@worksprig/core/contacts';
import type { Status } from '../../theme/colors';

export const CONSENT_STATUSES: Record<Consent, Status> = {
  unknown: 'neutral',
  opted_in: 'success',
  unsubscribed: 'danger',
};
