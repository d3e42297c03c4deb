import { ApiError, getErrorMessage } from '@worksprig/core/client';
import {
  pickSiteContent,
  siteContentSchema,
  type Site,
  type SiteContent,
} from '@worksprig/core/sites';
import { useAutosave } from '../useAutosave';
import { useSiteSaver } from './useSiteSaver';

const CONFLICT_PROBLEM = {
  title: 'Conflict',
  status: 409,
  code: 'version_conflict',
  detail: 'This site was changed somewhere else.',
};

export function useSiteAutosave(
  site: Site,
  values: SiteContent,
  setValues: (values: SiteContent) => void,
) {
  const { markSaved, takeServerVersion, error, ...autosave } = useAutosave({
    record: site,
    getVersion: ({ draftVersion }) => draftVersion,
    schema: siteContentSchema,
    values,
    showRecord: latest => setValues(pickSiteContent(latest)),
    saveFields,
  });
  const { saveContent, conflict } = useSiteSaver({
    onKeptMine: markSaved,
    onTookTheirs: takeServerVersion,
  });

  async function saveFields(content: SiteContent, base: Site): Promise<Site> {
    const savedSite = await saveContent(base, content);
    if (!savedSite) {
      throw new ApiError(CONFLICT_PROBLEM);
    }
    return savedSite;
  }

  const unsavedLabel = autosave.isValid && !error ? 'Saving…' : 'Not saved yet';
  return {
    ...autosave,
    statusLabel: autosave.isSaved ? 'Saved' : unsavedLabel,
    failure: error ? getErrorMessage(error) : undefined,
    conflict,
  };
}
