import { joinDetails } from '@worksprig/core/common';
import {
  acceptShift,
  declineShift,
  formatHours,
  isUnfilled,
  updateShift,
  type Shift,
} from '@worksprig/core/rota';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/accounts/useSession';
import { useShiftActions } from '../../hooks/rota/useShiftActions';
import { useMembers } from '../../hooks/workspaces/useMembers';
import { formatDatedRange } from '../../utils/calendarDates';
import { Badge, Card, Notice, OnlineButton, Text } from '../ui';
import { ReassignSheet } from './ReassignSheet';
import { SHIFT_BADGES } from './shiftBadges';

function ShiftButtons({ shift }: { shift: Shift }) {
  const { accept, decline, reassign } = useShiftActions(shift);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOwnShift = shift.memberId === useUser().id;

  if (dayjs().isAfter(shift.end) || !(isOwnShift || isUnfilled(shift))) {
    return null;
  }
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {isUnfilled(shift) ? (
        <OnlineButton
          operation={updateShift}
          label="Reassign"
          icon="swap-horizontal"
          variant={isOwnShift ? 'secondary' : 'primary'}
          className="grow"
          isLoading={reassign.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <OnlineButton
          operation={declineShift}
          label="Decline"
          variant="danger"
          className="grow"
          isLoading={decline.isPending}
          onPress={decline.run}
        />
      )}
      {isOwnShift && shift.status !== 'accepted' && (
        <OnlineButton
          operation={acceptShift}
          label="Accept"
          className="grow"
          isLoading={accept.isPending}
          onPress={accept.run}
        />
      )}
      {isSheetOpen && (
        <ReassignSheet
          shift={shift}
          onSelect={reassign.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

/** A shift with what the user can do about it: accept, decline or reassign. */
export function ShiftCard({ shift }: { shift: Shift }) {
  const badge = SHIFT_BADGES[shift.status];
  const memberName = useMembers().getMemberName(shift.memberId);
  return (
    <Card
      title={shift.rotaName}
      accent={badge.status}
      action={<Badge {...badge} />}
    >
      <View>
        <Text variant="label">{formatDatedRange(shift)}</Text>
        <Text variant="small" tone="muted">
          {joinDetails(
            formatHours(shift.durationMin),
            memberName && isUnfilled(shift)
              ? `Declined by ${memberName}`
              : memberName,
          )}
        </Text>
      </View>
      {shift.hasClash && (
        <Notice
          status="warning"
          message="This clashes with another shift of the same member."
        />
      )}
      <ShiftButtons shift={shift} />
    </Card>
  );
}
