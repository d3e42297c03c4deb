export type CalendarParams = {
  NewEvent: { contactId?: string; start?: string } | undefined;
  /** `date` picks one occurrence of a repeating event. */
  EventDetail: { id: string; date?: string };
  EditEvent: { id: string; date?: string };
  NewShift: { date?: string; memberId?: string; rotaName?: string } | undefined;
  ShiftDetail: { id: string };
  EditShift: { id: string };
  CalendarFeed: undefined;
};
