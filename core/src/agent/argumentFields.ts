import { CONSENT_LABELS } from '../contacts';
import type { ToolArguments } from './schemas';

type SimpleFieldKind =
  | 'text'
  | 'longText'
  | 'email'
  | 'phone'
  | 'number'
  | 'minutes'
  | 'boolean'
  | 'date'
  | 'dates'
  | 'instant'
  | 'sendTime'
  | 'timeZone'
  | 'tags'
  | 'customFields'
  | 'rules'
  | 'selection'
  | 'member'
  | 'contact'
  | 'attendees'
  | 'audience'
  | 'mailingList'
  | 'blocks'
  | 'siteBlocks'
  | 'pages'
  | 'images'
  | 'links'
  | 'windows'
  | 'questions';

export type ArgumentField = { label: string } & (
  | { kind: SimpleFieldKind }
  | { kind: 'choice'; labels: Record<string, string> }
  /** A list of objects, whose keys are argument fields too. */
  | { kind: 'list'; itemLabel: string }
);

/** How a card shows, and a form edits, each tool argument. The key order is the display order. */
export const ARGUMENT_FIELDS: Record<string, ArgumentField> = {
  template: {
    label: 'Template',
    kind: 'choice',
    labels: {
      announcement: 'Announcement',
      sale: 'Sale',
      review: 'Review',
      poster: 'Poster',
      price_list: 'Price list',
      invitation: 'Invitation',
      hiring: 'Hiring',
      pitch: 'Pitch deck',
    },
  },
  name: { label: 'Name', kind: 'text' },
  title: { label: 'Title', kind: 'text' },
  slug: { label: 'Link name', kind: 'text' },
  path: { label: 'Address', kind: 'text' },

  firstName: { label: 'First name', kind: 'text' },
  lastName: { label: 'Last name', kind: 'text' },
  email: { label: 'Email', kind: 'email' },
  phone: { label: 'Phone', kind: 'phone' },
  tags: { label: 'Tags', kind: 'tags' },
  customFields: { label: 'Custom fields', kind: 'customFields' },
  consent: {
    label: 'Consent',
    kind: 'choice',
    labels: CONSENT_LABELS,
  },
  consentSource: { label: 'Consent source', kind: 'text' },
  add: { label: 'Tags to add', kind: 'tags' },
  remove: { label: 'Tags to remove', kind: 'tags' },
  select: { label: 'Contacts', kind: 'selection' },
  match: {
    label: 'Contacts must meet',
    kind: 'choice',
    labels: { all: 'All rules', any: 'Any rule' },
  },
  rules: { label: 'Rules', kind: 'rules' },

  segmentId: { label: 'Send to', kind: 'audience' },
  sendsToEveryone: { label: 'Send to all opted-in contacts', kind: 'boolean' },
  scheduledAt: { label: 'When', kind: 'sendTime' },
  senderName: { label: 'Sender name', kind: 'text' },
  subject: { label: 'Subject', kind: 'text' },
  previewText: { label: 'Preview text', kind: 'text' },
  bodyBlocks: { label: 'Content', kind: 'blocks' },

  rotaName: { label: 'Rota', kind: 'text' },
  weekStart: { label: 'Week starting', kind: 'date' },
  memberId: { label: 'Member', kind: 'member' },
  occurrenceDate: { label: 'Occurrence', kind: 'date' },
  scope: {
    label: 'Applies to',
    kind: 'choice',
    labels: { this: 'This event', following: 'This and following events' },
  },
  start: { label: 'Starts', kind: 'instant' },
  end: { label: 'Ends', kind: 'instant' },
  allDay: { label: 'All day', kind: 'boolean' },
  repeat: {
    label: 'Repeats',
    kind: 'choice',
    labels: { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' },
  },
  repeatUntil: { label: 'Repeats until', kind: 'date' },
  reminderMin: { label: 'Reminder', kind: 'minutes' },
  place: { label: 'Place', kind: 'text' },
  attendeeIds: { label: 'Attendees', kind: 'attendees' },
  contactId: { label: 'Contact', kind: 'contact' },
  shifts: { label: 'Shifts', kind: 'list', itemLabel: 'Shift' },

  dueAt: { label: 'Due', kind: 'instant' },
  assigneeId: { label: 'Assigned to', kind: 'member' },
  note: { label: 'Note', kind: 'longText' },
  notes: { label: 'Notes', kind: 'longText' },
  done: { label: 'Done', kind: 'boolean' },

  description: { label: 'Description', kind: 'longText' },
  hostId: { label: 'Host', kind: 'member' },
  durationMin: { label: 'Duration', kind: 'minutes' },
  bufferMin: { label: 'Buffer', kind: 'minutes' },
  windows: { label: 'Weekly hours', kind: 'windows' },
  timeZone: { label: 'Time zone', kind: 'timeZone' },
  daysOff: { label: 'Days off', kind: 'dates' },
  minNoticeMin: { label: 'Shortest notice', kind: 'minutes' },
  horizonDays: { label: 'Days open ahead', kind: 'number' },
  capacity: { label: 'Seats per slot', kind: 'number' },
  questions: { label: 'Questions', kind: 'questions' },
  mailingListId: { label: 'Mailing list', kind: 'mailingList' },
  active: { label: 'Takes bookings', kind: 'boolean' },

  headline: { label: 'Headline', kind: 'text' },
  subheading: { label: 'Subheading', kind: 'text' },
  details: { label: 'Details', kind: 'longText' },
  sections: { label: 'Sections', kind: 'list', itemLabel: 'Section' },
  heading: { label: 'Heading', kind: 'text' },
  body: { label: 'Text', kind: 'longText' },
  footer: { label: 'Footer', kind: 'text' },

  signers: { label: 'Signers', kind: 'list', itemLabel: 'Signer' },
  message: { label: 'Message', kind: 'longText' },

  blocks: { label: 'Content', kind: 'siteBlocks' },
  pages: { label: 'Pages', kind: 'pages' },

  bio: { label: 'Bio', kind: 'longText' },
  logos: { label: 'Logos', kind: 'images' },
  assets: { label: 'Images', kind: 'images' },
  links: { label: 'Links', kind: 'links' },
  contactName: { label: 'Press contact', kind: 'text' },
  contactEmail: { label: 'Press email', kind: 'email' },
  contactPhone: { label: 'Press phone', kind: 'phone' },
  isPublic: { label: 'Public page', kind: 'boolean' },
};

/** The fields that `values` has, in display order. */
export function listArgumentFields(
  values: ToolArguments,
): (ArgumentField & { name: string })[] {
  return Object.entries(ARGUMENT_FIELDS)
    .filter(([name]) => values[name] !== undefined)
    .map(([name, field]) => ({ ...field, name }));
}
