import { domainToASCII } from 'node:url';
import type { Settings } from '../settings';

/** The domain of `address` in ASCII, as DNS and the SMTP envelope need it. */
export function getMailDomain(address: string): string {
  return domainToASCII(address.slice(address.lastIndexOf('@') + 1));
}

/** The signer's options. Undefined when no key is set. */
export function getDkimOptions(settings: Settings) {
  const privateKey =
    settings.DKIM_PRIVATE_KEY ?? settings.DKIM_PRIVATE_KEY_FILE;
  return (
    privateKey && {
      privateKey,
      keySelector: settings.DKIM_SELECTOR,
      domainName:
        settings.DKIM_DOMAIN ?? getMailDomain(settings.MAIL_FROM.address),
    }
  );
}
