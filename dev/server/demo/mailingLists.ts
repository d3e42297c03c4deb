import type { Demo } from './demoWorkspace';

export async function seedMailingLists(_demo: Demo): Promise<void> {}
