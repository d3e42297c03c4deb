import { useNavigation } from '@react-navigation/native';
import { useIsWide } from '../../hooks/useIsWide';
import { ActionMenu, IconButton, Pill, type MenuAction } from '../ui';

export function CalendarLinks() {
  const navigation = useNavigation();
  const bookingLink: MenuAction = {
    label: 'Booking pages',
    icon: 'calendar-check-outline',
    onPress: () => navigation.navigate('BookingPages'),
  };
  const feedLink: MenuAction = {
    label: 'Calendar feed',
    icon: 'calendar-sync-outline',
    onPress: () => navigation.navigate('CalendarFeed'),
  };
  return useIsWide() ? (
    <>
      <Pill {...bookingLink} />
      <Pill {...feedLink} />
    </>
  ) : (
    <>
      <IconButton {...bookingLink} />
      <ActionMenu title="Calendar" actions={[bookingLink, feedLink]} />
    </>
  );
}
