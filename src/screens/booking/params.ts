export type BookingParams = {
  BookingPages: { id?: string } | undefined;
};
