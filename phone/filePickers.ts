import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickResult, LocalFile } from '../src/services/files';
import { waitForSheetDismissal } from './waitForSheetDismissal';

// Android's providers report a CSV file under many media types, so none is filtered out.
const DOCUMENT_TYPES = { csv: types.allFiles, pdf: types.pdf };
const MAX_IMAGE_SIDE = 6000;

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export async function pickDocument(
  kind: keyof typeof DOCUMENT_TYPES,
): Promise<LocalFile | undefined> {
  await waitForSheetDismissal();
  const [document] = await pick({ type: DOCUMENT_TYPES[kind] }).catch(
    ignoreCancellation,
  );
  if (!document) {
    return undefined;
  }
  // A content:// URI can point into cloud storage, and its permission expires.
  const name = document.name ?? `file.${kind}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name,
    mediaType: document.type ?? 'application/octet-stream',
    size: document.size ?? 0,
  };
}

export async function pickImage(): Promise<ImagePickResult> {
  await waitForSheetDismissal();
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // Together these convert HEIC to JPEG. At quality 1, iOS would return HEIC bytes named .jpg.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
    maxWidth: MAX_IMAGE_SIDE,
    maxHeight: MAX_IMAGE_SIDE,
  });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const {
    uri,
    width = 0,
    height = 0,
    fileName = 'photo.jpg',
    type = 'image/jpeg',
    fileSize = 0,
  } = assets?.[0] ?? {};
  if (!uri || width <= 0 || height <= 0) {
    return { status: 'unreadable' };
  }
  return {
    status: 'picked',
    image: {
      uri,
      width,
      height,
      name: fileName,
      mediaType: type,
      size: fileSize,
    },
  };
}
