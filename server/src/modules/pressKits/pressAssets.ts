import path from 'node:path';
import type { WorkspaceContext } from '../../platform/context';
import { buildPublicImageUrl, getImages, type FileRow } from '../files';
import type { PressKitRow } from './tables';

export interface PressAsset {
  kind: 'Logo' | 'Image';
  label: string;
  /** Generated, because the name of an upload can be private or repeated. */
  fileName: string;
  thumbnailUrl: string;
  file: FileRow;
}

export async function listPressAssets(
  context: WorkspaceContext,
  kit: PressKitRow,
): Promise<PressAsset[]> {
  const files = await getImages(context, [...kit.logos, ...kit.assets]);

  function buildAssets(
    kind: PressAsset['kind'],
    fileIds: string[],
  ): PressAsset[] {
    return fileIds.map((fileId, index) => {
      const file = files.get(fileId)!;
      return {
        kind,
        label: `${kind} ${index + 1}`,
        fileName: `${kit.slug}-${kind.toLowerCase()}-${index + 1}${path.extname(file.name)}`,
        thumbnailUrl: buildPublicImageUrl(context, fileId, 640),
        file,
      };
    });
  }
  return [
    ...buildAssets('Logo', kit.logos),
    ...buildAssets('Image', kit.assets),
  ];
}
