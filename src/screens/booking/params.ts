export type BookingParams = {
  BookingPages: { id?: string } | undefined;
  BookingPageDetail: { id: string };
  BookingPageForm: { id?: string } | undefined;
};
