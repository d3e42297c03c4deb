import type { NamedLink, ToolArguments } from '@worksprig/core/agent';
import type {
  Operation,
  OperationOutput,
  ParsedInput,
} from '@worksprig/core/common';
import type { MemberContext } from '../../../platform/context';
import { hashToken } from '../../../platform/tokens';
import { isJsonObject } from './records';

/** What a write would do to the records as they are now. */
export interface Proposal {
  /** The action in our own words, never the model's. */
  title: string;
  /** The existing record that the write concerns. */
  target?: NamedLink;
  before?: ToolArguments;
  after?: ToolArguments;
  notes?: (string | false)[];
  /** The contacts that a selection or an audience matches. `freeze` receives them at approval. */
  contactIds?: string[];
  cost?: number;
  /** A change to this, to `before` or to `after` makes a new revision. */
  version?: unknown;
  /** Has no effect on an operation that sends, publishes or deletes. */
  canAutoApprove?: boolean;
  /** Defaults to whether the tool has `undo`. */
  canUndo?: boolean;
}

export interface UndoResult {
  revertedCount: number;
  /** The records that were kept because they changed after the step. */
  skipped: NamedLink[];
}

/** `State` is stored as JSON, and comes from whichever capture function is defined. */
export interface Undo<Input, Output, State> {
  captureBefore?(context: MemberContext, input: Input): Promise<State>;
  captureAfter?(context: MemberContext, output: Output): Promise<State>;
  revert(
    context: MemberContext,
    step: { input: Input; before: ToolArguments; state: State },
  ): Promise<UndoResult>;
}

export interface WriteTool<O extends Operation = Operation, State = unknown> {
  operation: O;
  /** Changes nothing. Throws a `ProblemError` for a write that cannot succeed. */
  propose(context: MemberContext, input: ParsedInput<O>): Promise<Proposal>;
  /** Limits `input` to the contacts that the card listed. */
  freeze?(input: ParsedInput<O>, contactIds: string[]): ParsedInput<O>;
  undo?: Undo<ParsedInput<O>, OperationOutput<O>, State>;
  /** Fields that the edit form offers although the model omitted them. */
  formDefaults?: Partial<ParsedInput<O>>;
  /** Lists the records that the edit form offers for `id`. */
  listOperation?: Operation;
}

export function defineWriteTool<O extends Operation, State>(
  operation: O,
  definition: Omit<WriteTool<NoInfer<O>, State>, 'operation'>,
): WriteTool {
  // Callers parse the arguments with `operation.input` before they reach the tool.
  return { operation, ...definition } as WriteTool;
}

function sortKeys(_key: string, value: unknown): unknown {
  return isJsonObject(value)
    ? Object.fromEntries(
        Object.keys(value)
          .sort()
          .map(name => [name, value[name]]),
      )
    : value;
}

/** Ignores key order, which a round trip through `jsonb` changes. */
export function computeFingerprint(value: unknown): string {
  return hashToken(JSON.stringify(value, sortKeys));
}

export function pickFields(
  record: object,
  names: readonly string[],
): ToolArguments {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => names.includes(name)),
  );
}

/** The `before` and `after` of a partial update. */
export function compareFields(record: object, changes: ToolArguments) {
  return { before: pickFields(record, Object.keys(changes)), after: changes };
}
