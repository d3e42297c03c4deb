import { NetworkError, type HttpRequest } from '@worksprig/core/client';
import axios, { type AxiosRequestConfig } from 'axios';
import { generateId } from '../src/api/generateId';
import type { Files, LocalFile } from '../src/services/files';

const RETAINED_CACHE_NAME = 'retained-files';
const RETAINED_URI_PREFIX = '/retained/';
const ACCEPTED_TYPES = {
  csv: '.csv,.tsv,.txt,.xlsx,.xls,text/csv',
  pdf: '.pdf,application/pdf',
  // Naming the formats makes iOS convert a HEIC photo to JPEG.
  image: 'image/jpeg,image/png,image/webp,image/gif',
};

function pickFile(accept: string): Promise<LocalFile | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          uri: URL.createObjectURL(file),
          name: file.name,
          mediaType: file.type,
          size: file.size,
        },
      );
    };
    input.click();
  });
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  const response = uri.startsWith(RETAINED_URI_PREFIX)
    ? await caches.match(uri)
    : await fetch(uri);
  if (!response) {
    throw new Error(`No retained file at uri ${uri}`);
  }
  return response.blob();
}

async function sendRequest(
  { method, url, headers }: HttpRequest,
  config: AxiosRequestConfig,
) {
  return axios
    .request({ method, url, headers, validateStatus: () => true, ...config })
    .catch(() => {
      throw new NetworkError();
    });
}

export const files: Files = {
  pickDocument: kind => pickFile(ACCEPTED_TYPES[kind]),

  async pickImage() {
    const file = await pickFile(ACCEPTED_TYPES.image);
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = Object.assign(new Image(), { src: file.uri });
    return new Promise(resolve => {
      image.onload = () =>
        resolve({
          status: 'picked',
          image: {
            ...file,
            width: image.naturalWidth,
            height: image.naturalHeight,
          },
        });
      image.onerror = () => resolve({ status: 'unreadable' });
    });
  },

  async uploadFile(request, file, onProgress) {
    const form = new FormData();
    form.set('file', await readBlob(file), file.name);
    const { status, data } = await sendRequest(request, {
      data: form,
      onUploadProgress: event => onProgress?.(event.progress ?? 0),
    });
    return { status, body: data };
  },

  async shareDownload(request, fileName) {
    const { status, data } = await sendRequest(request, {
      responseType: 'blob',
    });
    if (status !== 200) {
      return {
        status,
        body: await new Response(data).json().catch(() => undefined),
      };
    }
    const href = URL.createObjectURL(data);
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return { status, body: undefined };
  },

  async retainFile(file) {
    const uri = RETAINED_URI_PREFIX + generateId();
    const cache = await caches.open(RETAINED_CACHE_NAME);
    await cache.put(uri, new Response(await readBlob(file)));
    return { ...file, uri };
  },

  getDisplayUri: async file => URL.createObjectURL(await readBlob(file)),

  async releaseFile({ uri }) {
    const cache = await caches.open(RETAINED_CACHE_NAME);
    await cache.delete(uri);
  },

  async releaseAllFiles() {
    await caches.delete(RETAINED_CACHE_NAME);
  },
};
