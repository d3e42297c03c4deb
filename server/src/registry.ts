import { analyticsFlow } from './flows/analytics';
import { contactsFlow } from './flows/contacts';
import { createWorkspaceHandler } from './flows/createWorkspace';
import { deletionFlow } from './flows/deletion';
import { exportFlow } from './flows/export';
import { healthHandler } from './flows/health';
import { homeFlow } from './flows/home';
import { searchFlow } from './flows/search';
import { signInHandler } from './flows/signIn';
import { teamFlow } from './flows/team';
import { timelineHandler } from './flows/timeline';
import { unsubscribeFlow } from './flows/unsubscribe';
import { uploadFileHandler } from './flows/uploadFile';
import { accountsModule } from './modules/accounts';
import { agentModule } from './modules/agent';
import { agreementsModule } from './modules/agreements';
import { bookingModule } from './modules/booking';
import { calendarModule } from './modules/calendar';
import { campaignsModule } from './modules/campaigns';
import { contactImportsModule } from './modules/contactImports';
import { contactsModule } from './modules/contacts';
import { creditsModule } from './modules/credits';
import { designsModule } from './modules/designs';
import { filesModule } from './modules/files';
import { focusModule } from './modules/focus';
import { mailingListsModule } from './modules/mailingLists';
import { notificationsModule } from './modules/notifications';
import { pressKitsModule } from './modules/pressKits';
import { referralsModule } from './modules/referrals';
import { rotaModule } from './modules/rota';
import { sitesModule } from './modules/sites';
import { workspacesModule } from './modules/workspaces';
import type { Bindings } from './platform/context';
import { sendEmailJob } from './platform/mail/outbox';
import type { ServerModule } from './platform/module';
import { sweepPlatformJob } from './platform/sweepJob';

export const MODULES: readonly ServerModule[] = [
  accountsModule,
  workspacesModule,
  filesModule,
  notificationsModule,
  creditsModule,
  referralsModule,
  contactsModule,
  contactImportsModule,
  mailingListsModule,
  calendarModule,
  rotaModule,
  bookingModule,
  designsModule,
  campaignsModule,
  agreementsModule,
  sitesModule,
  pressKitsModule,
  focusModule,
  agentModule,
  homeFlow,
  analyticsFlow,
  searchFlow,
  contactsFlow,
  teamFlow,
  exportFlow,
  deletionFlow,
  unsubscribeFlow,
  {
    handlers: [
      healthHandler,
      signInHandler,
      createWorkspaceHandler,
      uploadFileHandler,
      timelineHandler,
    ],
    jobs: [sendEmailJob, sweepPlatformJob],
  },
];

export const JOBS = MODULES.flatMap(serverModule => serverModule.jobs ?? []);

export const BINDINGS: Bindings = {
  modules: MODULES,
  handlers: MODULES.flatMap(serverModule => serverModule.handlers ?? []),
};
