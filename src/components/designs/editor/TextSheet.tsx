import {
  createTextLayer,
  MAX_TEXT_LENGTH,
  setLayerProps,
} from '@worksprig/core/designs';
import { useState } from 'react';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { Button, Input, Sheet } from '../../ui';

/** Edits the selected text layer, or adds one. Every way of closing the sheet keeps what was typed. */
export function TextSheet({ editor }: { editor: DesignEditor }) {
  const { selectedLayer, textSheetMode } = editor;
  const layer =
    textSheetMode === 'edit' && selectedLayer?.type === 'text'
      ? selectedLayer
      : undefined;
  const [text, setText] = useState(layer?.props.text ?? '');

  function applyText() {
    const isEmpty = text.trim() === '';
    if (layer && isEmpty) {
      editor.dispatch({ type: 'deleteLayer' });
    } else if (layer && text !== layer.props.text) {
      editor.updateLayer(setLayerProps(layer, { text }));
    } else if (!layer && !isEmpty) {
      editor.addLayer(
        createTextLayer(text, editor.slideSize, editor.slide.background),
      );
    }
    editor.setTextSheetMode(undefined);
  }

  return (
    <Sheet
      title={layer ? 'Edit text' : 'Add text'}
      onClose={applyText}
      footer={<Button label="Done" onPress={applyText} />}
    >
      <Input
        label="Your text"
        placeholder="Type something"
        multiline
        autoFocus
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
