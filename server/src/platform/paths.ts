import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves a file of an installed package, from the source tree and the bundle alike. */
export const resolvePackageFile = createRequire(import.meta.url).resolve;

const SERVER_DIRECTORY = path.dirname(
  resolvePackageFile('@worksprig/server/package.json'),
);

export function resolveServerPath(relativePath: string): string {
  return path.join(SERVER_DIRECTORY, relativePath);
}
