export type ContactsParams = {
  ContactDetail: { id: string };
  ContactForm: { id?: string } | undefined;
  Segments: undefined;
  NewSegment: undefined;
  FollowUps: undefined;
  PendingChanges: undefined;
};
