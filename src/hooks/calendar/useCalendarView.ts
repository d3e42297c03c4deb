import { CommonActions, useNavigation } from '@react-navigation/native';
import { dateSchema } from '@worksprig/core/common';
import type { TabParams } from '../../navigation/routeParams';
import { formatIsoDate } from '../../utils/dates';
import { useIsWide } from '../useIsWide';

const VIEW_NAMES = ['day', 'week', 'rota'] as const;

export interface CalendarView {
  view: (typeof VIEW_NAMES)[number];
  date: string;
}

/** The view lives in the route, so a link or a reload returns to it. */
export function useCalendarView(params: TabParams['Calendar']) {
  const navigation = useNavigation();
  const defaultView = useIsWide() ? 'week' : 'day';
  return {
    view: VIEW_NAMES.find(name => name === params?.view) ?? defaultView,
    date: dateSchema.safeParse(params?.date).data ?? formatIsoDate(),
    changeView: (changes: Partial<CalendarView>) =>
      navigation.dispatch(CommonActions.setParams(changes)),
  };
}
