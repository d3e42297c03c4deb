import { listPathParameters } from '@worksprig/core/common';
import { PROTECTED_OPERATIONS } from './operationTable';

const READ_OPERATIONS = PROTECTED_OPERATIONS.filter(
  ({ method }) => method === 'GET',
);

/** Every read that needs no input, with all of its pages, and every read of each listed record. */
export async function listWorkspaceReads(client) {
  const reads = [];
  for (const operation of READ_OPERATIONS.filter(
    ({ input }) => input.safeParse({}).success,
  )) {
    const recordOperations = READ_OPERATIONS.filter(
      candidate =>
        candidate.path.startsWith(`${operation.path}/{id}`) &&
        listPathParameters(candidate).length === 1,
    );
    let cursor;
    do {
      reads.push({ operation, input: { cursor } });
      const { body } = await client.send(operation, { cursor });
      for (const { id } of body.items ?? []) {
        reads.push(
          ...recordOperations
            .filter(({ input }) => input.safeParse({ id }).success)
            .map(recordOperation => ({
              operation: recordOperation,
              input: { id },
            })),
        );
      }
      cursor = body.nextCursor;
    } while (cursor);
  }
  return reads;
}
