import type { ReactNode } from 'react';
import { PageShell } from '../../../platform/pages/PageShell';
import { formatRangeInZone } from '../../../platform/time/zones';
import type { BookingWithPage } from '../readBookings';
import { describeZone } from '../zoneLabels';
import { FactList } from './PageIcon';

interface ManagePageProps {
  businessName: string;
  booking: BookingWithPage;
  managePath: string;
}

interface BookingCardProps extends Omit<ManagePageProps, 'managePath'> {
  title: string;
  message: string;
  isSuccess?: boolean;
  children: ReactNode;
}

function BookingCard({
  businessName,
  booking,
  title,
  message,
  isSuccess,
  children,
}: BookingCardProps) {
  const { timeZone } = booking;
  return (
    <PageShell
      title={title}
      businessName={businessName}
      stylesheets={['booking.css']}
    >
      <section className="card">
        <div className="outcome">
          <span
            className={isSuccess ? 'status-icon success' : 'status-icon'}
            aria-hidden="true"
          />
          <h1>{title}</h1>
          <p className="muted">{message}</p>
        </div>
        <h2>{booking.page.title}</h2>
        <FactList
          facts={[
            {
              icon: 'calendar',
              text: formatRangeInZone(booking, timeZone).replace(', ', '\n'),
            },
            { icon: 'globe', text: describeZone(booking.start, timeZone) },
            { icon: 'place', text: booking.place },
            { icon: 'person', text: `For ${booking.name}` },
          ]}
        />
        <div className="actions">{children}</div>
      </section>
    </PageShell>
  );
}

export function ConfirmedBookingPage({
  managePath,
  ...cardProps
}: ManagePageProps) {
  const { email, page } = cardProps.booking;
  return (
    <BookingCard
      {...cardProps}
      isSuccess
      title="You’re booked"
      message={`We sent a confirmation and a calendar invitation to ${email}.`}
    >
      <a className="button full-width" href={`${managePath}/invitation.ics`}>
        Add to calendar
      </a>
      {page.active && (
        <a className="button secondary" href={`${managePath}/reschedule`}>
          Reschedule
        </a>
      )}
      <a className="button secondary" href={`${managePath}/cancel`}>
        Cancel
      </a>
    </BookingCard>
  );
}

/** A booking that is cancelled or has begun. */
export function ClosedBookingPage({ businessName, booking }: ManagePageProps) {
  const wording =
    booking.status === 'cancelled'
      ? {
          title: 'Booking cancelled',
          message: 'This booking will not take place.',
        }
      : {
          title: 'This booking has begun or is over',
          message: 'It can no longer be changed here.',
        };
  return (
    <BookingCard businessName={businessName} booking={booking} {...wording}>
      {booking.page.active && (
        <a className="button" href={`/book/${booking.page.slug}`}>
          Book another time
        </a>
      )}
    </BookingCard>
  );
}

export function CancelBookingPage({
  managePath,
  ...cardProps
}: ManagePageProps) {
  return (
    <BookingCard
      {...cardProps}
      title="Cancel this booking?"
      message="Your time will be offered to someone else."
    >
      <a className="button secondary" href={managePath}>
        Keep it
      </a>
      <form method="post">
        <button className="button danger full-width">Cancel booking</button>
      </form>
    </BookingCard>
  );
}
