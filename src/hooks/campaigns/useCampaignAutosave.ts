import {
  campaignFieldsSchema,
  updateCampaign,
  type Campaign,
  type CampaignFields,
} from '@worksprig/core/campaigns';
import { hasStatus } from '@worksprig/core/client';
import { useApiCall } from '../useApiCall';
import { useAutosave } from '../useAutosave';
import { pickChangedFields } from '../useForm';

export function useCampaignAutosave(
  campaign: Campaign,
  values: CampaignFields,
  setValues: (values: CampaignFields) => void,
) {
  const call = useApiCall();
  const { markSaved, takeServerVersion, ...autosave } = useAutosave({
    record: campaign,
    getVersion: ({ revision }) => revision,
    schema: campaignFieldsSchema,
    values,
    showRecord: latest => setValues(campaignFieldsSchema.parse(latest)),
    saveFields: (fields, base) =>
      call(updateCampaign, {
        ...pickChangedFields(fields, base),
        id: base.id,
        expectedRevision: base.revision,
      }),
  });

  const theirs = hasStatus(autosave.error, 409)
    ? (autosave.error.problem.current as Campaign | undefined)
    : undefined;
  return {
    ...autosave,
    conflict: theirs && {
      takeTheirs: () => takeServerVersion(theirs),
      keepMine() {
        markSaved(theirs);
        autosave.saveChanges();
      },
    },
  };
}

export type CampaignAutosave = ReturnType<typeof useCampaignAutosave>;
