import type { Demo } from './demoWorkspace';

export async function seedSites(_demo: Demo): Promise<void> {}
