import type { Demo } from './demoWorkspace';

export async function seedAgent(_demo: Demo): Promise<void> {}
