export const SUGGESTED_TASKS = {
  tagAttendees: 'Tag everyone from the March event',
  thankAttendees: 'Tag everyone from the March event and draft a thank-you',
  reportCampaign: 'How did my last campaign do?',
  remindSigner: 'Remind whoever still has to sign',
  designPoster: 'Make a poster for our next open day',
  publishPage: 'Add an open day page to our site and publish it',
  sendDraft: 'Send my latest draft campaign',
};
