import sharp from 'sharp';
import { buildFileForm } from '../support/testClient';

export function createImageBytes({
  width = 400,
  height = 200,
  color = '#00A950',
} = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .png()
    .toBuffer();
}

export async function uploadSampleImage(owner, options) {
  return owner.upload('picture.png', await createImageBytes(options));
}

async function createFileInput(owner) {
  const { id } = await owner.upload('list.csv', 'email\n');
  return { id };
}

export const operationSamples = {
  files_upload: () => ({
    requestBody: () => buildFileForm('list.csv', 'email\n'),
  }),
  files_download: createFileInput,
  files_link: createFileInput,
};
