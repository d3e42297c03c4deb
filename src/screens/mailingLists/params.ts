export type MailingListsParams = {
  MailingLists: { id?: string } | undefined;
  MailingListDetail: { id: string };
  MailingListForm: { id?: string } | undefined;
};
