import type { OperationInput } from '@worksprig/core/common';
import { exportDesign } from '@worksprig/core/designs';
import { showErrorToast } from '../../components/ui';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAction } from '../useAction';
import type { Autosave } from './useAutosave';

export type ExportOptions = Omit<OperationInput<typeof exportDesign>, 'id'>;

/** Exports the design, and passes the file to `onExported`. The server draws what it has stored, so edits are sent first. */
export function useDesignExport(id: string, autosave: Autosave) {
  const { call, editQueue } = useDataScope();
  return useAction(
    async (options: ExportOptions, onExported: (fileId: string) => unknown) => {
      await autosave.saveSlides();
      await editQueue.replay();
      if (
        editQueue.getState().pendingEdits.some(edit => edit.recordId === id)
      ) {
        showErrorToast(
          'Your latest changes aren’t saved yet. Export once they are.',
        );
        return;
      }
      const { fileId } = await call(exportDesign, { ...options, id });
      await onExported(fileId);
    },
  );
}
