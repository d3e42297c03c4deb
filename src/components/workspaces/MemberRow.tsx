import { getUserName } from '@worksprig/core/accounts';
import { ROLE_LABELS, type Member } from '@worksprig/core/workspaces';
import { useState } from 'react';
import { View } from 'react-native';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { Avatar, Badge, Icon, Text, Touchable } from '../ui';
import { MemberSheet } from './MemberSheet';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2';

export function MemberRow({ member }: { member: Member }) {
  const isSelf = useUser().id === member.id;
  const isManageable = useWorkspace().role === 'owner' && !isSelf;
  const [isOpen, setIsOpen] = useState(false);
  const name = getUserName(member);

  const summary = (
    <>
      <Avatar name={name} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={2} className="shrink">
            {isSelf ? `${name} (you)` : name}
          </Text>
          {member.role === 'owner' ? (
            <Badge label={ROLE_LABELS.owner} status="success" />
          ) : (
            member.canApproveAgent && (
              <Badge label="Can approve" status="info" />
            )
          )}
        </View>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
    </>
  );
  if (!isManageable) {
    return <View className={ROW_CLASS_NAME}>{summary}</View>;
  }
  return (
    <>
      <Touchable className={ROW_CLASS_NAME} onPress={() => setIsOpen(true)}>
        {summary}
        <Icon name="chevron-right" tone="muted" />
      </Touchable>
      {isOpen && (
        <MemberSheet member={member} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
