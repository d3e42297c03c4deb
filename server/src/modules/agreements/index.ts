export { buildAgreementVisibility, buildMyTurnCondition } from './access';
export { agreementsModule } from './module';
export {
  countAgreements,
  getAgreement,
  listAgreements,
} from './readAgreements';
export { storePdf } from './storePdf';
export {
  agreementEvents,
  agreements,
  agreementTemplates,
  signatures,
  signerContacts,
  signers,
} from './tables';
export { getAgreementTemplate, listAgreementTemplates } from './templates';
export { voidAgreement } from './tracking';
