// Ordered, because a user agent also names the products that it imitates.
const BROWSERS = {
  Edg: 'Edge',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Mac: 'Mac',
  CrOS: 'ChromeOS',
  Linux: 'Linux',
};

function findProductName(
  namesByToken: Record<string, string>,
): string | undefined {
  return Object.entries(namesByToken).find(([token]) =>
    navigator.userAgent.includes(token),
  )?.[1];
}

export function getDeviceName(): string {
  return [findProductName(BROWSERS) ?? 'Browser', findProductName(SYSTEMS)]
    .filter(Boolean)
    .join(' on ');
}
