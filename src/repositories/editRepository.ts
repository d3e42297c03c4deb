import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Problem } from '@worksprig/core/common';
import type { LocalFile } from '../services/files';
import { writeEvictingCaches } from './responseCache';
import { buildStorageKey, listKeys, listValues, removeKeys } from './storage';

const NAMESPACE = 'edit';
// Android stores a larger value but cannot read it back, which would fail every read of the queue.
const MAX_EDIT_BYTES = 2_000_000;

/** The stored form of a queued write. Every later release must be able to read it. */
export interface QueuedEdit {
  formatVersion: 1;
  id: string;
  /** Replay order. */
  sequenceNumber: number;
  idempotencyKey: string;
  operationName: string;
  input: Record<string, unknown>;
  /** Edits of one record replay in order, and stop at the first that is rejected. */
  recordId: string;
  /** Describes the edit to the user. */
  label: string;
  /** Retained files to upload first, by the file id that `input` uses. */
  uploads: Record<string, LocalFile>;
  createdAt: string;
  /** Once true, the server may have applied the edit, so `input` must not change. */
  wasSent: boolean;
  /** The server's permanent rejection. The edit is parked until the user resolves it. */
  problem?: Problem;
}

function countUtf8Bytes(text: string): number {
  // Each percent escape is one byte.
  return encodeURI(text).replace(/%../g, '_').length;
}

export function clearEdits(...scope: string[]): Promise<void> {
  return removeKeys(buildStorageKey(NAMESPACE, ...scope));
}

export async function countEdits(...scope: string[]): Promise<number> {
  return (await listKeys(buildStorageKey(NAMESPACE, ...scope))).length;
}

/** `scope` is the server, the user and the workspace. */
export function createEditRepository(scope: string[]) {
  const buildKey = (editId: string) =>
    buildStorageKey(NAMESPACE, ...scope, editId);
  return {
    async list(): Promise<QueuedEdit[]> {
      const edits = await listValues<QueuedEdit>(
        buildStorageKey(NAMESPACE, ...scope),
      );
      return edits.sort(
        (first, second) => first.sequenceNumber - second.sequenceNumber,
      );
    },
    async write(edit: QueuedEdit): Promise<void> {
      const json = JSON.stringify(edit);
      if (countUtf8Bytes(json) > MAX_EDIT_BYTES) {
        throw new Error(`Edit ${edit.id} is larger than MAX_EDIT_BYTES`);
      }
      await writeEvictingCaches(buildKey(edit.id), json);
    },
    remove: (editId: string) => AsyncStorage.removeItem(buildKey(editId)),
  };
}

export type EditRepository = ReturnType<typeof createEditRepository>;
