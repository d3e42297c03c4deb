import Clipboard from '@react-native-clipboard/clipboard';
import Share, { type ShareOptions } from 'react-native-share';
import type { Sharing } from '../src/services/device';
import { waitForSheetDismissal } from './waitForSheetDismissal';

/** Resolves to false when the user dismisses the sheet. */
export async function openShareSheet(options: ShareOptions): Promise<boolean> {
  await waitForSheetDismissal();
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

export const sharing: Sharing = {
  copyText: async text => Clipboard.setString(text),
  shareLink: async link =>
    (await openShareSheet(link)) ? 'shared' : 'cancelled',
};
