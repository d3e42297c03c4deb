import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadAgreementsScreen = async () =>
  (await import('./AgreementsScreen')).AgreementsScreen;

export const agreementsScreens: ScreensByDestination = {
  Agreements: [
    defineScreen('Agreements', 'agreements', loadAgreementsScreen),
    defineScreen(
      'AgreementDetail',
      RECORD_PATHS.agreement,
      loadAgreementsScreen,
    ),
    defineScreen(
      'NewAgreement',
      'agreements/new',
      async () => (await import('./NewAgreementScreen')).NewAgreementScreen,
    ),
    defineScreen(
      'EditAgreement',
      'agreements/:id/edit',
      async () => (await import('./EditAgreementScreen')).EditAgreementScreen,
    ),
    defineScreen(
      'AgreementDocument',
      'agreements/:id/document',
      async () =>
        (await import('./AgreementDocumentScreen')).AgreementDocumentScreen,
    ),
    defineScreen(
      'AgreementTemplates',
      'agreement-templates',
      async () =>
        (await import('./AgreementTemplatesScreen')).AgreementTemplatesScreen,
    ),
  ],
};
