import type { Demo } from './demoWorkspace';

export async function seedTeam(_demo: Demo): Promise<void> {}
