export type AgreementsParams = {
  Agreements: { id?: string } | undefined;
  AgreementDetail: { id: string };
  /** Starts from one of: a PDF such as an exported design, a template, or an earlier agreement. */
  NewAgreement:
    | {
        contactId?: string;
        fileId?: string;
        templateId?: string;
        agreementId?: string;
      }
    | undefined;
  EditAgreement: { id: string };
  AgreementDocument: { id: string };
  AgreementTemplates: undefined;
};
