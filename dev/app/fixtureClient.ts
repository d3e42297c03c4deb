import { ApiError, NetworkError } from '@worksprig/core/client';
import type {
  Operation,
  OperationInput,
  OperationOutput,
} from '@worksprig/core/common';

export const FORCED_FAILURES = ['409', '402', 'timeout'] as const;

type ForcedFailure = (typeof FORCED_FAILURES)[number];

/** Outputs by operation name. A function receives the input. */
export type Fixtures = Record<string, unknown>;

const EMPTY_PAGE = { items: [], nextCursor: null };

function createForcedError(failure: ForcedFailure, current: unknown): Error {
  switch (failure) {
    case '409':
      return new ApiError({
        title: 'Conflict',
        status: 409,
        code: 'version_conflict',
        detail: 'This was changed on another device.',
        current,
      });
    case '402':
      return new ApiError({
        title: 'Payment Required',
        status: 402,
        code: 'insufficient_credits',
        detail: 'The workspace has too few credits for this.',
      });
    case 'timeout':
      return new NetworkError();
  }
}

/** An `ApiClient` that returns fixtures and keeps no state. A list without a fixture is empty. */
export function createFixtureClient(fixtures: Fixtures) {
  let forcedFailure: ForcedFailure | undefined;

  async function callOperation<O extends Operation>(
    operation: O,
    input: OperationInput<O>,
  ): Promise<OperationOutput<O>> {
    if (forcedFailure && operation.effect !== 'read') {
      throw createForcedError(
        forcedFailure,
        fixtures[operation.name.replace(/_update$/, '_get')],
      );
    }
    const fixture = fixtures[operation.name];
    if (
      fixture === undefined &&
      !operation.output.safeParse(EMPTY_PAGE).success
    ) {
      throw new ApiError({
        title: 'Not Found',
        status: 404,
        code: 'not_found',
        detail: `No fixture for operation ${operation.name}.`,
      });
    }
    const output =
      typeof fixture === 'function' ? await fixture(input) : fixture;
    return operation.output.parse(output ?? EMPTY_PAGE) as OperationOutput<O>;
  }

  return {
    serverUrl: 'https://fixtures.example',
    call: callOperation,
    /** Makes every write fail, until called with no `failure`. */
    forceFailure(failure?: ForcedFailure) {
      forcedFailure = failure;
    },
  };
}
