import {
  placeNewBox,
  type AgreementField,
  type DocumentPage,
  type FieldKind,
} from '@worksprig/core/agreements';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { generateId } from '../../../api/generateId';
import { useDraftFields } from '../../../hooks/agreements/useDraftFields';
import { useDraftSigners } from '../../../hooks/agreements/useDraftSigners';
import { useIsWide } from '../../../hooks/useIsWide';
import { IconButton, Text } from '../../ui';
import { getSignerColor, scaleToWidth } from '../fieldStyles';
import { PageImage } from '../PageImage';
import { usePageZoom } from '../usePageZoom';
import { DraggableField } from './DraggableField';
import { FieldOptionsSheet } from './FieldOptionsSheet';
import { FieldPalette } from './FieldPalette';
import { PageSwitcher } from './PageSwitcher';
import { SignerChooser } from './SignerChooser';
import { usePageScroll } from './usePageScroll';

export function FieldsStep({ pages }: { pages: DocumentPage[] }) {
  const isWide = useIsWide();
  const { signers } = useDraftSigners();
  const { fields, addFields, updateField, removeField } = useDraftFields();
  const { viewport, pageWidth, onLayout, zoomButton } = usePageZoom();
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

  const { horizontalProps, verticalProps, getVisibleCenter } = usePageScroll(
    viewport,
    displayedSize,
    selectedField && {
      x: selectedField.x + selectedField.w / 2,
      y: selectedField.y + selectedField.h / 2,
    },
  );

  const addField = (kind: FieldKind) => {
    const id = generateId();
    const box = placeNewBox(kind, page, getVisibleCenter(), pageFields);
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

  const signerSection = (
    <View className="gap-1.5 px-4 py-2">
      <Text variant="caption" tone="muted">
        Choose a signer, add a field, then drag it.
      </Text>
      <SignerChooser
        signers={signers}
        selectedId={signerId}
        onSelect={setSignerId}
      />
    </View>
  );
  const toolbar = (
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
  );
  return (
    <GestureHandlerRootView>
      <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
        {!isWide && signerSection}
        <View
          className={`flex-1 border-line bg-raised ${isWide ? 'border-r' : 'border-y'}`}
          onLayout={onLayout}
        >
          <ScrollView tabIndex={0} {...verticalProps}>
            <ScrollView
              horizontal
              contentContainerClassName="grow justify-center p-3"
              {...horizontalProps}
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
        {isWide ? (
          <View className="w-[352px] py-2">
            <ScrollView>
              {signerSection}
              <FieldPalette onAdd={addField} />
            </ScrollView>
            {toolbar}
          </View>
        ) : (
          <View>
            {toolbar}
            <FieldPalette onAdd={addField} />
          </View>
        )}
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
