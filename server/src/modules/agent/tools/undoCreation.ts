import type { Operation, OperationOutput } from '@worksprig/core/common';
import type { MemberContext } from '../../../platform/context';
import { NotFoundError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { listOutputLinks, listOutputRecords } from './records';
import { computeFingerprint, type Undo, type UndoResult } from './writeTool';

/** A `.catch` handler for the read of a record that may have been deleted. */
export function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof NotFoundError)) {
    throw error;
  }
  return undefined;
}

/** Deletes the records that a step created, unless they have changed or are in use. */
export function defineCreationUndo<GetOperation extends Operation>(
  getOperation: GetOperation,
  deleteOperation: Operation,
  isInUse?: (
    context: MemberContext,
    record: OperationOutput<GetOperation>,
  ) => Promise<boolean>,
): Undo<unknown, unknown, { id: string; fingerprint: string }[]> {
  function readRecord(context: MemberContext, id: string) {
    // The record is only hashed, so `getOperation` need not be an agent tool.
    const appContext: MemberContext = {
      ...context,
      actor: { ...context.actor, caller: 'app' },
    };
    return runOperation<Operation>(appContext, getOperation, { id }) as Promise<
      OperationOutput<GetOperation>
    >;
  }

  return {
    async captureAfter(context, output) {
      const state = [];
      for (const record of listOutputRecords(output)) {
        const id = String(record.id);
        state.push({
          id,
          fingerprint: computeFingerprint(await readRecord(context, id)),
        });
      }
      return state;
    },

    async revert(context, { state }) {
      const result: UndoResult = { revertedCount: 0, skipped: [] };
      for (const { id, fingerprint } of state) {
        const record = await readRecord(context, id).catch(ignoreNotFound);
        if (!record) {
          continue;
        }
        if (
          computeFingerprint(record) !== fingerprint ||
          (await isInUse?.(context, record))
        ) {
          result.skipped.push(...listOutputLinks(getOperation.name, record));
        } else {
          await runOperation(context, deleteOperation, { id });
          result.revertedCount++;
        }
      }
      return result;
    },
  };
}
