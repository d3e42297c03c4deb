import { getUserName, updateProfile } from '@worksprig/core/accounts';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser } from '../../hooks/accounts/useSession';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import {
  Avatar,
  Card,
  FormSheet,
  IconButton,
  showToast,
  Text,
  TextField,
} from '../ui';

function ProfileSheet({ onClose }: { onClose(): void }) {
  const user = useUser();
  const call = useApiCall();
  const form = useForm({
    schema: updateProfile.input,
    initialValues: { name: user.name },
    async onSubmit(values) {
      await call(updateProfile, values);
      onClose();
      showToast('Profile saved');
    },
  });
  return (
    <FormSheet
      title="Edit profile"
      form={form}
      operation={updateProfile}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Your name"
        kind="name"
        autoComplete="name"
        onSubmitEditing={form.submitForm}
      />
      <Text variant="small" tone="muted">
        {`You sign in as ${user.email}. Your own time zone follows this device.`}
      </Text>
    </FormSheet>
  );
}

export function ProfileCard() {
  const user = useUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={getUserName(user)} isLarge />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {getUserName(user)}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {user.email}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
