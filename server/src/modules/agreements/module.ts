import * as operations from '@worksprig/core/agreements';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { reassignAgreements } from './access';
import { registerCopyRoute } from './completedCopies';
import { completeAgreementJob } from './completion';
import {
  buildSignedContactQuery,
  listAgreementTimeline,
  moveSignerLinks,
} from './contactLinks';
import { createAgreement, deleteAgreement, updateAgreement } from './drafts';
import { eraseAgreementMentions } from './erasure';
import { createPageImageSender } from './pageImages';
import { registerSigningRoutes } from './pages/signingRoutes';
import { registerVerificationRoute } from './pages/verificationRoute';
import { previewAgreement, previewPdf, registerPreviewRoute } from './previews';
import {
  countAgreements,
  downloadAgreement,
  getAgreement,
  listAgreementEvents,
  listAgreements,
} from './readAgreements';
import { expireAgreementsJob, remindSignersJob } from './scheduledJobs';
import { sendAgreement } from './sendAgreement';
import {
  lockTurnAsMember,
  lockTurnByLink,
  recordDecline,
  recordSignature,
  recordView,
} from './signing';
import {
  createAgreementTemplate,
  deleteAgreementTemplate,
  getAgreementTemplate,
  listAgreementTemplates,
  sendAgreementTemplate,
} from './templates';
import {
  correctSigner,
  remindSigner,
  voidAgreement,
  voidOpenAgreements,
} from './tracking';

const signingHandlers = [
  defineHandler(operations.markViewedByLink, async (context, { token }) => {
    await recordView(await lockTurnByLink(context, token));
    return { status: 'viewed' };
  }),
  defineHandler(
    operations.signByLink,
    async (context, { token, ...submission }) => {
      await recordSignature(await lockTurnByLink(context, token), submission);
      return { status: 'signed' };
    },
  ),
  defineHandler(
    operations.declineByLink,
    async (context, { token, reason }) => {
      await recordDecline(await lockTurnByLink(context, token), reason);
      return { status: 'declined' };
    },
  ),
  defineHandler(
    operations.signAgreement,
    async (context, { id, ...submission }) => {
      await recordSignature(await lockTurnAsMember(context, id), {
        timeZone: context.actor.timeZone,
        ...submission,
      });
      return getAgreement(context, { id });
    },
  ),
  defineHandler(
    operations.declineAgreement,
    async (context, { id, reason }) => {
      await recordDecline(await lockTurnAsMember(context, id), reason);
      return getAgreement(context, { id });
    },
  ),
];

export const agreementsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listAgreements, listAgreements),
    defineHandler(operations.countAgreements, countAgreements),
    defineHandler(operations.getAgreement, getAgreement),
    defineHandler(operations.createAgreement, createAgreement),
    defineHandler(operations.updateAgreement, updateAgreement),
    defineHandler(operations.deleteAgreement, deleteAgreement),
    defineHandler(operations.sendAgreement, sendAgreement),
    defineHandler(operations.remindSigner, remindSigner),
    defineHandler(operations.correctSigner, correctSigner),
    defineHandler(operations.voidAgreement, voidAgreement),
    defineHandler(operations.listAgreementEvents, listAgreementEvents),
    defineHandler(operations.downloadAgreement, downloadAgreement),
    defineHandler(operations.previewAgreement, previewAgreement),
    defineHandler(operations.previewPdf, previewPdf),
    defineHandler(operations.listAgreementTemplates, listAgreementTemplates),
    defineHandler(operations.getAgreementTemplate, getAgreementTemplate),
    defineHandler(operations.createAgreementTemplate, createAgreementTemplate),
    defineHandler(operations.deleteAgreementTemplate, deleteAgreementTemplate),
    defineHandler(operations.sendAgreementTemplate, sendAgreementTemplate),
    ...signingHandlers,
  ],
  jobs: [completeAgreementJob, expireAgreementsJob, remindSignersJob],
  registerPages(router, context) {
    const sendPageImage = createPageImageSender();
    registerSigningRoutes(router, context, sendPageImage);
    registerPreviewRoute(router, context, sendPageImage);
    registerCopyRoute(router, context);
    registerVerificationRoute(router, context);
  },
  contactIdQueries: { signed: buildSignedContactQuery },
  listTimeline: listAgreementTimeline,
  moveContactRecords: moveSignerLinks,
  reassignMemberRecords: reassignAgreements,
  eraseMentions: eraseAgreementMentions,
  closeWorkspace: voidOpenAgreements,
};
