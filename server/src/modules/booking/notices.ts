import { getRecordPath } from '@worksprig/core/common';
import {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import type { WorkspaceContext } from '../../platform/context';
import { buildAppUrl } from '../../platform/http/appUrl';
import { formatRangeInZone } from '../../platform/time/zones';
import { getUser } from '../accounts';
import { renderCalendarFile } from '../calendar';
import { notifyUser } from '../notifications';
import { enqueueWorkspaceEmail, getSenderIdentity } from '../workspaces';
import { buildBookingPageUrl } from './bookingPages';
import {
  buildGuestBookingEmail,
  buildHostBookingEmail,
  type GuestEmailKind,
} from './emails';
import { buildManageUrl } from './manageLink';
import type { BookingWithPage } from './readBookings';
import { describeZone } from './zoneLabels';

/** RFC 5545 has no escape for a double quote in a parameter, although ical-generator writes one. */
function formatCommonName(name: string): string {
  return name.replaceAll('"', "'");
}

/** An RFC 5546 message. Every revision keeps the UID, so a calendar replaces its copy. */
export async function buildInvitation(
  context: WorkspaceContext,
  booking: BookingWithPage,
) {
  const sender = await getSenderIdentity(context);
  const isCancelled = booking.status === 'cancelled';
  const method = isCancelled
    ? ICalCalendarMethod.CANCEL
    : ICalCalendarMethod.REQUEST;
  const content = renderCalendarFile(context, { method }, [
    {
      id: booking.id,
      sequence: booking.sequence,
      status: isCancelled
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
      summary: `${booking.page.title} with ${sender.name}`,
      start: new Date(booking.start),
      end: new Date(booking.end),
      location: booking.place || null,
      description: `Reschedule or cancel: ${buildManageUrl(context, booking)}`,
      organizer: { name: formatCommonName(sender.name), email: sender.replyTo },
      attendees: [
        {
          name: formatCommonName(booking.name),
          email: booking.email,
          status: ICalAttendeeStatus.ACCEPTED,
        },
      ],
    },
  ]);
  return { method, content };
}

export function buildGuestEmail(
  context: WorkspaceContext,
  booking: BookingWithPage,
  kind: GuestEmailKind,
) {
  const { page, timeZone } = booking;
  return {
    to: booking.email,
    content: buildGuestBookingEmail({
      kind,
      title: page.title,
      guestName: booking.name,
      workspaceName: context.workspace.name,
      time: formatRangeInZone(booking, timeZone),
      timeZone: describeZone(booking.start, timeZone),
      place: booking.place,
      manageUrl: buildManageUrl(context, booking),
      pageUrl: page.active ? buildBookingPageUrl(context, page) : undefined,
    }),
  };
}

export async function sendInvitation(
  context: WorkspaceContext,
  booking: BookingWithPage,
  kind: GuestEmailKind,
): Promise<void> {
  await enqueueWorkspaceEmail(context, {
    ...buildGuestEmail(context, booking, kind),
    icalEvent: await buildInvitation(context, booking),
  });
}

function getHostPath({ eventId, page }: BookingWithPage): string {
  if (eventId) {
    return getRecordPath({ type: 'event', id: eventId });
  }
  return page.deletedAt
    ? '/calendar'
    : getRecordPath({ type: 'bookingPage', id: page.id });
}

export async function notifyHost(
  context: WorkspaceContext,
  booking: BookingWithPage,
  action: 'booked' | 'rescheduled' | 'cancelled',
): Promise<void> {
  const { page, answers } = booking;
  const host = await getUser(context, page.hostId);
  const title = `${booking.name} ${action} “${page.title}”`;
  const time = formatRangeInZone(booking, host.timeZone);
  const path = getHostPath(booking);
  await notifyUser(context, {
    userId: host.id,
    kind: 'booking',
    subjectId: booking.contactId,
    title,
    body: time,
    path,
    emailContent: buildHostBookingEmail({
      title,
      time,
      answers,
      guestEmail: booking.email,
      url: buildAppUrl(context.settings, path),
    }),
  });
}
