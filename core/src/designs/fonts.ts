/** The PostScript name prefix of each family that a text layer can use. */
const POSTSCRIPT_PREFIXES = {
  Inter: 'Inter',
  'Playfair Display': 'PlayfairDisplay',
  Oswald: 'Oswald',
  Nunito: 'Nunito',
  Caveat: 'Caveat',
} as const;

export type FontFamily = keyof typeof POSTSCRIPT_PREFIXES;

/** A PostScript name, which is also the name of a file in `src/assets/fonts`. */
export type FontName =
  `${(typeof POSTSCRIPT_PREFIXES)[FontFamily] | 'NotoSansArabic'}-${'Regular' | 'Bold'}`;

export const FONT_FAMILIES = Object.keys(POSTSCRIPT_PREFIXES) as FontFamily[];
