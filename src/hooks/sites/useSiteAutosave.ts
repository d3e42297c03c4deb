import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { getErrorMessage } from '@worksprig/core/client';
import {
  pickSiteContent,
  siteContentSchema,
  type Site,
  type SiteContent,
} from '@worksprig/core/sites';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useConfirm } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { DISCARD_CONFIRMATION } from '../useDiscardGuard';
import { pickChangedFields } from '../useForm';
import { useIsOnline } from '../useIsOnline';
import { useSiteSaver } from './useSiteSaver';

const AUTOSAVE_DELAY_MS = 700;

function hasChanges(content: SiteContent, saved: Site): boolean {
  return Object.keys(pickChangedFields(content, saved)).length > 0;
}

/**
 * Saves `values` shortly after each change and before the screen closes. `site` is the
 * server's latest copy, which replaces the values only while none of them is unsaved.
 */
export function useSiteAutosave(
  site: Site,
  values: SiteContent,
  setValues: (values: SiteContent) => void,
) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { desktop, runExclusive } = useServices();
  const [saved, setSaved] = useState(site);
  const [failure, setFailure] = useState<string>();
  // A save that waited for another must start from that one's version.
  const savedRef = useRef(saved);
  const { saveContent, conflict } = useSiteSaver({
    onKeptMine: markSaved,
    onTookTheirs: takeServerVersion,
  });
  const content = siteContentSchema.safeParse(values).data;
  const isSaved = content !== undefined && !hasChanges(content, saved);

  function markSaved(latest: Site): void {
    savedRef.current = latest;
    setSaved(latest);
    setFailure(undefined);
  }

  function takeServerVersion(latest: Site): void {
    markSaved(latest);
    setValues(pickSiteContent(latest));
  }

  /** Resolves to the saved site, or to undefined if anything is left unsaved. */
  function saveChanges(): Promise<Site | undefined> {
    return runExclusive(`site:${site.id}`, async () => {
      if (!content || !hasChanges(content, savedRef.current)) {
        return content && savedRef.current;
      }
      try {
        const savedSite = await saveContent(savedRef.current, content);
        if (savedSite) {
          markSaved(savedSite);
        } else {
          setFailure('This site was changed somewhere else.');
        }
        return savedSite;
      } catch (error) {
        setFailure(getErrorMessage(error));
        return undefined;
      }
    });
  }

  const handleTypingPause = useEffectEvent(saveChanges);
  useEffect(() => {
    const timer = setTimeout(() => handleTypingPause(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, saved, isOnline]);

  const handleServerChange = useEffectEvent((latest: Site) => {
    if (isSaved && latest.draftVersion > saved.draftVersion) {
      takeServerVersion(latest);
    }
  });
  useEffect(() => handleServerChange(site), [site]);

  usePreventRemove(!isSaved, async ({ data }) => {
    // A first failure is shown on the screen. Leaving again then asks to discard.
    const canLeave =
      failure || !content
        ? await confirm(DISCARD_CONFIRMATION)
        : await saveChanges();
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(
    () => (isSaved ? undefined : desktop?.confirmBeforeClose()),
    [isSaved, desktop],
  );

  const unsavedLabel = content && !failure ? 'Saving…' : 'Not saved yet';
  return {
    saved,
    isSaved,
    isValid: content !== undefined,
    statusLabel: isSaved ? 'Saved' : unsavedLabel,
    failure: isSaved ? undefined : failure,
    saveChanges,
    conflict,
  };
}
