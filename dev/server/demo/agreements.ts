import type { Demo } from './demoWorkspace';

export async function seedAgreements(_demo: Demo): Promise<void> {}
