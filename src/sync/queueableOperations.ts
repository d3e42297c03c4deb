import type { Operation } from '@worksprig/core/common';
import { QUEUEABLE_CONTACT_OPERATIONS } from '@worksprig/core/contacts';
import { QUEUEABLE_DESIGN_OPERATIONS } from '@worksprig/core/designs';
import { QUEUEABLE_HABIT_OPERATIONS } from '@worksprig/core/focus';

/** The writes that queue while offline. Every other write is disabled offline. */
export const QUEUEABLE_OPERATIONS: readonly Operation[] = [
  ...QUEUEABLE_CONTACT_OPERATIONS,
  ...QUEUEABLE_DESIGN_OPERATIONS,
  ...QUEUEABLE_HABIT_OPERATIONS,
];

export function getQueueableOperation(operationName: string): Operation {
  const operation = QUEUEABLE_OPERATIONS.find(
    ({ name }) => name === operationName,
  );
  if (!operation) {
    throw new Error(
      `Operation ${operationName} is not in QUEUEABLE_OPERATIONS`,
    );
  }
  return operation;
}
