import { WebView } from 'react-native-webview';
import type { PagePreviewProps } from '../src/services/components';

export function PagePreview({ title, source }: PagePreviewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      javaScriptEnabled={false}
      nestedScrollEnabled
      startInLoadingState
    />
  );
}
