import { seedBookings } from './calendar/bookings';
import { seedEvents } from './calendar/events';
import { seedRota } from './calendar/rota';
import type { Demo } from './demoWorkspace';

export async function seedCalendar(demo: Demo): Promise<void> {
  await seedEvents(demo);
  await seedBookings(demo);
  await seedRota(demo);
}
