import type { Sharing } from '../src/services/device';

export const sharing: Sharing = {
  copyText: text => navigator.clipboard.writeText(text),

  async shareLink(link) {
    if (!navigator.share) {
      await sharing.copyText(link.url);
      return 'copied';
    }
    return navigator.share(link).then(
      () => 'shared',
      () => 'cancelled',
    );
  },
};
