import { Linking, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { Text } from './Text';
import { showToast } from './ToastHost';

interface LinkCardProps {
  label: string;
  url: string;
  /** The title given to the share sheet. */
  shareTitle: string;
}

/** A public link with Copy, Share and Open. */
export function LinkCard({ label, url, shareTitle }: LinkCardProps) {
  const { sharing } = useServices();
  const copyLink = useAction(async () => {
    await sharing.copyText(url);
    showToast('Link copied');
  });
  const shareLink = useAction(async () => {
    if ((await sharing.shareLink({ title: shareTitle, url })) === 'copied') {
      showToast('Link copied');
    }
  });
  return (
    <Card
      overline={label}
      action={
        <IconButton
          icon="open-in-new"
          label="Open link"
          variant="plain"
          onPress={() => Linking.openURL(url)}
        />
      }
    >
      <Text selectable variant="medium" tone="action">
        {url}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Pill
          label="Copy"
          accessibilityLabel="Copy link"
          icon="content-copy"
          onPress={copyLink.run}
        />
        <Pill
          label="Share"
          accessibilityLabel="Share link"
          icon="share-variant-outline"
          onPress={shareLink.run}
        />
      </View>
    </Card>
  );
}
