import { LIMITS } from '@worksprig/core/common';
import { useConfirm } from '../../components/ui/ConfirmProvider';
import { useServices } from '../../context/ServicesContext';
import type { LocalImage } from '../../services/files';

function isWithinLimits({ size, width, height }: LocalImage): boolean {
  return size <= LIMITS.imageBytes && width * height <= LIMITS.imagePixels;
}

/** Opens the gallery. Explains a denied permission or an unusable image, and then resolves to undefined. */
export function usePickImage(): () => Promise<LocalImage | undefined> {
  const { files, openSystemSettings } = useServices();
  const confirm = useConfirm();

  return async function pickImage(): Promise<LocalImage | undefined> {
    const result = await files.pickImage();
    if (result.status === 'cancelled') {
      return undefined;
    }
    if (result.status === 'picked' && isWithinLimits(result.image)) {
      return result.image;
    }
    if (result.status === 'denied') {
      const message =
        'Allow Worksprig to use your photos in Settings, then try again.';
      if (
        await confirm({
          title: 'Photo access is off',
          message,
          confirmLabel: 'Open Settings',
        })
      ) {
        await openSystemSettings?.();
      }
      return undefined;
    }
    const message =
      result.status === 'picked'
        ? 'It’s too large. The limit is 25 MB and 100 megapixels.'
        : 'It’s damaged, or in a format we can’t read. Try a JPEG, PNG or WebP.';
    return (await confirm({
      title: 'This image can’t be used',
      message,
      confirmLabel: 'Choose another',
    }))
      ? pickImage()
      : undefined;
  };
}
