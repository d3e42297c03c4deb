import type { ImageWidth } from '@worksprig/core/files';
import { Image, View } from 'react-native';
import { useFileLink } from '../../hooks/files/useFileLink';

interface FileImageProps {
  fileId: string;
  label: string;
  /** The pixel width to download. */
  width?: ImageWidth;
  resizeMode?: 'cover' | 'contain';
  /** Must give the image a size. */
  className: string;
}

export function FileImage({
  fileId,
  label,
  width = 640,
  resizeMode = 'cover',
  className,
}: FileImageProps) {
  const link = useFileLink(fileId, width).data;
  return (
    <View className={`overflow-hidden rounded-lg bg-raised ${className}`}>
      {link && (
        <Image
          accessibilityLabel={label}
          source={{ uri: link.url }}
          resizeMode={resizeMode}
          className="h-full w-full"
        />
      )}
    </View>
  );
}
