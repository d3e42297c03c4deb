import type { Design } from '@worksprig/core/designs';
import { useState } from 'react';
import { View } from 'react-native';
import { useAutosave, type Autosave } from '../../../hooks/designs/useAutosave';
import { useDesignEditor } from '../../../hooks/designs/useDesignEditor';
import { useEditorKeys } from '../../../hooks/designs/useEditorKeys';
import { useImageImport } from '../../../hooks/designs/useImageImport';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsWide } from '../../../hooks/useIsWide';
import { IconButton, Page } from '../../ui';
import { PropertiesBar, PropertiesPanel } from '../properties/Properties';
import { RenameDesignSheet } from '../RenameDesignSheet';
import { Canvas } from './Canvas';
import { ExportSheet } from './ExportSheet';
import { LayersPanel } from './LayersPanel';
import { SaveProblem } from './SaveProblem';
import { SlideStrip } from './SlideStrip';
import { TextSheet } from './TextSheet';
import { Toolbar } from './Toolbar';
import { UploadOverlay } from './UploadOverlay';

function describeSaveState(
  { isSaved, parkedEdit }: Autosave,
  isOnline: boolean,
): string {
  if (parkedEdit) {
    return 'Not saved';
  }
  if (isSaved) {
    return 'Saved';
  }
  return isOnline ? 'Saving…' : 'Waiting to sync';
}

export function DesignEditorPage({ design }: { design: Design }) {
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const editor = useDesignEditor(design);
  const autosave = useAutosave(design, editor);
  const { importImage, uploadProgress } = useImageImport(editor, autosave);
  const [openSheet, setOpenSheet] = useState<'export' | 'rename'>();
  const [showsLayers, setShowsLayers] = useState(false);
  useEditorKeys(editor);

  const { parkedEdit } = autosave;
  const closeSheet = () => setOpenSheet(undefined);
  const propertiesProps = {
    editor,
    onReplaceImage: importImage,
    onRename: () => setOpenSheet('rename'),
  };

  return (
    <Page
      title={design.title}
      subtitle={describeSaveState(autosave, isOnline)}
      layout="fill"
      actions={
        <View className="flex-row">
          <IconButton
            icon="undo"
            label="Undo"
            variant="plain"
            isDisabled={!editor.canUndo}
            onPress={() => editor.dispatch({ type: 'undo' })}
          />
          <IconButton
            icon="redo"
            label="Redo"
            variant="plain"
            isDisabled={!editor.canRedo}
            onPress={() => editor.dispatch({ type: 'redo' })}
          />
          <IconButton
            icon="export-variant"
            label="Export"
            variant="primary"
            onPress={() => setOpenSheet('export')}
          />
        </View>
      }
    >
      {parkedEdit && (
        <SaveProblem
          design={design}
          editor={editor}
          autosave={autosave}
          parkedEdit={parkedEdit}
        />
      )}
      {isWide ? (
        <View className="flex-1 flex-row">
          <View className="flex-1">
            <Toolbar editor={editor} onAddImage={importImage} />
            <Canvas editor={editor} />
            <SlideStrip editor={editor} />
          </View>
          <View className="w-80 border-l border-line">
            <PropertiesPanel {...propertiesProps} />
            <LayersPanel editor={editor} className="min-h-52 flex-1" />
          </View>
        </View>
      ) : (
        <>
          <Canvas editor={editor} />
          {showsLayers ? (
            <LayersPanel editor={editor} className="h-1/3" />
          ) : (
            <SlideStrip editor={editor} />
          )}
          <PropertiesBar {...propertiesProps} />
          <Toolbar
            editor={editor}
            showsLayers={showsLayers}
            onAddImage={importImage}
            onToggleLayers={() => setShowsLayers(!showsLayers)}
          />
        </>
      )}
      {uploadProgress !== undefined && (
        <UploadOverlay progress={uploadProgress} />
      )}
      {editor.textSheetMode && <TextSheet editor={editor} />}
      {openSheet === 'export' && (
        <ExportSheet
          design={design}
          editor={editor}
          autosave={autosave}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <RenameDesignSheet
          title={design.title}
          onRename={title => autosave.saveChanges({ title })}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
