import { BINDINGS } from '../../../server/src/registry';
import { startTestModel } from './testModel';
import { startTestServer } from './testServer';

export const PROTECTED_OPERATIONS = BINDINGS.handlers
  .map(handler => handler.operation)
  .filter(operation => operation.access !== 'public');

/** A server with every optional service configured, so that each operation can succeed. */
export async function startFullyConfiguredServer() {
  const model = await startTestModel();
  return startTestServer({ environment: { MODEL_URL: model.url } });
}
