import {
  ApiError,
  getErrorMessage,
  hasErrorCode,
  hasStatus,
  NetworkError,
} from '@worksprig/core/client';
import type { Problem } from '@worksprig/core/common';
import { uploadFile } from '@worksprig/core/files';
import type { CallOperation } from '../api/clients';
import type { QueuedEdit } from '../repositories/editRepository';
import type { Files } from '../services/files';

const TRANSIENT_STATUSES = [401, 408, 429];

/** Returns undefined for a transient failure. A 500 is permanent, so that one edit cannot block the queue. */
export function getPermanentProblem(error: unknown): Problem | undefined {
  if (error instanceof ApiError) {
    const { status } = error.problem;
    return TRANSIENT_STATUSES.includes(status) || status > 500
      ? undefined
      : error.problem;
  }
  return error instanceof NetworkError
    ? undefined
    : {
        title: 'Error',
        status: 0,
        code: 'client_error',
        detail: getErrorMessage(error),
      };
}

/** Uploads the files of `edit`, then sends it. Safe to repeat. */
export async function sendEdit(
  call: CallOperation,
  files: Files,
  edit: QueuedEdit,
): Promise<unknown> {
  // Loaded on demand, which keeps these areas' schemas out of the first bundle.
  const { getQueueableOperation } = await import('./queueableOperations').catch(
    () => {
      throw new NetworkError();
    },
  );
  const operation = getQueueableOperation(edit.operationName);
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
  try {
    return await call(operation, edit.input, {
      idempotencyKey: edit.idempotencyKey,
    });
  } catch (error) {
    // Another device deleted the record first, which is the outcome that the edit asks for.
    if (operation.name.endsWith('_delete') && hasStatus(error, 404)) {
      return { id: edit.recordId };
    }
    throw error;
  }
}
