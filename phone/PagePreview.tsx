import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { showErrorToast } from '../src/components/ui';
import type { PagePreviewProps } from '../src/services/components';

function getHttpOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/.exec(url.toLowerCase())?.[0];
}

export function PagePreview({ title, source }: PagePreviewProps) {
  const previewOrigin = 'uri' in source ? getHttpOrigin(source.uri) : undefined;

  // The preview has no Back button, so a link to another origin opens in the browser.
  function handleLoadRequest({ url }: { url: string }): boolean {
    const origin = getHttpOrigin(url);
    if (origin === undefined || origin === previewOrigin) {
      return true;
    }
    Linking.openURL(url).catch(() =>
      showErrorToast('This link couldn’t be opened.'),
    );
    return false;
  }

  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleLoadRequest}
      nestedScrollEnabled
      startInLoadingState
    />
  );
}
