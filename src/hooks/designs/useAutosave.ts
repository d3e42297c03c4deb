import type { Design } from '@worksprig/core/designs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useEditQueue, useEditQueueState } from '../useEditQueue';
import type { DesignEditor } from './useDesignEditor';
import {
  useDesignEdits,
  type DesignChanges,
  type Uploads,
} from './useDesignEdits';

const SAVE_DELAY_MS = 600;

/** Tracks the version that the editor's slides derive from, and whether one of its saves was discarded. */
function useSaveBase({ id, version }: Design) {
  const editQueue = useEditQueue();
  const base = useRef({ version, hasDiscardedSave: false });

  // A subscription, not a render: a save enqueued just after a response must already carry the new version.
  useEffect(() => {
    let pendingIds: string[] = [];
    function updateBase() {
      const { pendingEdits, acceptedEdits } = editQueue.getState();
      for (const edit of acceptedEdits.filter(
        ({ recordId }) => recordId === id,
      )) {
        base.current.version = Math.max(
          base.current.version,
          (edit.output as Design).version,
        );
      }
      const knownIds = [...pendingEdits, ...acceptedEdits].map(edit => edit.id);
      base.current.hasDiscardedSave ||= pendingIds.some(
        editId => !knownIds.includes(editId),
      );
      pendingIds = pendingEdits
        .filter(({ recordId }) => recordId === id)
        .map(edit => edit.id);
    }
    updateBase();
    return editQueue.subscribe(updateBase);
  }, [editQueue, id]);

  return base;
}

/** Queues the editor's slides after each change, and loads a newer version when nothing is unsaved. */
export function useAutosave(
  design: Design,
  { slides, dispatch }: DesignEditor,
) {
  const { desktop } = useServices();
  const { saveDesign } = useDesignEdits();
  const base = useSaveBase(design);
  const [queuedSlides, setQueuedSlides] = useState(slides);
  const pendingEdits = useEditQueueState().pendingEdits.filter(
    edit => edit.recordId === design.id,
  );
  const isDirty = slides !== queuedSlides;
  const isSaved = !isDirty && pendingEdits.length === 0;

  function saveChanges(changes: DesignChanges, uploads?: Uploads) {
    return saveDesign(
      { ...design, version: base.current.version },
      changes,
      uploads,
    );
  }

  async function saveSlides() {
    if (isDirty) {
      await saveChanges({ slides });
      setQueuedSlides(slides);
    }
  }

  const saveInBackground = useEffectEvent(() => {
    saveSlides().catch(() =>
      showErrorToast(
        'Your last change couldn’t be stored on this device. Free some space, or make the design smaller.',
      ),
    );
  });

  useEffect(() => {
    const timer = setTimeout(() => saveInBackground(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [slides]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      saveInBackground(),
    );
    return () => {
      subscription.remove();
      saveInBackground();
    };
  }, []);

  useEffect(
    () => (isDirty ? desktop?.confirmBeforeClose() : undefined),
    [isDirty, desktop],
  );

  useEffect(() => {
    if (
      isSaved &&
      (design.version > base.current.version || base.current.hasDiscardedSave)
    ) {
      base.current = { version: design.version, hasDiscardedSave: false };
      setQueuedSlides(design.slides);
      dispatch({ type: 'load', slides: design.slides });
    }
  }, [isSaved, design, base, dispatch]);

  return {
    isSaved,
    parkedEdit: pendingEdits.find(edit => edit.problem),
    saveChanges,
    saveSlides,
  };
}

export type Autosave = ReturnType<typeof useAutosave>;
