import type { EmailContent } from '../../platform/mail/renderEmail';

export type GuestEmailKind = 'confirmed' | 'moved' | 'reminder' | 'cancelled';

interface GuestEmailProps {
  kind: GuestEmailKind;
  title: string;
  guestName: string;
  workspaceName: string;
  time: string;
  timeZone: string;
  place: string;
  manageUrl: string;
  /** Absent when the page takes no bookings. */
  pageUrl?: string;
}

interface HostEmailProps {
  title: string;
  time: string;
  guestEmail: string;
  answers: { question: string; answer: string }[];
  url: string;
}

const GUEST_WORDING: Record<
  GuestEmailKind,
  { subject: string; heading: string; outcome: string }
> = {
  confirmed: {
    subject: 'Booking confirmed',
    heading: 'You’re booked',
    outcome: 'is confirmed',
  },
  moved: {
    subject: 'Booking moved',
    heading: 'Your booking has moved',
    outcome: 'has these new details',
  },
  reminder: {
    subject: 'Reminder',
    heading: 'See you soon',
    outcome: 'is coming up',
  },
  cancelled: {
    subject: 'Booking cancelled',
    heading: 'Your booking is cancelled',
    outcome: 'has been cancelled',
  },
};

export function buildGuestBookingEmail({
  kind,
  title,
  guestName,
  workspaceName,
  time,
  timeZone,
  place,
  manageUrl,
  pageUrl,
}: GuestEmailProps): EmailContent {
  const { subject, heading, outcome } = GUEST_WORDING[kind];
  const rebookActions = pageUrl
    ? [{ label: 'Book another time', url: pageUrl }]
    : [];
  return {
    subject: `${subject}: ${title}, ${time}`,
    heading,
    paragraphs: [
      `Hello ${guestName}, your booking with ${workspaceName} ${outcome}.`,
    ],
    details: [
      { label: 'What', value: title },
      { label: 'When', value: time },
      { label: 'Time zone', value: timeZone },
      { label: 'Where', value: place },
    ].filter(detail => detail.value),
    actions:
      kind === 'cancelled'
        ? rebookActions
        : [{ label: 'Reschedule or cancel', url: manageUrl }],
  };
}

export function buildHostBookingEmail({
  title,
  time,
  guestEmail,
  answers,
  url,
}: HostEmailProps): EmailContent {
  return {
    subject: title,
    heading: title,
    paragraphs: [],
    details: [
      { label: 'When', value: time },
      { label: 'Email', value: guestEmail },
      ...answers.map(({ question, answer }) => ({
        label: question,
        value: answer,
      })),
    ],
    actions: [{ label: 'Open in Worksprig', url }],
  };
}
