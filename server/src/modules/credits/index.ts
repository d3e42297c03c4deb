export { grantCredits } from './grantCredits';
export {
  addCredits,
  getBalance,
  InsufficientCreditsError,
  lockAvailableCredits,
  spendCredits,
} from './ledger';
export { creditsModule } from './module';
export { ledgerEntries } from './tables';
