export { accountsModule } from './module';
export { issueOneTimeCode, redeemOneTimeCode } from './oneTimeCodes';
export { createSession, findSessionActor } from './sessions';
export {
  consumeSignUpInvitation,
  createSignUpInvitation,
} from './signUpInvitations';
export { users } from './tables';
export { createUser, findUserByEmail, getUser } from './users';
