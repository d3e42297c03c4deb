export type MailingListsParams = {
  MailingLists: { id?: string } | undefined;
};
