import type { Demo } from './demoWorkspace';

export async function seedDesigns(_demo: Demo): Promise<void> {}
