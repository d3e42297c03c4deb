/** Returns undefined when `url` lacks the parameter `name`, or encodes it wrongly. */
export function readQueryParameter(
  url: string | null | undefined,
  name: string,
): string | undefined {
  const encodedValue = new RegExp(`[?&]${name}=([^&#]+)`).exec(url ?? '')?.[1];
  try {
    return encodedValue && decodeURIComponent(encodedValue);
  } catch {
    return undefined;
  }
}
