import {
  endSession,
  refreshSession,
  requestSignInCode,
  verifySignIn,
  type SessionGrant,
  type User,
} from '../accounts';
import type { Operation, OperationInput, OperationOutput } from '../common';
import { hasStatus } from './errors';
import {
  buildRequest,
  parseResponse,
  sendJsonRequest,
  type Transport,
} from './request';
import { runWithRetries } from './retry';

export interface RefreshTokenStore {
  readToken(): Promise<string | undefined>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface HttpClientOptions {
  serverUrl: string;
  deviceName: string;
  generateId(): string;
  /** Omitted in browsers, where the server keeps the refresh token in an HttpOnly cookie. */
  tokenStore?: RefreshTokenStore;
  retryDelayMs?: number;
}

export interface CallOptions {
  workspaceId?: string;
  idempotencyKey?: string;
  /** Replaces the JSON transport, for uploads and downloads. */
  transport?: Transport;
}

export function createHttpClient({
  serverUrl,
  deviceName,
  generateId,
  tokenStore,
  retryDelayMs = 400,
}: HttpClientOptions) {
  let grant: SessionGrant | undefined;
  let pendingRefresh: Promise<void> | undefined;
  const sessionEndListeners = new Set<() => void>();

  function buildHeaders(
    operation: Operation,
    options: CallOptions,
  ): Record<string, string> {
    return {
      Accept: 'application/json',
      // Header values are ASCII, and device names often are not.
      'X-Device-Name': encodeURIComponent(deviceName),
      ...(!tokenStore && { 'X-Token-Storage': 'cookie' }),
      ...(grant &&
        operation.access !== 'public' && {
          Authorization: `Bearer ${grant.sessionToken}`,
        }),
      ...(options.workspaceId && { 'X-Workspace-Id': options.workspaceId }),
      ...(options.idempotencyKey && {
        'Idempotency-Key': options.idempotencyKey,
      }),
    };
  }

  function sendWithRetries<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
    options: CallOptions = {},
  ) {
    const transport = options.transport ?? sendJsonRequest;
    const request = {
      ...buildRequest(serverUrl, operation, input),
      headers: buildHeaders(operation, options),
    };
    return runWithRetries(
      async () => parseResponse(operation, await transport(request)),
      retryDelayMs,
    );
  }

  async function readRefreshToken() {
    return grant?.refreshToken ?? (await tokenStore?.readToken());
  }

  async function storeGrant(newGrant: SessionGrant) {
    grant = newGrant;
    if (newGrant.refreshToken) {
      await tokenStore?.writeToken(newGrant.refreshToken);
    }
  }

  async function clearGrant() {
    grant = undefined;
    await tokenStore?.deleteToken();
  }

  async function refreshGrant() {
    try {
      await storeGrant(
        await sendWithRetries(refreshSession, {
          refreshToken: await readRefreshToken(),
        }),
      );
    } catch (error) {
      if (hasStatus(error, 401)) {
        await clearGrant();
        sessionEndListeners.forEach(listener => listener());
      }
      throw error;
    }
  }

  /** Concurrent callers share one refresh, and skip it when `staleGrant` was already replaced. */
  async function replaceGrant(staleGrant: SessionGrant | undefined) {
    if (grant === staleGrant) {
      pendingRefresh ??= refreshGrant().finally(() => {
        pendingRefresh = undefined;
      });
    }
    await pendingRefresh;
  }

  async function callOperation<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
    callOptions: CallOptions = {},
  ): Promise<OperationOutput<O>> {
    const idempotencyKey =
      operation.effect === 'read'
        ? undefined
        : (callOptions.idempotencyKey ?? generateId());
    const options = { ...callOptions, idempotencyKey };
    if (operation.access === 'public') {
      return sendWithRetries(operation, input, options);
    }
    if (!grant) {
      await replaceGrant(undefined);
    }
    const usedGrant = grant;
    try {
      return await sendWithRetries(operation, input, options);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      await replaceGrant(usedGrant);
      return sendWithRetries(operation, input, options);
    }
  }

  const auth = {
    async requestCode(email: string): Promise<void> {
      await callOperation(requestSignInCode, { email });
    },
    async signIn(
      credentials: OperationInput<typeof verifySignIn>,
    ): Promise<User> {
      const newGrant = await callOperation(verifySignIn, credentials);
      await storeGrant(newGrant);
      return newGrant.user;
    },
    async signOut(): Promise<void> {
      const refreshToken = await readRefreshToken();
      await clearGrant();
      await sendWithRetries(endSession, { refreshToken });
    },
    subscribeToSessionEnd(listener: () => void): () => void {
      sessionEndListeners.add(listener);
      return () => sessionEndListeners.delete(listener);
    },
  };

  return { api: { serverUrl, call: callOperation }, auth };
}
