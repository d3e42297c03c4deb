/** The PostScript name prefix of each family that a text layer can use. */
const POSTSCRIPT_PREFIXES = {
  Inter: 'Inter',
  'Playfair Display': 'PlayfairDisplay',
  Oswald: 'Oswald',
  Nunito: 'Nunito',
  Caveat: 'Caveat',
} as const;

const ARABIC_PATTERN = /[\u0600-\u06FF]/;

export type FontFamily = keyof typeof POSTSCRIPT_PREFIXES;

/** A PostScript name, which is also the name of a file in `src/assets/fonts`. */
export type FontName =
  `${(typeof POSTSCRIPT_PREFIXES)[FontFamily] | 'NotoSansArabic'}-${'Regular' | 'Bold'}`;

export const FONT_FAMILIES = Object.keys(POSTSCRIPT_PREFIXES) as FontFamily[];
export const FONT_WEIGHTS = ['regular', 'bold'] as const;

export interface FontChoice {
  fontFamily: FontFamily;
  fontWeight: (typeof FONT_WEIGHTS)[number];
}

/** No family has Arabic letters, so a `paragraph` that contains any is set in Noto Sans Arabic. */
export function getFontName(
  { fontFamily, fontWeight }: FontChoice,
  paragraph = '',
): FontName {
  const prefix = ARABIC_PATTERN.test(paragraph)
    ? 'NotoSansArabic'
    : POSTSCRIPT_PREFIXES[fontFamily];
  return `${prefix}-${fontWeight === 'bold' ? 'Bold' : 'Regular'}`;
}
