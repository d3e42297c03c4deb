// Letters that Unicode decomposition leaves unchanged.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case and accents, identically for the server's index and offline search. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(
      REPLACED_LETTER_PATTERN,
      letter => LETTER_REPLACEMENTS[letter] ?? letter,
    );
}

export function splitSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchWords(query).every(word => foldedText.includes(word));
}

export function suggestSlug(title: string): string {
  return foldText(title)
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 60)
    .replace(/^-|-$/g, '');
}
