import { sendCampaign, type Campaign } from '@worksprig/core/campaigns';
import { instantSchema } from '@worksprig/core/common';
import {
  updateWorkspace,
  workspaceFieldsSchema,
} from '@worksprig/core/workspaces';
import dayjs from 'dayjs';
import { useState } from 'react';
import * as z from 'zod';
import { showToast } from '../../components/ui';
import { useWorkspace } from '../accounts/useSession';
import { useApiCall } from '../useApiCall';
import { useForm } from '../useForm';

const DEFAULT_SEND_HOUR = 9;

interface SendFormOptions {
  needsPostalAddress: boolean;
  onSent(): void;
}

export function useSendForm(
  { id, revision }: Campaign,
  { needsPostalAddress, onSent }: SendFormOptions,
) {
  const call = useApiCall();
  const workspace = useWorkspace();
  // An edit that arrives while the confirmation is open has not been reviewed.
  const [reviewedRevision] = useState(revision);
  const tomorrow = dayjs().add(1, 'day').hour(DEFAULT_SEND_HOUR);
  return useForm({
    schema: z.object({
      timing: z.enum(['now', 'later']),
      scheduledAt: instantSchema,
      postalAddress: workspaceFieldsSchema.shape.postalAddress.min(
        needsPostalAddress ? 1 : 0,
      ),
    }),
    initialValues: {
      timing: 'now',
      scheduledAt: tomorrow.startOf('hour').toISOString(),
      postalAddress: '',
    },
    async onSubmit({ timing, scheduledAt, postalAddress }) {
      if (needsPostalAddress) {
        await call(updateWorkspace, { id: workspace.id, postalAddress });
      }
      await call(sendCampaign, {
        id,
        expectedRevision: reviewedRevision,
        scheduledAt: timing === 'later' ? scheduledAt : undefined,
      });
      onSent();
      showToast(timing === 'later' ? 'Campaign scheduled' : 'It’s on its way');
    },
  });
}
