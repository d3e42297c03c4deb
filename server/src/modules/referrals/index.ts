export { referralsModule } from './module';
export {
  assertAdmissionAvailable,
  createReferral,
  getReferrerId,
  listReferrals,
} from './referrals';
export { qualifyReferral } from './rewards';
export { referrals } from './tables';
