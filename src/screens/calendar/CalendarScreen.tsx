import dayjs from 'dayjs';
import { useState } from 'react';
import { CalendarLinks } from '../../components/calendar/CalendarLinks';
import { CalendarToolbar } from '../../components/calendar/CalendarToolbar';
import { ScheduleView } from '../../components/calendar/ScheduleView';
import { RotaFilter } from '../../components/rota/RotaFilter';
import { RotaView } from '../../components/rota/RotaView';
import { IconButton, Page, Pill } from '../../components/ui';
import { useCalendarView } from '../../hooks/calendar/useCalendarView';
import type { Audience } from '../../hooks/calendar/useSchedule';
import type { ScreenProps } from '../../navigation/routeParams';
import { getLocalInstant } from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';

export function CalendarScreen({ navigation, route }: ScreenProps<'Calendar'>) {
  const { view, date, changeView } = useCalendarView(route.params);
  const [audience, setAudience] = useState<Audience>('everyone');
  const [rotaName, setRotaName] = useState<string>();
  const isRota = view === 'rota';

  function openNewRecord() {
    if (isRota) {
      navigation.navigate('NewShift', { date, ...(rotaName && { rotaName }) });
    } else {
      navigation.navigate(
        'NewEvent',
        date === formatIsoDate()
          ? undefined
          : { start: getLocalInstant(date, '09:00') },
      );
    }
  }

  return (
    <Page
      title="Calendar"
      subtitle={dayjs(date).format('MMMM YYYY')}
      layout="fill"
      actions={
        <>
          <CalendarLinks />
          <IconButton
            icon="plus"
            variant="primary"
            label={isRota ? 'Add shift' : 'Add event'}
            onPress={openNewRecord}
          />
        </>
      }
    >
      <CalendarToolbar
        view={view}
        date={date}
        onChange={changeView}
        filter={
          isRota ? (
            <RotaFilter value={rotaName} onChange={setRotaName} />
          ) : (
            <Pill
              label="Only mine"
              icon="account-outline"
              isSelected={audience === 'mine'}
              onPress={() =>
                setAudience(audience === 'mine' ? 'everyone' : 'mine')
              }
            />
          )
        }
      />
      {isRota ? (
        <RotaView date={date} rotaName={rotaName} />
      ) : (
        <ScheduleView
          date={date}
          isWeek={view === 'week'}
          audience={audience}
          onOpenDay={day => changeView({ view: 'day', date: day })}
        />
      )}
    </Page>
  );
}
