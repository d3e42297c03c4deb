import type { Demo } from './demoWorkspace';

export async function seedCampaigns(_demo: Demo): Promise<void> {}
