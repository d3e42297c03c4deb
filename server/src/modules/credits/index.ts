export { grantCredits } from './grantCredits';
export {
  addCredits,
  getBalance,
  InsufficientCreditsError,
  lockAvailableCredits,
  spendCredits,
} from './ledger';
export { getSettlementDeadline, releaseHold } from './holds';
export { callMeteredModel, holdModelCredits } from './meteredCall';
export { creditsModule } from './module';
export { recordPurchase, verifyPurchase } from './purchases';
export { ledgerEntries } from './tables';
