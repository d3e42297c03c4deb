import { useNavigation } from '@react-navigation/native';
import { clearCoachMessages } from '@worksprig/core/focus';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { ActionMenu, useConfirm } from '../ui';

export function CoachMenu() {
  const call = useApiCall();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Clear the conversation?',
      message:
        'Your questions and the coach’s answers are deleted on every device.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(clearCoachMessages, {});
    }
  });

  return (
    <ActionMenu
      title="Coach"
      actions={[
        {
          label: 'See credits',
          icon: 'circle-multiple-outline',
          onPress: () => navigation.navigate('Credits'),
        },
        {
          label: 'Clear conversation',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
}
