import { NetworkError } from '@worksprig/core/client';
import {
  createImageLayer,
  setLayerProps,
  type ImageLayer,
} from '@worksprig/core/designs';
import { generateId } from '../../api/generateId';
import { useServices } from '../../context/ServicesContext';
import type { LocalImage } from '../../services/files';
import { useUpload } from '../files/useFileTransfer';
import { usePickImage } from '../files/usePickImage';
import { useAction } from '../useAction';
import { useIsOnline } from '../useIsOnline';
import type { Autosave } from './useAutosave';
import type { DesignEditor } from './useDesignEditor';

export function useImageImport(editor: DesignEditor, autosave: Autosave) {
  const { files } = useServices();
  const pickImage = usePickImage();
  const isOnline = useIsOnline();
  const { upload, progress } = useUpload();

  async function queueUpload(image: LocalImage): Promise<string> {
    const fileId = generateId();
    await autosave.saveChanges({}, { [fileId]: await files.retainFile(image) });
    return fileId;
  }

  /** Online, the server checks the image before the design changes. */
  async function storeImage(image: LocalImage): Promise<string> {
    try {
      return isOnline ? (await upload(image)).id : await queueUpload(image);
    } catch (error) {
      if (error instanceof NetworkError) {
        return queueUpload(image);
      }
      throw error;
    }
  }

  /** Adds a picked image as a new layer, or puts it into `replacedLayer`. */
  const importImage = useAction(async (replacedLayer?: ImageLayer) => {
    const image = await pickImage();
    if (!image) {
      return;
    }
    const fileId = await storeImage(image);
    if (replacedLayer) {
      editor.updateLayer(
        setLayerProps(replacedLayer, {
          fileId,
          aspectRatio: image.width / image.height,
        }),
      );
    } else {
      editor.addLayer(createImageLayer(fileId, image, editor.slideSize));
    }
  });

  return { importImage: importImage.run, uploadProgress: progress };
}
