import { bookSlot } from '@worksprig/core/booking';
import {
  buildBookingInput,
  createSamplePage,
  listSlotStarts,
} from '../../booking/samples';

export async function createUpcomingBooking(server, host, guestFields = {}) {
  const page = await createSamplePage(host);
  const starts = await listSlotStarts(server.guest, page);
  const input = buildBookingInput(page, starts.at(-1), guestFields);
  await server.guest.call(bookSlot, input);
  return { page, guestEmail: input.email };
}
