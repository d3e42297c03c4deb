import { useNavigation } from '@react-navigation/native';
import {
  formatHours,
  isUnfilled,
  sumFilledMinutes,
  type Shift,
} from '@worksprig/core/rota';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatShortDate } from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import { DayHeading } from '../calendar/DayHeading';
import { Badge, Icon, RowGroup, Text, Touchable } from '../ui';
import { ShiftChip } from './ShiftChip';

interface RotaRowProps {
  name: string;
  dates: string[];
  shifts: Shift[];
  onAdd?(date: string): void;
}

function listShiftsOn(shifts: Shift[], date: string): Shift[] {
  return shifts.filter(shift => formatIsoDate(shift.start) === date);
}

/** On a phone the name sits above the days, which leaves the width to the seven cells. */
function RotaRow({ name, dates, shifts, onAdd }: RotaRowProps) {
  const isWide = useIsWide();
  const totalMin = shifts.reduce(
    (total, shift) => total + shift.durationMin,
    0,
  );
  return (
    <View className={`py-2 ${isWide ? 'flex-row' : 'gap-1.5'}`}>
      <View
        className={
          isWide
            ? 'w-36 items-start justify-center pr-2'
            : 'flex-row items-center gap-2'
        }
      >
        <Text
          variant="label"
          numberOfLines={1}
          className={isWide ? 'max-w-full' : 'flex-1'}
        >
          {name}
        </Text>
        <View className="flex-row items-center gap-2">
          {shifts.some(shift => shift.hasClash) && (
            <Badge label="Clash" status="danger" />
          )}
          <Text variant="small" tone="muted">
            {formatHours(totalMin)}
          </Text>
        </View>
      </View>
      <View className={`flex-row ${isWide ? 'flex-1 gap-1' : 'gap-0.5'}`}>
        {dates.map(date => {
          const dayShifts = listShiftsOn(shifts, date);
          return (
            <View key={date} className="flex-1 gap-0.5">
              {dayShifts.map(shift => (
                <ShiftChip key={shift.id} shift={shift} />
              ))}
              {onAdd && dayShifts.length === 0 && (
                <Touchable
                  aria-label={`Add a shift for ${name} on ${formatShortDate(date)}`}
                  className="min-h-11 grow items-center justify-center rounded-lg bg-surface"
                  onPress={() => onAdd(date)}
                >
                  <Icon name="plus" size={16} tone="neutral" />
                </Touchable>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface RotaGridProps {
  dates: string[];
  /** The shifts that start on `dates`. */
  shifts: Shift[];
  rotaName: string | undefined;
}

export function RotaHeader({
  dates,
  shifts,
}: Pick<RotaGridProps, 'dates' | 'shifts'>) {
  const isWide = useIsWide();
  return (
    <View
      className={`flex-row border-b border-line bg-page pb-1 ${isWide ? 'pl-36' : ''}`}
    >
      {dates.map(date => (
        <View key={date} className="flex-1 items-center">
          <DayHeading date={date} />
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
          >
            {formatHours(sumFilledMinutes(listShiftsOn(shifts, date)))}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function RotaGrid({ dates, shifts, rotaName }: RotaGridProps) {
  const navigation = useNavigation();
  const { options: members, getMemberName } = useMembers();
  const unfilledShifts = shifts.filter(isUnfilled);
  const filledShifts = shifts.filter(shift => !isUnfilled(shift));
  const formerMemberShifts =
    members.length > 0
      ? filledShifts.filter(shift => !getMemberName(shift.memberId))
      : [];

  return (
    <RowGroup>
      {unfilledShifts.length > 0 && (
        <RotaRow name="Unfilled" dates={dates} shifts={unfilledShifts} />
      )}
      {members.map(({ value: memberId, label }) => (
        <RotaRow
          key={memberId}
          name={label}
          dates={dates}
          shifts={filledShifts.filter(shift => shift.memberId === memberId)}
          onAdd={date =>
            navigation.navigate('NewShift', {
              date,
              memberId,
              ...(rotaName && { rotaName }),
            })
          }
        />
      ))}
      {formerMemberShifts.length > 0 && (
        <RotaRow
          name="Former members"
          dates={dates}
          shifts={formerMemberShifts}
        />
      )}
    </RowGroup>
  );
}
