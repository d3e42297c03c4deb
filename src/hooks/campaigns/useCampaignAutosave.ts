import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  campaignFieldsSchema,
  updateCampaign,
  type Campaign,
  type CampaignFields,
} from '@worksprig/core/campaigns';
import { hasStatus } from '@worksprig/core/client';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConfirm } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useApiCall } from '../useApiCall';
import { DISCARD_CONFIRMATION } from '../useDiscardGuard';
import { pickChangedFields } from '../useForm';
import { useIsOnline } from '../useIsOnline';

const AUTOSAVE_DELAY_MS = 700;

/** Undefined while `values` are invalid, as with a half-typed link. */
function findChanges(values: CampaignFields, saved: Campaign) {
  const { data } = campaignFieldsSchema.safeParse(values);
  return data && pickChangedFields(data, saved);
}

function isEmpty(changes: object | undefined): boolean {
  return changes !== undefined && Object.keys(changes).length === 0;
}

/**
 * Saves `values` shortly after each change and before the screen closes. `campaign` is the
 * server's latest copy, which replaces the values only while none of them is unsaved.
 */
export function useCampaignAutosave(
  campaign: Campaign,
  values: CampaignFields,
  setValues: (values: CampaignFields) => void,
) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const call = useApiCall();
  const isOnline = useIsOnline();
  const { desktop, runExclusive } = useServices();
  const [saved, setSaved] = useState(campaign);
  const [error, setError] = useState<unknown>();
  // A save that waited for another must start from that one's revision.
  const savedRef = useRef(saved);
  const changes = findChanges(values, saved);
  const isSaved = isEmpty(changes);

  function markSaved(latest: Campaign): void {
    savedRef.current = latest;
    setSaved(latest);
    setError(undefined);
  }

  /** Resolves to whether everything is saved. */
  function saveChanges(): Promise<boolean> {
    return runExclusive(`campaign:${campaign.id}`, async () => {
      const { id, revision } = savedRef.current;
      const unsaved = findChanges(values, savedRef.current);
      try {
        if (unsaved && !isEmpty(unsaved)) {
          const input = { ...unsaved, id, expectedRevision: revision };
          markSaved(await call(updateCampaign, input));
        }
        return unsaved !== undefined;
      } catch (saveError) {
        setError(saveError);
        return false;
      }
    });
  }

  function takeServerVersion(latest: Campaign): void {
    markSaved(latest);
    setValues(campaignFieldsSchema.parse(latest));
  }

  const handleTypingPause = useEffectEvent(saveChanges);
  useEffect(() => {
    const timer = setTimeout(() => handleTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, saved, isOnline]);

  const handleServerChange = useEffectEvent((latest: Campaign) => {
    if (isSaved && latest.revision > saved.revision) {
      takeServerVersion(latest);
    }
  });
  useEffect(() => handleServerChange(campaign), [campaign]);

  usePreventRemove(!isSaved, async ({ data }) => {
    if ((await saveChanges()) || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(
    () => (isSaved ? undefined : desktop?.confirmBeforeClose()),
    [isSaved, desktop],
  );

  const conflictingVersion = hasStatus(error, 409)
    ? (error.problem.current as Campaign | undefined)
    : undefined;
  return {
    saved,
    isSaved,
    isValid: changes !== undefined,
    error: isSaved ? undefined : error,
    saveChanges,
    conflict: conflictingVersion && {
      takeTheirs: () => takeServerVersion(conflictingVersion),
      keepMine() {
        markSaved(conflictingVersion);
        saveChanges();
      },
    },
  };
}

export type CampaignAutosave = ReturnType<typeof useCampaignAutosave>;
