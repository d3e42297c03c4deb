import { hasErrorCode } from '@worksprig/core/client';
import { uploadFile } from '@worksprig/core/files';
import type { CallOperation } from '../api/clients';
import type { QueuedEdit } from '../repositories/editRepository';
import type { Files } from '../services/files';

/** Uploads the files of `edit`, then sends it. Safe to repeat. */
export async function sendEdit(
  call: CallOperation,
  files: Files,
  edit: QueuedEdit,
): Promise<unknown> {
  // Loaded on demand, which keeps these areas' schemas out of the first bundle.
  const { QUEUEABLE_OPERATIONS } = await import('./queueableOperations');
  const operation = QUEUEABLE_OPERATIONS.find(
    ({ name }) => name === edit.operationName,
  );
  if (!operation) {
    throw new Error(
      `Operation ${edit.operationName} is not in QUEUEABLE_OPERATIONS`,
    );
  }
  for (const [id, file] of Object.entries(edit.uploads)) {
    try {
      await call(
        uploadFile,
        { id },
        {
          idempotencyKey: id,
          transport: request => files.uploadFile(request, file),
        },
      );
    } catch (error) {
      if (!hasErrorCode(error, 'already_exists')) {
        throw error;
      }
    }
  }
  return call(operation, edit.input, { idempotencyKey: edit.idempotencyKey });
}
