import { formatCount, formatNumber } from '@worksprig/core/common';
import {
  countProcessedRows,
  type ContactImport,
} from '@worksprig/core/contactImports';
import type { BadgeProps } from '../ui';

export const IMPORT_BADGES: Record<ContactImport['status'], BadgeProps> = {
  draft: { label: 'Not started', status: 'neutral' },
  running: { label: 'Importing', status: 'info' },
  done: { label: 'Done', status: 'success' },
  failed: { label: 'Failed', status: 'danger' },
};

export function describeProgress(contactImport: ContactImport): string {
  const { rowCount } = contactImport;
  return rowCount === null
    ? 'Checking the file…'
    : `${formatNumber(countProcessedRows(contactImport))} of ${formatCount(rowCount, 'row')}`;
}
