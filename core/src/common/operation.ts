import type * as z from 'zod';

export type Access = 'public' | 'user' | 'member' | 'owner';
export type Caller = 'app' | 'key' | 'agent';
export type Effect = 'read' | 'write' | 'send' | 'publish' | 'delete';
export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One user action. Routes, the client, OpenAPI and agent tools derive from it. */
export interface Operation<
  InputSchema extends z.ZodObject = z.ZodObject,
  OutputSchema extends z.ZodType = z.ZodType,
  AccessLevel extends Access = Access,
> {
  name: string;
  summary: string;
  method: HttpMethod;
  /** Each `{name}` segment is a field of `input`. */
  path: string;
  access: AccessLevel;
  callers: readonly Caller[];
  effect: Effect;
  /** Path parameters merged with the query (GET, DELETE) or the JSON body. */
  input: InputSchema;
  output: OutputSchema;
  /** Media type of a non-JSON request body, which the handler reads as a stream. */
  requestMediaType?: string;
  /** Media type of a non-JSON response, for which the handler returns a `Download`. */
  responseMediaType?: string;
  /** Output fields omitted when an idempotency key is replayed. */
  secretFields?: readonly string[];
}

export type OperationInput<O extends Operation> = z.input<O['input']>;
export type ParsedInput<O extends Operation> = z.output<O['input']>;
export type OperationOutput<O extends Operation> = z.output<O['output']>;

export const APP_AND_KEY: readonly Caller[] = ['app', 'key'];
export const ALL_CALLERS: readonly Caller[] = ['app', 'key', 'agent'];

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

export function defineOperation<
  InputSchema extends z.ZodObject,
  OutputSchema extends z.ZodType,
  AccessLevel extends Access,
>(
  definition: Omit<
    Operation<InputSchema, OutputSchema, AccessLevel>,
    'callers'
  > & {
    callers?: readonly Caller[];
  },
): Operation<InputSchema, OutputSchema, AccessLevel> {
  return { callers: ['app'], ...definition };
}

export function listPathParameters(operation: Operation): string[] {
  const segments = operation.path.match(PATH_PARAMETER_PATTERN) ?? [];
  return segments.map(segment => segment.slice(1, -1));
}

export function fillPath(
  operation: Operation,
  getSegment: (parameterName: string) => string,
): string {
  return operation.path.replace(
    PATH_PARAMETER_PATTERN,
    (_match, name: string) => getSegment(name),
  );
}

export function hasJsonBody(operation: Operation): boolean {
  return (
    operation.method !== 'GET' &&
    operation.method !== 'DELETE' &&
    !operation.requestMediaType
  );
}
