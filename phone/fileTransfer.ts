import {
  CachesDirectoryPath,
  mkdir,
  readFile,
} from '@dr.pogodin/react-native-fs';
import {
  NetworkError,
  type HttpRequest,
  type HttpResponse,
} from '@worksprig/core/client';
import BlobUtil from 'react-native-blob-util';
import type { LocalFile } from '../src/services/files';
import { buildFileUri, deletePath, getFilePath } from './retainedFiles';
import { openShareSheet } from './sharing';

// Inside the cache directory, which is what react-native-share's file provider exposes on Android.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

function throwNetworkError(): never {
  throw new NetworkError();
}

/** Like axios, keeps a body that is not JSON as text, which the client treats as a captive portal. */
function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export async function uploadFile(
  { method, url, headers }: HttpRequest,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<HttpResponse> {
  // The library writes the name into a quoted header value without escaping it.
  const filename = file.name.replace(/["\\\r\n]/g, '_');
  const part = {
    name: 'file',
    filename,
    type: file.mediaType,
    data: BlobUtil.wrap(getFilePath(file)),
  };
  const response = await BlobUtil.fetch(
    method,
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [part],
  )
    .uploadProgress((sentBytes, totalBytes) =>
      onProgress?.(sentBytes / totalBytes),
    )
    .catch(throwNetworkError);
  return {
    status: response.info().status,
    body: parseBody(await response.text()),
  };
}

export async function shareDownload(
  { method, url, headers }: HttpRequest,
  fileName: string,
): Promise<HttpResponse> {
  // The previous export is deleted only now, because its receiver reads it after the sheet closes.
  await deletePath(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const response = await BlobUtil.config({ path })
    .fetch(method, url, headers)
    .catch(throwNetworkError);
  const { status } = response.info();
  if (status !== 200) {
    return { status, body: parseBody(await readFile(path)) };
  }
  await openShareSheet({ url: buildFileUri(path) });
  return { status, body: undefined };
}
