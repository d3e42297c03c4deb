import type {
  Operation,
  OperationInput,
  Problem,
} from '@worksprig/core/common';
import { generateId } from '../api/generateId';
import type {
  EditRepository,
  QueuedEdit,
} from '../repositories/editRepository';
import type { RunExclusive } from '../services/device';

export interface NewEdit<O extends Operation = Operation> extends Pick<
  QueuedEdit,
  'recordId' | 'label'
> {
  operation: O;
  /** Only the changed fields. A save with a `version` merges into an unsent save before it. */
  input: OperationInput<O>;
  uploads?: QueuedEdit['uploads'];
}

function getVersion(value: unknown): unknown {
  return (value as { version?: unknown }).version;
}

function canMerge(previous: QueuedEdit, next: NewEdit): boolean {
  return (
    !previous.wasSent &&
    previous.operationName === next.operation.name &&
    getVersion(previous.input) !== undefined &&
    getVersion(next.input) !== undefined
  );
}

interface EditStoreListeners {
  onChange(edits: QueuedEdit[]): void;
  /** Called when another browser tab has sent or discarded an edit. */
  onExternalRemoval(): void;
}

/** State changes of the stored queue. Each is atomic across browser tabs, and reports the new list. */
export function createEditStore(
  repository: EditRepository,
  runExclusive: RunExclusive,
  { onChange, onExternalRemoval }: EditStoreListeners,
) {
  let reportedEdits: QueuedEdit[] = [];

  function updateEdits<Result>(
    change: (edits: QueuedEdit[]) => Promise<Result>,
  ): Promise<Result> {
    return runExclusive('edit-storage', async () => {
      const storedEdits = await repository.list();
      const storedIds = new Set(storedEdits.map(({ id }) => id));
      if (reportedEdits.some(({ id }) => !storedIds.has(id))) {
        onExternalRemoval();
      }
      const result = await change(storedEdits);
      reportedEdits = await repository.list();
      onChange(reportedEdits);
      return result;
    });
  }

  return {
    reload: () => updateEdits(async edits => edits),

    append: (newEdit: NewEdit, { mayMerge }: { mayMerge: boolean }) =>
      updateEdits(async edits => {
        const { operation, input, recordId, label, uploads } = newEdit;
        const previous = edits
          .filter(edit => edit.recordId === recordId)
          .at(-1);
        const edit: QueuedEdit =
          mayMerge && previous && canMerge(previous, newEdit)
            ? {
                ...previous,
                label,
                input: {
                  ...previous.input,
                  ...input,
                  version: previous.input.version,
                },
                uploads: { ...previous.uploads, ...uploads },
              }
            : {
                formatVersion: 1,
                id: generateId(),
                sequenceNumber: (edits.at(-1)?.sequenceNumber ?? 0) + 1,
                idempotencyKey: generateId(),
                operationName: operation.name,
                input,
                recordId,
                label,
                uploads: uploads ?? {},
                createdAt: new Date().toISOString(),
                wasSent: false,
              };
        await repository.write(edit);
        return edit;
      }),

    /** Marks the first edit whose record is not parked as sent, and returns it. */
    claimNext: () =>
      updateEdits(async edits => {
        const parkedRecordIds = edits
          .filter(edit => edit.problem)
          .map(edit => edit.recordId);
        const edit = edits.find(
          ({ recordId }) => !parkedRecordIds.includes(recordId),
        );
        if (edit && !edit.wasSent) {
          await repository.write({ ...edit, wasSent: true });
        }
        return edit;
      }),

    /** Removes an accepted edit, after passing the version that it returned to the record's later saves. */
    complete: (sentEdit: QueuedEdit, output: unknown) =>
      updateEdits(async edits => {
        const version = getVersion(output);
        for (const edit of edits) {
          if (
            version &&
            edit.recordId === sentEdit.recordId &&
            !edit.wasSent &&
            getVersion(edit.input) !== undefined
          ) {
            await repository.write({
              ...edit,
              input: { ...edit.input, version },
            });
          }
        }
        await repository.remove(sentEdit.id);
      }),

    park: (editId: string, problem: Problem) =>
      updateEdits(async edits => {
        const edit = edits.find(({ id }) => id === editId);
        if (edit) {
          await repository.write({ ...edit, problem });
        }
      }),

    /** Returns a parked edit to the queue, with `inputChanges` applied. */
    unpark: (editId: string, inputChanges?: QueuedEdit['input']) =>
      updateEdits(async edits => {
        const edit = edits.find(({ id, problem }) => id === editId && problem);
        if (edit) {
          // An unchanged edit keeps its key, since the server may have applied it before the failure.
          const revision = inputChanges && {
            input: { ...edit.input, ...inputChanges },
            idempotencyKey: generateId(),
            wasSent: false,
          };
          await repository.write({ ...edit, ...revision, problem: undefined });
        }
      }),

    /** Removes the edits that match `predicate`, and returns them. */
    remove: (predicate: (edit: QueuedEdit) => boolean) =>
      updateEdits(async edits => {
        const removedEdits = edits.filter(predicate);
        await Promise.all(removedEdits.map(({ id }) => repository.remove(id)));
        return removedEdits;
      }),
  };
}
