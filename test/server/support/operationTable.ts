import { BINDINGS } from '../../../server/src/registry';
import { startTestServer } from './testServer';

export const PROTECTED_OPERATIONS = BINDINGS.handlers
  .map(handler => handler.operation)
  .filter(operation => operation.access !== 'public');

/** A server with every optional service configured, so that each operation can succeed. */
export function startFullyConfiguredServer() {
  return startTestServer();
}
