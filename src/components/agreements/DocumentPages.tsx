import type { AgreementField, DocumentPage } from '@worksprig/core/agreements';
import {
  FlatList,
  ScrollView,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Text, Touchable } from '../ui';
import { FieldOutline } from './FieldOutline';
import { getBoxLayout, getSignerColor, scaleToWidth } from './fieldStyles';
import { PageImage } from './PageImage';
import { usePageZoom } from './usePageZoom';

// Each page is a large bitmap, so few are kept mounted.
const MOUNTED_SCREEN_COUNT = 3;

interface DocumentPagesProps {
  pages: DocumentPage[];
  /** Outlined on their pages. */
  fields: AgreementField[];
  onPressField(): void;
}

export function DocumentPages({
  pages,
  fields,
  onPressField,
}: DocumentPagesProps) {
  const { pageWidth, onLayout, zoomButton } = usePageZoom();

  function renderPage({ item: page, index }: ListRenderItemInfo<DocumentPage>) {
    const size = scaleToWidth(page, pageWidth);
    const pageFields = fields.filter(field => field.page === index + 1);
    return (
      <View className="items-center gap-2 p-3">
        <PageImage url={page.url} pageNumber={index + 1} size={size}>
          {pageFields.map(field => (
            <Touchable
              key={field.id}
              className="absolute"
              style={getBoxLayout(field, size)}
              onPress={onPressField}
            >
              <FieldOutline
                field={field}
                color={getSignerColor(0)}
                size={getBoxLayout(field, size)}
              />
            </Touchable>
          ))}
        </PageImage>
        <Text
          variant="caption"
          tone="secondary"
        >{`Page ${index + 1} of ${pages.length}`}</Text>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-raised" onLayout={onLayout}>
      <ScrollView horizontal contentContainerClassName="grow">
        <FlatList
          tabIndex={0}
          data={pages}
          renderItem={renderPage}
          initialNumToRender={MOUNTED_SCREEN_COUNT}
          windowSize={MOUNTED_SCREEN_COUNT}
        />
      </ScrollView>
      <View className="absolute bottom-4 right-4">{zoomButton}</View>
    </View>
  );
}
