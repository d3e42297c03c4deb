import type { User, verifySignIn } from '@worksprig/core/accounts';
import type { CallOptions } from '@worksprig/core/client';
import type {
  Operation,
  OperationInput,
  OperationOutput,
} from '@worksprig/core/common';

/** Rejects with `ApiError` or `NetworkError`. */
export type CallOperation = <O extends Operation>(
  operation: O,
  input: OperationInput<O>,
  options?: CallOptions,
) => Promise<OperationOutput<O>>;

export interface ApiClient {
  serverUrl: string;
  call: CallOperation;
}

export interface AuthClient {
  requestCode(email: string): Promise<void>;
  signIn(credentials: OperationInput<typeof verifySignIn>): Promise<User>;
  signOut(): Promise<void>;
  /** `listener` is called when the server refuses a token refresh. */
  subscribeToSessionEnd(listener: () => void): () => void;
}
