import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AgentParams } from '../screens/agent/params';
import type { AgreementsParams } from '../screens/agreements/params';
import type { AnalyticsParams } from '../screens/analytics/params';
import type { BookingParams } from '../screens/booking/params';
import type { CalendarParams } from '../screens/calendar/params';
import type { CampaignsParams } from '../screens/campaigns/params';
import type { ContactImportsParams } from '../screens/contactImports/params';
import type { ContactsParams } from '../screens/contacts/params';
import type { DesignsParams } from '../screens/designs/params';
import type { FocusParams } from '../screens/focus/params';
import type { MailingListsParams } from '../screens/mailingLists/params';
import type { PressKitsParams } from '../screens/pressKits/params';
import type { SearchParams } from '../screens/search/params';
import type { SettingsParams } from '../screens/settings/params';
import type { SitesParams } from '../screens/sites/params';

// Parameters are strings, because they are also the URL.
export type TabParams = {
  Home: undefined;
  Contacts: { id?: string } | undefined;
  Agent: { prompt?: string } | undefined;
  Calendar: { view?: 'day' | 'week' | 'rota'; date?: string } | undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & SettingsParams &
  ContactsParams &
  ContactImportsParams &
  CampaignsParams &
  MailingListsParams &
  CalendarParams &
  BookingParams &
  DesignsParams &
  SitesParams &
  PressKitsParams &
  AgreementsParams &
  FocusParams &
  AgentParams &
  SearchParams &
  AnalyticsParams;

type RouteParams = StackParams & TabParams;

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  navigation: NativeStackNavigationProp<StackParams>;
  route: { name: Name; params: RouteParams[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
