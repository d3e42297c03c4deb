import type { HttpRequest, HttpResponse } from '@worksprig/core/client';

/** A file on the device. Plain data, so a queued edit can hold a retained one. */
export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
  size: number;
}

/** A JPEG, PNG, WebP or GIF, with its upright size in pixels. */
export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

export type ImagePickResult =
  | { status: 'picked'; image: LocalImage }
  | { status: 'cancelled' | 'denied' | 'unreadable' };

export interface Files {
  /** Resolves to undefined when the user cancels. */
  pickDocument(kind: 'csv' | 'pdf'): Promise<LocalFile | undefined>;
  pickImage(): Promise<ImagePickResult>;

  /** Sends `file` as the multipart field "file". Rejects with `NetworkError` when no response arrives. */
  uploadFile(
    request: HttpRequest,
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ): Promise<HttpResponse>;
  /** Opens a 200 response in the share sheet, or saves it in a browser. Otherwise `body` is the parsed error. */
  shareDownload(request: HttpRequest, fileName: string): Promise<HttpResponse>;

  /** Copies a picked file to storage that survives a restart. */
  retainFile<File extends LocalFile>(file: File): Promise<File>;
  /** A URI that `Image` can show for a picked or retained file. */
  getDisplayUri(file: LocalFile): Promise<string>;
  releaseFile(file: LocalFile): Promise<void>;
  releaseAllFiles(): Promise<void>;
}
