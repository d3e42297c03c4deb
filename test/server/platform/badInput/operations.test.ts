import { hasJsonBody, LIMITS } from '@worksprig/core/common';
import { describe, expect, test } from 'vitest';
import { BINDINGS } from '../../../../server/src/registry';
import { startFullyConfiguredServer } from '../../support/operationTable';
import { createSampleInput, sendSample } from '../../support/samples';
import { listBadValues } from './badValues';
import {
  CASE_FACTOR,
  describeMutation,
  listMutations,
  selectCases,
} from './mutations';
import { publicSamples } from './publicSamples';

const INVALID_CASE_COUNT = 6;
const EDGE_CASE_COUNTS = { read: 12, write: 3 };
// Node answers a longer request line with 431 before the app sees it.
const MAX_QUERY_VALUE_LENGTH = 5000;

const UNREADABLE_BODIES = [
  '{"a":',
  '"text"',
  Buffer.from([0xff, 0xfe, 0x00]),
  `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`,
  `{"a":"${'x'.repeat(LIMITS.jsonBytes)}"}`,
];

const OPERATIONS = BINDINGS.handlers
  .map(handler => handler.operation)
  .filter(operation => Object.keys(operation.input.shape).length > 0);

const server = await startFullyConfiguredServer();

describe.each(OPERATIONS)(
  '$name',
  { timeout: 60_000 * CASE_FACTOR },
  operation => {
    let currentSample;

    function isInUrl({ path }) {
      return !hasJsonBody(operation) || operation.path.includes(`{${path[0]}}`);
    }

    /** A URL carries only text, and an empty path segment would select another route. */
    function isSendable(mutation) {
      const { path, badValue } = mutation;
      if (
        operation.path.includes(`{${path[0]}}`) &&
        (typeof badValue !== 'string' || badValue === '')
      ) {
        return false;
      }
      return (
        !isInUrl(mutation) ||
        JSON.stringify(badValue).length < MAX_QUERY_VALUE_LENGTH
      );
    }

    async function createSample() {
      const owner = await server.createOwner({ credits: 1000 });
      const input =
        (await publicSamples[operation.name]?.(owner, server)) ??
        (await createSampleInput(operation, owner, server));
      const mutations = listMutations(operation, input, listBadValues);
      return { owner, input, mutations };
    }

    /** Shared until a write succeeds, which may use up the sample's records. */
    async function getSample() {
      currentSample ??= await createSample();
      return currentSample;
    }

    async function sendMutations({ isValid, caseCount }) {
      const { mutations } = await getSample();
      const indexes = [...mutations.keys()].filter(
        index =>
          isSendable(mutations[index]) &&
          operation.input.safeParse(mutations[index].input).success === isValid,
      );
      const results = [];
      for (const index of selectCases(indexes, caseCount)) {
        const sample = await getSample();
        const mutation = sample.mutations[index];
        const { status } = await sendSample(
          sample.owner,
          operation,
          mutation.input,
        );
        if (status === 200 && operation.effect !== 'read') {
          currentSample = undefined;
        }
        results.push({ ...mutation, status });
      }
      return results;
    }

    function describeResult(result) {
      return `${result.status} for ${describeMutation(result)}`;
    }

    test('responds 4xx to input that its schema rejects', async () => {
      const results = await sendMutations({
        isValid: false,
        caseCount: INVALID_CASE_COUNT,
      });

      // In a URL, a value of the wrong type can read as valid text.
      const failures = results.filter(
        result =>
          result.status >= 500 || (result.status < 400 && !isInUrl(result)),
      );
      expect(failures.map(describeResult)).toEqual([]);
    });

    if (hasJsonBody(operation)) {
      test('responds 4xx to an unreadable body', async () => {
        const { owner, input } = await getSample();

        const responses = await Promise.all(
          UNREADABLE_BODIES.map(body => owner.send(operation, input, { body })),
        );

        expect(responses.map(response => response.status)).toEqual([
          400, 400, 400, 422, 413,
        ]);
      });
    }

    test('never responds 5xx to extreme input that its schema accepts', async () => {
      const results = await sendMutations({
        isValid: true,
        caseCount: EDGE_CASE_COUNTS[operation.effect] ?? EDGE_CASE_COUNTS.write,
      });

      const failures = results.filter(result => result.status >= 500);
      expect(failures.map(describeResult)).toEqual([]);
    });
  },
);

test(
  'no job fails on the input that was accepted',
  { timeout: 120_000 * CASE_FACTOR },
  async () => {
    await server.runScheduledJobs();

    expect(
      await server.query(
        'select task_identifier from graphile_worker.jobs where last_error is not null',
      ),
    ).toEqual([]);
  },
);
