import type { DocumentPreview } from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Row } from '../ui';

interface DocumentSummaryProps {
  preview: DocumentPreview | undefined;
  action?: ReactNode;
  onPress?(): void;
}

/** A row with the first page, the file name and the page count. */
export function DocumentSummary({
  preview,
  action,
  onPress,
}: DocumentSummaryProps) {
  const firstPage = preview?.pages[0];
  return (
    <Row
      title={preview?.fileName ?? 'PDF'}
      subtitle={preview && formatCount(preview.pages.length, 'page')}
      leading={
        <View
          aria-hidden
          className="h-16 w-12 overflow-hidden rounded border border-line bg-white"
        >
          {firstPage && (
            <Image
              source={{ uri: firstPage.url }}
              resizeMode="contain"
              className="h-full w-full"
            />
          )}
        </View>
      }
      action={action}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
