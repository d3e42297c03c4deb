export type Unsubscribe = () => void;

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  applyTheme(preference: ThemePreference): void;
}

export interface CrashReporter {
  /** Never throws. A remote reporter sends the type and the stack frames, not the message. */
  recordError(error: unknown): void;
}

export interface Network {
  /** Calls `listener` with the device's current connection state, and on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Options and results are the JSON forms of WebAuthn. A cancelled prompt resolves to undefined. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: object): Promise<object | undefined>;
  getAssertion(options: object): Promise<object | undefined>;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Copies the link where there is no share sheet. */
  shareLink(link: {
    title: string;
    url: string;
  }): Promise<'shared' | 'copied' | 'cancelled'>;
}

/** Runs tasks with the same `name` one at a time, in order, across all browser tabs. */
export type RunExclusive = <Result>(
  name: string,
  task: () => Promise<Result>,
) => Promise<Result>;
