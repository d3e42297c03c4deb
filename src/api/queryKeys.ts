import type { Operation, OperationInput } from '@worksprig/core/common';

export function getQueryKey<O extends Operation>(
  operation: O,
  input: OperationInput<O> | undefined,
) {
  return [operation.name, 'single', input] as const;
}

export function getPagedQueryKey<O extends Operation>(
  operation: O,
  input: OperationInput<O>,
) {
  return [operation.name, 'paged', input] as const;
}
