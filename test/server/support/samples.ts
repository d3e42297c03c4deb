// Each area's `test/server/<area>/samples.ts` feeds the table-driven tests. It exports:
// - operationSamples: by operation name, `(owner, server) => input`. It creates the records that
//   the operation needs. For PATCH, the input changes every field that has no side effect.
//   A `requestBody` function in the input supplies a non-JSON body.
// - emailSamples: by template function name, the argument to render it with.
const sampleModules = Object.values(
  import.meta.glob('../*/samples.ts', { eager: true }),
);

export const operationSamples = Object.assign(
  {},
  ...sampleModules.map(samples => samples.operationSamples),
);
export const emailSamples = Object.assign(
  {},
  ...sampleModules.map(samples => samples.emailSamples),
);

/** An operation without a sample is called with no input. */
export async function createSampleInput(operation, owner, server) {
  return (await operationSamples[operation.name]?.(owner, server)) ?? {};
}

export function sendSample(
  client,
  operation,
  { requestBody, ...input },
  headers = {},
) {
  return client.send(operation, input, { headers, body: requestBody?.() });
}
