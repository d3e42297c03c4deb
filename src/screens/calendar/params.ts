export type CalendarParams = {
  NewEvent: { contactId?: string; start?: string } | undefined;
};
