import { hasErrorCode } from '@worksprig/core/client';
import {
  createSiteBackup,
  pickSiteContent,
  updateSite,
  type Site,
  type SiteContent,
} from '@worksprig/core/sites';
import { useState } from 'react';
import { useApiCall } from '../useApiCall';

interface ConflictCallbacks {
  onKeptMine?(savedSite: Site): void;
  onTookTheirs?(theirSite: Site): void;
}

/** Saves a draft with its version. Resolving a conflict backs up the side that is not chosen. */
export function useSiteSaver({
  onKeptMine,
  onTookTheirs,
}: ConflictCallbacks = {}) {
  const call = useApiCall();
  const [sides, setSides] = useState<{ mine: SiteContent; theirs: Site }>();

  /** Resolves to undefined when `base` is stale, which sets `conflict`. */
  async function saveContent(
    base: Site,
    content: SiteContent,
  ): Promise<Site | undefined> {
    try {
      const savedSite = await call(updateSite, {
        ...pickSiteContent(content),
        id: base.id,
        draftVersion: base.draftVersion,
      });
      setSides(undefined);
      return savedSite;
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      setSides({ mine: content, theirs: error.problem.current as Site });
      return undefined;
    }
  }

  const conflict = sides && {
    ...sides,
    async keepMine() {
      const { mine, theirs } = sides;
      await call(createSiteBackup, {
        ...pickSiteContent(theirs),
        id: theirs.id,
      });
      const savedSite = await saveContent(theirs, mine);
      if (savedSite) {
        onKeptMine?.(savedSite);
      }
    },
    async takeTheirs() {
      const { mine, theirs } = sides;
      await call(createSiteBackup, { ...pickSiteContent(mine), id: theirs.id });
      setSides(undefined);
      onTookTheirs?.(theirs);
    },
    dismiss: () => setSides(undefined),
  };
  return { saveContent, conflict };
}

export type SiteConflict = NonNullable<
  ReturnType<typeof useSiteSaver>['conflict']
>;
