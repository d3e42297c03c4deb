export { accountsModule } from './module';
export { issueOneTimeCode, redeemOneTimeCode } from './oneTimeCodes';
export { redeemPasskeyAssertion } from './passkeySignIn';
export { createSession, findSessionActor } from './sessions';
export {
  consumeSignUpInvitation,
  createSignUpInvitation,
} from './signUpInvitations';
export { passkeys, sessions, users } from './tables';
export { createUser, findUserByEmail, getUser } from './users';
