export { grantCredits } from './grantCredits';
export {
  addCredits,
  getBalance,
  InsufficientCreditsError,
  lockAvailableCredits,
  spendCredits,
} from './ledger';
export { getSettlementDeadline } from './holds';
export { callMeteredModel } from './meteredCall';
export { creditsModule } from './module';
export { recordPurchase, verifyPurchase } from './purchases';
export { ledgerEntries } from './tables';
