import { bookSlot } from '@worksprig/core/booking';
import {
  createSentAgreement,
  signByEmail,
} from '../agreements/support/agreements';
import {
  buildBookingInput,
  createSamplePage,
  listSlotStarts,
} from '../booking/samples';

// Each record is made through the API now, and then moved to the instant under test.

export async function createBookingAt(server, owner, email, instant) {
  const page = await createSamplePage(owner);
  const starts = await listSlotStarts(server.guest, page);
  await server.query('delete from rate_limits');
  const booking = await server.guest.call(
    bookSlot,
    buildBookingInput(page, starts.at(-1), { email }),
  );
  await server.query('update bookings set created_at = $2 where id = $1', [
    booking.id,
    instant,
  ]);
  return booking;
}

export async function signAgreementAt(server, sender, email, instant) {
  const { id } = await createSentAgreement(sender, { signers: [{ email }] });
  await signByEmail(server, { email });
  await server.runJobs();
  await server.query(
    'update signers set signed_at = $2 where agreement_id = $1 and signed_at is not null',
    [id, instant],
  );
  await server.query(
    'update agreements set completed_at = $2 where id = $1 and completed_at is not null',
    [id, instant],
  );
}
