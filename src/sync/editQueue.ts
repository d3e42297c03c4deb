import { focusManager, onlineManager } from '@tanstack/react-query';
import { ApiError, getBackoffMs } from '@worksprig/core/client';
import type { Operation } from '@worksprig/core/common';
import type { CallOperation } from '../api/clients';
import type {
  EditRepository,
  QueuedEdit,
} from '../repositories/editRepository';
import type { Services } from '../services/services';
import { createEditStore, type NewEdit } from './editStore';
import { getPermanentProblem, sendEdit } from './sendEdit';

const RETRY_DELAY_MS = 2000;
// How long a form waits for the server before it reports the edit as queued.
const SUBMIT_TIMEOUT_MS = 2500;

interface EditQueueDependencies extends Pick<
  Services,
  'files' | 'runExclusive' | 'crashReporter'
> {
  repository: EditRepository;
  call: CallOperation;
  refreshQueries(): Promise<void>;
}

export interface EditQueueState {
  /** Stored edits, in replay order. */
  pendingEdits: QueuedEdit[];
  /** Edits that the server has accepted, until the queries on screen include them. */
  acceptedEdits: (QueuedEdit & { output: unknown })[];
}

/** Stores each edit before it is sent, and replays in order whenever the server is reachable. */
export function createEditQueue({
  repository,
  call,
  files,
  runExclusive,
  crashReporter,
  refreshQueries,
}: EditQueueDependencies) {
  const listeners = new Set<() => void>();
  let state: EditQueueState = { pendingEdits: [], acceptedEdits: [] };
  let isRunning = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(changes: Partial<EditQueueState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  const store = createEditStore(repository, runExclusive, {
    onChange: pendingEdits => setState({ pendingEdits }),
    onExternalRemoval: refreshQueries,
  });

  async function releaseUploads(edits: QueuedEdit[]) {
    const uploads = edits.flatMap(edit => Object.entries(edit.uploads));
    const unusedUploads = uploads.filter(
      ([fileId]) => !state.pendingEdits.some(edit => fileId in edit.uploads),
    );
    await Promise.all(unusedUploads.map(([, file]) => files.releaseFile(file)));
  }

  /** Returns false after a transient failure, which leaves the edit first in the queue. */
  async function replayEdit(edit: QueuedEdit): Promise<boolean> {
    let output: unknown;
    try {
      output = await sendEdit(call, files, edit);
    } catch (error) {
      const problem = getPermanentProblem(error);
      if (problem) {
        await store.park(edit.id, problem);
      }
      return problem !== undefined;
    }
    setState({ acceptedEdits: [...state.acceptedEdits, { ...edit, output }] });
    await store.complete(edit, output);
    await releaseUploads([edit]).catch(crashReporter.recordError);
    return true;
  }

  async function replayEdits() {
    clearTimeout(retryTimer);
    while (isRunning && onlineManager.isOnline()) {
      const edit = await store.claimNext();
      if (!edit) {
        return;
      }
      if (!(await replayEdit(edit))) {
        retryTimer = isRunning
          ? setTimeout(
              replayQueue,
              getBackoffMs(failureCount++, RETRY_DELAY_MS),
            )
          : undefined;
        return;
      }
      failureCount = 0;
    }
  }

  async function refreshAcceptedEdits() {
    const { acceptedEdits } = state;
    if (acceptedEdits.length > 0) {
      await refreshQueries();
      // Offline, the refresh came from a cache that does not include these edits.
      if (onlineManager.isOnline()) {
        setState({
          acceptedEdits: state.acceptedEdits.filter(
            edit => !acceptedEdits.includes(edit),
          ),
        });
      }
    }
  }

  async function replayQueue(): Promise<void> {
    await runExclusive('edit-replay', replayEdits).catch(
      crashReporter.recordError,
    );
    refreshAcceptedEdits();
  }

  return {
    getState: () => state,
    replay: replayQueue,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Resolves once the edit is stored. A rejection by the server parks it. */
    async enqueue<O extends Operation>(newEdit: NewEdit<O>): Promise<void> {
      await store.append(newEdit, { mayMerge: true });
      replayQueue();
    },

    /** For forms: a prompt rejection is thrown instead of parked, since the form still holds the input. */
    async submit<O extends Operation>(
      newEdit: NewEdit<O>,
    ): Promise<'sent' | 'queued'> {
      // A merge would put an earlier edit, which the form does not hold, at risk of the removal below.
      const { id } = await store.append(newEdit, { mayMerge: false });
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, SUBMIT_TIMEOUT_MS);
        replayQueue().then(() => resolve(clearTimeout(timer)));
      });
      const edit = state.pendingEdits.find(candidate => candidate.id === id);
      if (edit?.problem) {
        await store.remove(candidate => candidate.id === id);
        replayQueue();
        throw new ApiError(edit.problem);
      }
      return edit ? 'queued' : 'sent';
    },

    async retryEdit(
      editId: string,
      inputChanges?: QueuedEdit['input'],
    ): Promise<void> {
      await store.unpark(editId, inputChanges);
      await replayQueue();
    },

    async discardEdits(
      predicate: (edit: QueuedEdit) => boolean,
    ): Promise<void> {
      await releaseUploads(await store.remove(predicate));
      replayQueue();
    },

    start(): () => void {
      const reloadAndReplay = () =>
        store.reload().then(replayQueue, crashReporter.recordError);
      const stopFunctions = [
        onlineManager.subscribe(reloadAndReplay),
        focusManager.subscribe(reloadAndReplay),
      ];
      isRunning = true;
      reloadAndReplay();
      return () => {
        isRunning = false;
        clearTimeout(retryTimer);
        stopFunctions.forEach(stop => stop());
      };
    },
  };
}

export type EditQueue = ReturnType<typeof createEditQueue>;
