import { View } from 'react-native';
import { Card, ProgressBar } from '../../ui';

/** Covers the editor, so that the image arrives on the slide for which it was picked. */
export function UploadOverlay({ progress }: { progress: number }) {
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/30">
      <Card title="Adding your image…" className="w-64">
        <ProgressBar label="Upload progress" fraction={progress} />
      </Card>
    </View>
  );
}
