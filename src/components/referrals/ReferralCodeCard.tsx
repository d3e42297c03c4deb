import { REFERRAL_REWARD_CREDITS } from '@worksprig/core/referrals';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useCopyText } from '../../hooks/settings/useCopyText';
import { useAction } from '../../hooks/useAction';
import { Button, Card, IconButton, showToast, Text } from '../ui';

export function ReferralCodeCard({ code, url }: { code: string; url: string }) {
  const { sharing } = useServices();
  const copyText = useCopyText();
  const shareLink = useAction(async () => {
    if (
      (await sharing.shareLink({ title: 'Join me on Worksprig', url })) ===
      'copied'
    ) {
      showToast('Link copied');
    }
  });
  return (
    <Card overline="Your code">
      <View className="flex-row items-center gap-2 rounded-lg bg-action-tint py-1.5 pl-4 pr-1.5">
        <Text
          selectable
          variant="display"
          tone="action"
          className="flex-1 tracking-[2px]"
        >
          {code}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy code"
          variant="plain"
          onPress={() => copyText(code, 'Code copied')}
        />
      </View>
      <Text variant="small" tone="muted">
        {`You get ${REFERRAL_REWARD_CREDITS} credits when someone signs up with your code and makes their first purchase. Your link fills it in for them.`}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label="Copy link"
          icon="link-variant"
          variant="secondary"
          className="grow"
          onPress={() => copyText(url, 'Link copied')}
        />
        <Button
          label="Share"
          icon="share-variant-outline"
          className="grow"
          onPress={shareLink.run}
        />
      </View>
    </Card>
  );
}
