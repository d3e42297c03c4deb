import type { ImportSettings } from '@worksprig/core/contactImports';
import type { Consent } from '@worksprig/core/contacts';
import { cleanCell } from './cells';
import { readConsentSignal, type ConsentSignal } from './consentValues';
import type { TimestampParser } from './dates';
import { classifyHeader, type HeaderKind } from './headers';

export interface ReaderSettings extends ImportSettings {
  columns: string[];
  suppressionColumns: string[];
}

export interface RowConsent {
  consent: Consent;
  isBounced: boolean;
  /** The cell that decided `consent`, which may be its date. */
  decidingText?: string;
}

export function createConsentReader(
  { columns, suppressionColumns, mapping, fill }: ReaderSettings,
  parseTimestamp: TimestampParser,
): (cells: string[]) => RowConsent {
  const describeColumns = (names: string[] = [], kind?: HeaderKind) =>
    names.map(name => ({
      index: columns.indexOf(name),
      kind: kind ?? classifyHeader(name)?.kind,
      canOnlySuppress: !mapping.consent?.includes(name),
    }));
  const consentColumns = [
    ...describeColumns([
      ...new Set([...(mapping.consent ?? []), ...suppressionColumns]),
    ]),
    ...describeColumns(mapping.unsubscribed, 'optOut'),
    ...describeColumns(mapping.bounced, 'bounced'),
  ];

  return cells => {
    const texts: Partial<Record<ConsentSignal, string>> = {};
    for (const { index, kind, canOnlySuppress } of consentColumns) {
      const text = cleanCell(cells[index] ?? '');
      const signal = readConsentSignal(kind, text, parseTimestamp);
      const isSuppression = signal === 'unsubscribed' || signal === 'bounced';
      if (signal && (isSuppression || !canOnlySuppress)) {
        texts[signal] ??= text;
      }
    }
    const isBounced = 'bounced' in texts;
    if ('unsubscribed' in texts || fill.consent === 'unsubscribed') {
      const decidingText = texts.unsubscribed;
      return { consent: 'unsubscribed', isBounced, decidingText };
    }
    if ('opted_in' in texts) {
      return { consent: 'opted_in', isBounced, decidingText: texts.opted_in };
    }
    const takesFill = !isBounced && !('unknown' in texts);
    return { consent: (takesFill && fill.consent) || 'unknown', isBounced };
  };
}
