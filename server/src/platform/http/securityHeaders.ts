import helmet from 'helmet';

export const setSecurityHeaders = helmet({
  // Each kind of page sets its own policy, including who may frame it.
  contentSecurityPolicy: false,
  xFrameOptions: false,
  // Mail clients and custom domains load our images and fonts.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // A customer's domain may have subdomains that we do not serve.
  strictTransportSecurity: { includeSubDomains: false },
});

/** What a page without scripts needs of the above, for a response whose headers are built once. */
export const STATIC_PAGE_HEADERS = {
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};
