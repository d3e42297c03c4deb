export type AgreementsParams = {
  Agreements: { id?: string } | undefined;
  /** `fileId` is a PDF to start from, such as an exported design. */
  NewAgreement: { contactId?: string; fileId?: string } | undefined;
};
