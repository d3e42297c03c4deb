import { foldText } from '@worksprig/core/common';

// An email address is a single token, so that it never matches inside a longer address.
const TOKEN_PATTERN =
  /\w[\w.+'-]{0,63}@[\p{L}\p{N}.-]*[\p{L}\p{N}]|[\p{L}\p{N}\p{M}]+/gu;

interface PhraseMatch<Value> {
  startIndex: number;
  endIndex: number;
  values: Value[];
}

export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/**
 * Returns a function that finds whole-word occurrences of the phrases, ignoring case, accents
 * and punctuation. Matches are ordered by `startIndex` and may overlap. The cost of a search
 * does not depend on the number of `entries`.
 */
export function createPhraseMatcher<Value>(
  entries: [phrase: string, value: Value][],
) {
  // Every prefix of a phrase is a key. Only complete phrases have values.
  const valuesByPrefix = new Map<string, Value[]>();
  for (const [phrase, value] of entries) {
    let prefix = '';
    for (const token of splitTokens(phrase)) {
      prefix += ` ${foldText(token)}`;
      valuesByPrefix.set(prefix, valuesByPrefix.get(prefix) ?? []);
    }
    valuesByPrefix.get(prefix)?.push(value);
  }

  return (text: string): PhraseMatch<Value>[] => {
    const matches: PhraseMatch<Value>[] = [];
    let candidates: { prefix: string; startIndex: number }[] = [];
    for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
      const foldedToken = foldText(token);
      candidates = [...candidates, { prefix: '', startIndex: index }]
        .map(({ prefix, startIndex }) => ({
          prefix: `${prefix} ${foldedToken}`,
          startIndex,
        }))
        .filter(({ prefix }) => valuesByPrefix.has(prefix));
      for (const { prefix, startIndex } of candidates) {
        const values = valuesByPrefix.get(prefix);
        if (values?.length) {
          matches.push({ startIndex, endIndex: index + token.length, values });
        }
      }
    }
    return matches.sort(
      (first, second) => first.startIndex - second.startIndex,
    );
  };
}
