import type { Demo } from './demoWorkspace';

export async function seedFocus(_demo: Demo): Promise<void> {}
