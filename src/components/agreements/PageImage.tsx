import type { Size } from '@worksprig/core/agreements';
import { useCallback, useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Button, Spinner } from '../ui';

interface PageImageProps {
  url: string;
  pageNumber: number;
  size: Size;
  /** Drawn over the page, with absolute positions. */
  children?: ReactNode;
}

export function PageImage({ url, pageNumber, size, children }: PageImageProps) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  // On the web, a new callback identity makes the image load again.
  const markLoaded = useCallback(() => setStatus('loaded'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);
  return (
    <View className="bg-white" style={size}>
      <View className="max-h-80 flex-1 items-center justify-center">
        {status === 'loading' && <Spinner />}
        {status === 'failed' && (
          <Button
            label="Reload page"
            icon="refresh"
            variant="secondary"
            onPress={() => setStatus('loading')}
          />
        )}
      </View>
      {status !== 'failed' && (
        <Image
          accessibilityLabel={`Page ${pageNumber}`}
          source={{ uri: url }}
          resizeMode="stretch"
          onLoad={markLoaded}
          onError={markFailed}
          className="absolute left-0 top-0"
          style={size}
        />
      )}
      {children}
    </View>
  );
}
