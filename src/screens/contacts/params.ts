export type ContactsParams = {
  ContactDetail: { id: string };
  ContactForm: { id?: string } | undefined;
  Segments: undefined;
  NewSegment: undefined;
  SegmentEditor: { id: string };
  FollowUps: undefined;
  FollowUpDetail: { id: string };
  PendingChanges: undefined;
};
