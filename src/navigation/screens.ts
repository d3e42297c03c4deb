import { agentScreens } from '../screens/agent/routes';
import { agreementsScreens } from '../screens/agreements/routes';
import { analyticsScreens } from '../screens/analytics/routes';
import { bookingScreens } from '../screens/booking/routes';
import { calendarScreens } from '../screens/calendar/routes';
import { campaignsScreens } from '../screens/campaigns/routes';
import { contactImportsScreens } from '../screens/contactImports/routes';
import { contactsScreens } from '../screens/contacts/routes';
import { designsScreens } from '../screens/designs/routes';
import { focusScreens } from '../screens/focus/routes';
import { homeScreens } from '../screens/home/routes';
import { mailingListsScreens } from '../screens/mailingLists/routes';
import { pressKitsScreens } from '../screens/pressKits/routes';
import { searchScreens } from '../screens/search/routes';
import { settingsScreens } from '../screens/settings/routes';
import { sitesScreens } from '../screens/sites/routes';
import {
  DESTINATION_NAMES,
  isTabName,
  type DestinationName,
} from './destinations';

const AREAS = [
  homeScreens,
  searchScreens,
  contactsScreens,
  settingsScreens,
  contactImportsScreens,
  campaignsScreens,
  mailingListsScreens,
  calendarScreens,
  bookingScreens,
  designsScreens,
  sitesScreens,
  pressKitsScreens,
  agreementsScreens,
  focusScreens,
  agentScreens,
  analyticsScreens,
];

const SCREENS = AREAS.flatMap(area => Object.values(area).flat());

export const TAB_SCREENS = SCREENS.filter(screen => isTabName(screen.name));
export const STACK_SCREENS = SCREENS.filter(screen => !isTabName(screen.name));

export function findDestination(
  routeName: string | undefined,
): DestinationName | undefined {
  return DESTINATION_NAMES.find(destination =>
    AREAS.some(area =>
      area[destination]?.some(screen => screen.name === routeName),
    ),
  );
}
