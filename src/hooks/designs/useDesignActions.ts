import {
  buildCopyTitle,
  getDesign,
  type Design,
  type DesignSummary,
} from '@worksprig/core/designs';
import { showToast, useConfirm } from '../../components/ui';
import { useDataScope } from '../../context/DataScopeProvider';
import { useAction } from '../useAction';
import { applyLocalEdits } from './localDesignEdits';
import { collectUploads, useDesignEdits } from './useDesignEdits';

/** The menu actions of the design list. */
export function useDesignActions() {
  const { read, editQueue } = useDataScope();
  const { addDesign, saveDesign, removeDesign } = useDesignEdits();
  const confirm = useConfirm();

  const duplicateDesign = useAction(async ({ id }: DesignSummary) => {
    const queueState = editQueue.getState();
    const design =
      applyLocalEdits<Design>(id, undefined, queueState) ??
      applyLocalEdits(id, await read(getDesign, { id }), queueState);
    if (design) {
      await addDesign(
        { ...design, title: buildCopyTitle(design.title, 'copy') },
        collectUploads(editQueue.getState().pendingEdits, id),
      );
      showToast('Design duplicated');
    }
  });

  const deleteDesign = useAction(async (design: DesignSummary) => {
    const isConfirmed = await confirm({
      title: `Delete “${design.title}”?`,
      message:
        'This can’t be undone. Campaigns, sites and agreements that use an export of it keep their copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeDesign(design);
    }
  });

  return {
    renameDesign: (design: DesignSummary, title: string) =>
      saveDesign(design, { title }),
    duplicateDesign: duplicateDesign.run,
    deleteDesign: deleteDesign.run,
  };
}
