import type { Demo } from './demoWorkspace';

export async function seedCalendar(_demo: Demo): Promise<void> {}
