import {
  createDesign,
  deleteDesign,
  updateDesign,
  type Design,
  type DesignFields,
} from '@worksprig/core/designs';
import { useMemo } from 'react';
import { generateId } from '../../api/generateId';
import type { QueuedEdit } from '../../repositories/editRepository';
import { useEditQueue } from '../useEditQueue';

type DesignReference = Pick<Design, 'id' | 'title' | 'version'>;

export type DesignChanges = Partial<Pick<Design, 'title' | 'slides'>>;
export type Uploads = QueuedEdit['uploads'];

/** Design writes, which go through the offline queue. */
export function useDesignEdits() {
  const { enqueue, discardEdits } = useEditQueue();
  return useMemo(
    () => ({
      /** Resolves to the id of the new design. */
      async addDesign(
        { title, kind, width, height, slides }: DesignFields,
        uploads?: Uploads,
      ): Promise<string> {
        const id = generateId();
        await enqueue({
          operation: createDesign,
          input: { id, title, kind, width, height, slides },
          recordId: id,
          label: `Create “${title}”`,
          uploads,
        });
        return id;
      },

      saveDesign(
        { id, title, version }: DesignReference,
        changes: DesignChanges,
        uploads?: Uploads,
      ) {
        return enqueue({
          operation: updateDesign,
          input: { ...changes, id, version },
          recordId: id,
          label: `Edit “${changes.title ?? title}”`,
          uploads,
        });
      },

      async removeDesign({ id, title }: DesignReference) {
        // A parked save would hold the deletion back.
        await discardEdits(edit => edit.recordId === id);
        await enqueue({
          operation: deleteDesign,
          input: { id },
          recordId: id,
          label: `Delete “${title}”`,
        });
      },
    }),
    [enqueue, discardEdits],
  );
}

/** The images that the queued edits of a design have yet to upload. */
export function collectUploads(edits: QueuedEdit[], designId: string): Uploads {
  return Object.assign(
    {},
    ...edits
      .filter(edit => edit.recordId === designId)
      .map(edit => edit.uploads),
  );
}
