import {
  updateNotificationPreference,
  type NotificationPreference,
} from '@worksprig/core/notifications';
import { View } from 'react-native';
import { useSavedSwitch } from '../../hooks/settings/useSavedSwitch';
import { Card, Checkbox, Row, RowGroup, Text } from '../ui';
import { KIND_DETAILS } from './notificationKinds';

const CHANNELS = [
  { field: 'isEmailEnabled', label: 'Email' },
  { field: 'isDeviceEnabled', label: 'Device' },
] as const;

function ChannelCheckbox({
  preference,
  channel,
}: {
  preference: NotificationPreference;
  channel: (typeof CHANNELS)[number];
}) {
  const { kind } = preference;
  const { isOn, ...controlProps } = useSavedSwitch(
    preference[channel.field],
    (call, value) =>
      call(updateNotificationPreference, { kind, [channel.field]: value }),
  );
  return (
    <View className="w-14 items-center">
      <Checkbox
        label={`${KIND_DETAILS[kind].label}: ${channel.label}`}
        isLabelHidden
        isChecked={isOn}
        {...controlProps}
      />
    </View>
  );
}

export function PreferenceTable({
  preferences,
}: {
  preferences: NotificationPreference[];
}) {
  return (
    <Card className="pb-1 pr-2">
      <View className="flex-row items-center">
        <Text variant="overline" tone="secondary" className="flex-1">
          Tell me about
        </Text>
        {CHANNELS.map(({ label }) => (
          <Text
            key={label}
            variant="badge"
            tone="secondary"
            maxFontSizeMultiplier={1.3}
            className="w-14 text-center"
          >
            {label}
          </Text>
        ))}
      </View>
      <RowGroup>
        {preferences.map(preference => (
          <Row
            key={preference.kind}
            icon={KIND_DETAILS[preference.kind].icon}
            title={KIND_DETAILS[preference.kind].label}
            action={
              <View className="flex-row">
                {CHANNELS.map(channel => (
                  <ChannelCheckbox
                    key={channel.field}
                    preference={preference}
                    channel={channel}
                  />
                ))}
              </View>
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
}
