import path from 'node:path';
import type { WorkspaceContext } from '../../platform/context';
import { normalizeImage } from './images';
import { storeFile } from './storage';
import type { FileRow } from './tables';

export async function storeImage(
  context: WorkspaceContext,
  file: { id?: string; name: string; bytes: Buffer },
): Promise<FileRow> {
  const { bytes, format, width, height } = await normalizeImage(file.bytes);
  const name = `${path.parse(file.name).name}.${format === 'jpeg' ? 'jpg' : format}`;
  return storeFile(
    context,
    {
      id: file.id,
      name,
      kind: 'image',
      contentType: `image/${format}`,
      width,
      height,
    },
    [bytes],
  );
}
