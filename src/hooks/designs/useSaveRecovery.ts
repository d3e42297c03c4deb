import { StackActions, useNavigation } from '@react-navigation/native';
import { hasStatus } from '@worksprig/core/client';
import {
  buildCopyTitle,
  getDesign,
  removeImageLayers,
  type Design,
} from '@worksprig/core/designs';
import { getFileLink } from '@worksprig/core/files';
import { getQueryKey } from '../../api/queryKeys';
import { showToast } from '../../components/ui';
import { useDataScope } from '../../context/DataScopeProvider';
import type { QueuedEdit } from '../../repositories/editRepository';
import type { Autosave } from './useAutosave';
import type { DesignEditor } from './useDesignEditor';
import { collectUploads, useDesignEdits } from './useDesignEdits';

export interface SaveRecoveryOptions {
  design: Design;
  editor: DesignEditor;
  autosave: Autosave;
  parkedEdit: QueuedEdit;
}

/** The ways to resolve a save that the server rejected. */
export function useSaveRecovery({
  design,
  editor,
  autosave,
  parkedEdit,
}: SaveRecoveryOptions) {
  const navigation = useNavigation();
  const { call, editQueue, queryClient } = useDataScope();
  const { addDesign } = useDesignEdits();
  const { slides } = editor;

  /** Moves the unsaved slides and images into a new design, and returns its id. */
  async function moveEditsToNewDesign(title: string): Promise<string> {
    await autosave.saveSlides();
    const id = await addDesign(
      { ...design, title, slides },
      collectUploads(editQueue.getState().pendingEdits, design.id),
    );
    await editQueue.discardEdits(edit => edit.recordId === design.id);
    return id;
  }

  /** Uploads run in order, so the first file that the server lacks is the one that it rejected. */
  async function findRejectedFileId(): Promise<string | undefined> {
    for (const id of Object.keys(parkedEdit.uploads)) {
      try {
        await call(getFileLink, { id });
      } catch (error) {
        if (hasStatus(error, 404)) {
          return id;
        }
        throw error;
      }
    }
    return undefined;
  }

  return {
    async keepMine(theirs: Design) {
      await addDesign({
        ...theirs,
        title: buildCopyTitle(theirs.title, 'their version'),
      });
      if (!parkedEdit.input.slides) {
        await autosave.saveChanges({ slides });
      }
      await editQueue.retryEdit(parkedEdit.id, { version: theirs.version });
      showToast('Their version is in your designs as a copy');
    },

    async takeTheirs(theirs: Design) {
      queryClient.setQueryData(
        getQueryKey(getDesign, { id: design.id }),
        theirs,
      );
      await moveEditsToNewDesign(buildCopyTitle(design.title, 'my version'));
      showToast('Your version is in your designs as a copy');
    },

    async saveAsNewDesign() {
      const id = await moveEditsToNewDesign(design.title);
      navigation.dispatch(StackActions.replace('DesignEditor', { id }));
    },

    async removeRejectedImage() {
      const fileId = await findRejectedFileId();
      const remainingSlides = fileId
        ? removeImageLayers(slides, fileId)
        : slides;
      const remainingUploads = Object.entries(parkedEdit.uploads).filter(
        ([id]) => id !== fileId,
      );
      editor.dispatch({ type: 'load', slides: remainingSlides });
      await autosave.saveChanges(
        { title: design.title, slides: remainingSlides },
        Object.fromEntries(remainingUploads),
      );
      await editQueue.discardEdits(edit => edit.id === parkedEdit.id);
    },

    retrySave: () => editQueue.retryEdit(parkedEdit.id, { slides }),
  };
}
