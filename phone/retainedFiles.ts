import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { generateId } from '../src/api/generateId';
import type { LocalFile } from '../src/services/files';

// The stored URI is relative, because iOS moves the app's directory at each update.
const RETAINED_URI_PREFIX = 'retained:';
const RETAINED_DIRECTORY = `${DocumentDirectoryPath}/retained`;

/** The file-system path of a picked or retained file. */
export function getFilePath({ uri }: LocalFile): string {
  return uri.startsWith(RETAINED_URI_PREFIX)
    ? `${RETAINED_DIRECTORY}/${uri.slice(RETAINED_URI_PREFIX.length)}`
    : decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function buildFileUri(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  // Android finds no extension, and so no media type, in a name that has one of these characters.
  return `file://${encodedPath}`.replace(
    /[!'*~]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function retainFile<File extends LocalFile>(
  file: File,
): Promise<File> {
  // iOS appends .png to an image path that has no extension.
  const [extension = ''] = file.uri.match(/\.\w+$/) ?? [];
  const retainedFile = {
    ...file,
    uri: RETAINED_URI_PREFIX + generateId() + extension,
  };
  await mkdir(RETAINED_DIRECTORY);
  await copyFile(getFilePath(file), getFilePath(retainedFile));
  return retainedFile;
}

export async function getDisplayUri(file: LocalFile): Promise<string> {
  return buildFileUri(getFilePath(file));
}

export function releaseFile(file: LocalFile): Promise<void> {
  return deletePath(getFilePath(file));
}

export function releaseAllFiles(): Promise<void> {
  return deletePath(RETAINED_DIRECTORY);
}
