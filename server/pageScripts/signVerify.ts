import { getElement } from './signing/dom';

const fileInput = getElement<HTMLInputElement>('#file');

async function hashFile(file: File): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await file.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

fileInput.addEventListener('change', async () => {
  const file = fileInput.files?.[0];
  if (!file) {
    return;
  }
  try {
    location.assign(`/verify?sha256=${await hashFile(file)}`);
  } catch {
    getElement('#read-error').hidden = false;
  }
});
