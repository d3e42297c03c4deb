import { formatNumber, MEGABYTE } from '@worksprig/core/common';

export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${formatNumber(Math.ceil(byteCount / 1024))} KB`
    : `${formatNumber(Number((byteCount / MEGABYTE).toFixed(1)))} MB`;
}
