import './nativeMocks';
import { copyFile, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NetworkError } from '@worksprig/core/client';
import BlobUtil from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { pickDocument, pickImage } from '../../../phone/filePickers';
import { shareDownload, uploadFile } from '../../../phone/fileTransfer';
import {
  getDisplayUri,
  releaseFile,
  retainFile,
} from '../../../phone/retainedFiles';

const request = {
  method: 'POST',
  url: 'https://work.example.com/files',
  headers: {},
};
const photo = {
  uri: 'file:///caches/my%20photo.jpg',
  name: 'my "photo".jpg',
  mediaType: 'image/jpeg',
  size: 10,
};

function mockTransfer(pendingResponse) {
  BlobUtil.fetch.mockReturnValue(
    Object.assign(pendingResponse, { uploadProgress: () => pendingResponse }),
  );
}

function mockResponse(status, text = '') {
  mockTransfer(Promise.resolve({ info: () => ({ status }), text: () => text }));
}

describe('pickDocument', () => {
  test('resolves to undefined when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickDocument('csv')).toBeUndefined();
  });

  test('returns a local copy of a content:// file', async () => {
    pick.mockResolvedValue([
      {
        uri: 'content://drive/7',
        name: 'list.csv',
        type: 'text/csv',
        size: 12,
      },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/list.csv' },
    ]);

    expect(await pickDocument('csv')).toEqual({
      uri: 'file:///caches/list.csv',
      name: 'list.csv',
      mediaType: 'text/csv',
      size: 12,
    });
  });
});

test.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
  ['unreadable', { assets: [{ uri: photo.uri, width: -1, height: -1 }] }],
  ['picked', { assets: [{ uri: photo.uri, width: 400, height: 200 }] }],
])('pickImage reports %s', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect((await pickImage()).status).toBe(status);
});

describe('uploadFile', () => {
  test('sends the decoded path under a header-safe name', async () => {
    mockResponse(200, '{}');

    await uploadFile(request, photo);

    expect(BlobUtil.fetch.mock.lastCall[3]).toEqual([
      {
        name: 'file',
        filename: 'my _photo_.jpg',
        type: 'image/jpeg',
        data: 'wrapped:/caches/my photo.jpg',
      },
    ]);
  });

  test('rejects with a NetworkError when the connection fails', async () => {
    mockTransfer(Promise.reject(new Error('Connection reset')));

    await expect(uploadFile(request, photo)).rejects.toBeInstanceOf(
      NetworkError,
    );
  });
});

describe('shareDownload', () => {
  test('opens the downloaded file in the share sheet', async () => {
    mockResponse(200);

    await shareDownload(request, 'Poster #1!.pdf');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/exports/Poster%20%231%21.pdf',
      failOnCancel: false,
    });
  });

  test('returns an error response instead of sharing it', async () => {
    mockResponse(401);
    readFile.mockResolvedValue('{"code":"unauthorized"}');

    expect(await shareDownload(request, 'Poster.pdf')).toEqual({
      status: 401,
      body: { code: 'unauthorized' },
    });
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('a retained file', () => {
  test('has a URI that does not depend on the app directory', async () => {
    expect((await retainFile(photo)).uri).toMatch(/^retained:[\w-]+\.jpg$/);
  });

  test('is displayed from its copy', async () => {
    const displayUri = await getDisplayUri(await retainFile(photo));

    expect(displayUri).toBe(`file://${copyFile.mock.lastCall[1]}`);
  });

  test('is deleted on release', async () => {
    await releaseFile(await retainFile(photo));

    expect(unlink).toHaveBeenCalledWith(copyFile.mock.lastCall[1]);
  });
});
