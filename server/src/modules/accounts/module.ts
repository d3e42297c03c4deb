import * as operations from '@worksprig/core/accounts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { deleteDevice, listDevices } from './devices';
import { sweepAccountsJob } from './jobs';
import {
  createPasskey,
  deletePasskey,
  listPasskeys,
  renamePasskey,
  startPasskeyRegistration,
} from './passkeys';
import { startPasskeySignIn } from './passkeySignIn';
import { registerAssociationFiles } from './relyingParty';
import { sendSignInCode } from './sendSignInCode';
import { endSession, refreshSession } from './sessions';
import { getUser, updateProfile } from './users';

export const accountsModule: ServerModule = {
  handlers: [
    defineHandler(operations.requestSignInCode, sendSignInCode),
    defineHandler(operations.refreshSession, refreshSession, {
      managesTransactions: true,
      managesIdempotency: true,
    }),
    defineHandler(operations.endSession, endSession),
    defineHandler(operations.getProfile, context =>
      getUser(context, context.actor.userId),
    ),
    defineHandler(operations.updateProfile, updateProfile),
    defineHandler(
      operations.startPasskeyRegistration,
      startPasskeyRegistration,
    ),
    defineHandler(operations.createPasskey, createPasskey),
    defineHandler(operations.listPasskeys, listPasskeys),
    defineHandler(operations.renamePasskey, renamePasskey),
    defineHandler(operations.deletePasskey, deletePasskey),
    defineHandler(operations.listDevices, listDevices),
    defineHandler(operations.deleteDevice, deleteDevice),
    // A repeat gets a new challenge, so that no stored response outlives its own.
    defineHandler(operations.startPasskeySignIn, startPasskeySignIn, {
      managesIdempotency: true,
    }),
  ],
  jobs: [sweepAccountsJob],
  registerPages: registerAssociationFiles,
};
