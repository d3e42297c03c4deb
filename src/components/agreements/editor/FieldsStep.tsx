import {
  placeNewBox,
  type AgreementField,
  type DocumentPage,
  type FieldKind,
} from '@worksprig/core/agreements';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { generateId } from '../../../api/generateId';
import { useDraftFields } from '../../../hooks/agreements/useDraftFields';
import { useDraftSigners } from '../../../hooks/agreements/useDraftSigners';
import { IconButton, Text } from '../../ui';
import { getSignerColor, scaleToWidth } from '../fieldStyles';
import { PageImage } from '../PageImage';
import { PAGE_MARGIN, usePageZoom } from '../usePageZoom';
import { DraggableField } from './DraggableField';
import { FieldOptionsSheet } from './FieldOptionsSheet';
import { FieldPalette } from './FieldPalette';
import { PageSwitcher } from './PageSwitcher';
import { SignerChooser } from './SignerChooser';

/** The middle of the visible part of a page, along one axis, as a fraction of the page. */
function getVisibleCenter(
  scrollOffset: number,
  viewportLength: number,
  pageLength: number,
): number {
  return pageLength < viewportLength
    ? 0.5
    : (scrollOffset + viewportLength / 2 - PAGE_MARGIN) / pageLength;
}

export function FieldsStep({ pages }: { pages: DocumentPage[] }) {
  const { signers } = useDraftSigners();
  const { fields, addFields, updateField, removeField } = useDraftFields();
  const { viewport, pageWidth, onLayout, zoomButton } = usePageZoom();
  const scrollOffset = useRef({ x: 0, y: 0 });
  const [pageNumber, setPageNumber] = useState(1);
  const [signerId, setSignerId] = useState(signers[0]?.id);
  const [selectedFieldId, setSelectedFieldId] = useState<string>();
  const [isEditingOptions, setIsEditingOptions] = useState(false);

  const page = pages[pageNumber - 1];
  if (!page || !signerId) {
    throw new Error(
      `FieldsStep needs a signer and a page at pageNumber ${pageNumber}`,
    );
  }
  const displayedSize = scaleToWidth(page, pageWidth);
  const pageFields = fields.filter(field => field.page === pageNumber);
  const selectedField = pageFields.find(field => field.id === selectedFieldId);

  const addField = (kind: FieldKind) => {
    const id = generateId();
    const center = {
      x: getVisibleCenter(
        scrollOffset.current.x,
        viewport.width,
        displayedSize.width,
      ),
      y: getVisibleCenter(
        scrollOffset.current.y,
        viewport.height,
        displayedSize.height,
      ),
    };
    const box = placeNewBox(kind, page, center, pageFields);
    addFields([
      {
        ...box,
        id,
        kind,
        signerId,
        page: pageNumber,
        label: '',
        isRequired: kind === 'text',
      },
    ]);
    setSelectedFieldId(id);
  };

  const renderField = (field: AgreementField) => {
    const signerIndex = signers.findIndex(
      signer => signer.id === field.signerId,
    );
    return (
      <DraggableField
        key={field.id}
        field={field}
        signerName={signers[signerIndex]?.name}
        color={getSignerColor(signerIndex)}
        page={page}
        displayedSize={displayedSize}
        isSelected={field === selectedField}
        onSelect={() => setSelectedFieldId(field.id)}
        onChange={box => updateField(field.id, box)}
      />
    );
  };

  return (
    <GestureHandlerRootView>
      <View className="w-full max-w-2xl gap-1.5 self-center px-4 py-2">
        <Text variant="caption" tone="muted">
          Choose a signer, add a field, then drag it into place.
        </Text>
        <SignerChooser
          signers={signers}
          selectedId={signerId}
          onSelect={setSignerId}
        />
      </View>
      <View className="flex-1 bg-raised" onLayout={onLayout}>
        <ScrollView
          tabIndex={0}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => {
            scrollOffset.current.y = nativeEvent.contentOffset.y;
          }}
        >
          <ScrollView
            horizontal
            contentContainerClassName="grow justify-center p-3"
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => {
              scrollOffset.current.x = nativeEvent.contentOffset.x;
            }}
          >
            <PageImage
              key={pageNumber}
              url={page.url}
              pageNumber={pageNumber}
              size={displayedSize}
            >
              {selectedField && (
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  className="absolute inset-0 web:cursor-default"
                  onPress={() => setSelectedFieldId(undefined)}
                />
              )}
              {pageFields.map(renderField)}
            </PageImage>
          </ScrollView>
        </ScrollView>
      </View>
      <View className="w-full max-w-2xl self-center">
        <View className="flex-row items-center gap-1 pl-1 pr-4 pt-2">
          <PageSwitcher
            pageNumber={pageNumber}
            pageCount={pages.length}
            fields={fields}
            onChange={setPageNumber}
          />
          {selectedField && (
            <>
              <IconButton
                icon="tune-variant"
                label="Field options"
                onPress={() => setIsEditingOptions(true)}
              />
              <IconButton
                icon="trash-can-outline"
                label="Remove field"
                onPress={() => removeField(selectedField.id)}
              />
            </>
          )}
          {zoomButton}
        </View>
        <FieldPalette onAdd={addField} />
      </View>
      {selectedField && isEditingOptions && (
        <FieldOptionsSheet
          field={selectedField}
          page={page}
          pageCount={pages.length}
          onClose={() => setIsEditingOptions(false)}
        />
      )}
    </GestureHandlerRootView>
  );
}
